import { useEffect } from 'react';

import { getTickDelayMs, getTickPhaseMs } from '../domain/cpr/ticks';
import useServices from './useServices';
import { useStores } from './useStores';

/**
 * Updates the clock store once a second, and at once when the app state changes. Each timeout is
 * computed from the clock and aligned to the countdown of `session` (a CprSession or null), so ticks
 * do not drift and one of them falls on each cue threshold.
 */
export default function useClockTick(session) {
  const { appState, clock } = useServices();
  const clockStore = useStores().clock;
  const phaseMs = getTickPhaseMs(session);

  useEffect(() => {
    let timeoutId;

    function runTick() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(runTick, getTickDelayMs(phaseMs, clock.getNowMs()));
      clockStore.getState().updateNow();
    }

    runTick();
    const unsubscribe = appState.subscribe(runTick);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [appState, clock, clockStore, phaseMs]);
}
