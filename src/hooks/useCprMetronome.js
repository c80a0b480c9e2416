import { useCallback, useEffect } from 'react';

import { runBestEffort } from '../services/runBestEffort';
import useServices from './useServices';
import useTickListener from './useTickListener';

/** Plays the metronome at `bpm` while the app is in the foreground. null stops it. */
export default function useCprMetronome(bpm) {
  const { appState, audio } = useServices();
  const applyBpm = useCallback(
    (nextBpm) => {
      runBestEffort(() => audio.setMetronome(appState.isActive() ? nextBpm : null));
    },
    [appState, audio],
  );

  useEffect(() => {
    applyBpm(bpm);
    return () => applyBpm(null);
  }, [applyBpm, bpm]);

  // The system pauses and resumes players by itself, around a phone call for example.
  useTickListener(() => applyBpm(bpm));
}
