import { useMemo } from 'react';

import { useConfigStore } from './useStores';

/** Returns the timeFormat of a call: the UTC offset that it started in and the 24-hour setting. */
export default function useTimeFormat({ utcOffsetMinutes }) {
  const use24h = useConfigStore((state) => state.settings.use24h);
  return useMemo(() => ({ utcOffsetMinutes, use24h }), [utcOffsetMinutes, use24h]);
}
