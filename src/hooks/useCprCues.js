import { findDueCue } from '../domain/cpr/cues';
import useCprCuePlayer from './useCprCuePlayer';
import useServices from './useServices';
import useTickListener from './useTickListener';

/** Plays each cue of `session` (a CprSession or null). In the background, notifications do. */
export default function useCprCues(session, soundOn) {
  const { appState } = useServices();
  const playCue = useCprCuePlayer(soundOn);

  useTickListener((nowMs, previousMs) => {
    const cue = findDueCue(session, previousMs, nowMs);
    if (cue && appState.isActive()) playCue(cue.kind);
  });
}
