import { useEffect, useEffectEvent } from 'react';

import { useStores } from './useStores';

/** Calls `listener(nowMs, previousMs)` on each clock tick, without re-rendering the caller. */
export default function useTickListener(listener) {
  const clockStore = useStores().clock;
  const handleTick = useEffectEvent(listener);

  useEffect(
    () => clockStore.subscribe((state, previous) => handleTick(state.nowMs, previous.nowMs)),
    [clockStore],
  );
}
