import { useEffect } from 'react';

import { runBestEffort } from '../services/runBestEffort';
import useServices from './useServices';
import { useStores } from './useStores';

/** Vibrates when an event is logged or undone on this device. */
export default function useEntryHaptics() {
  const { calls } = useStores();
  const { haptics } = useServices();

  useEffect(
    () =>
      calls.subscribe(({ lastEntry }, previous) => {
        if (lastEntry && lastEntry !== previous.lastEntry)
          runBestEffort(() => haptics.confirmTap());
      }),
    [calls, haptics],
  );
}
