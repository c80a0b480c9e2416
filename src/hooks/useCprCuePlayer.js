import { runBestEffort } from '../services/runBestEffort';
import useServices from './useServices';

/** Returns `playCue(kind)`, which vibrates and, if soundOn, plays the sound of that cue. */
export default function useCprCuePlayer(soundOn) {
  const { audio, haptics } = useServices();

  return function playCue(kind) {
    runBestEffort(() => haptics.playCue(kind));
    if (soundOn) runBestEffort(() => audio.playCue(kind));
  };
}
