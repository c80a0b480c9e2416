import { useMemo } from 'react';
import { getLayoutButtons } from '../domain/config';
import { useConfigStore } from './useStores';

/** Returns the EventButtons of `layout` in display order. */
export default function useLayoutButtons(layout) {
  const buttons = useConfigStore((state) => state.buttons);
  return useMemo(() => getLayoutButtons({ buttons }, layout), [buttons, layout]);
}
