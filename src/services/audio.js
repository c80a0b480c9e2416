import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import cycleEndSound from '../../assets/sounds/cycle_end.wav';
import warningSound from '../../assets/sounds/cycle_warning.wav';
import metronomeSound from '../../assets/sounds/metronome.wav';

const METRONOME_FILE_BPM = 110;

/** The native players report their rate as a 32-bit float. */
const RATE_TOLERANCE = 0.001;

/** The long updateInterval suppresses status events, which the app does not subscribe to. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true, updateInterval: 60_000 };

export function createAudioService() {
  let playersPromise = null;

  /** Loads the players once, on first use. A failed load is retried by the next call. */
  function getPlayers() {
    playersPromise ??= loadPlayers().catch((error) => {
      playersPromise = null;
      throw error;
    });
    return playersPromise;
  }

  return {
    /** Loads the sounds ahead of the first cue. */
    async prepare() {
      await getPlayers();
    },

    /** `kind` is 'warning' or 'cycleEnd'. */
    async playCue(kind) {
      const player = (await getPlayers())[kind];
      // The seek tolerances default to infinity on iOS.
      await player.seekTo(0, 0, 0);
      player.play();
    },

    /**
     * Loops the clicks at `bpm`, or stops them for null. Compares with the player's real state, so
     * a repeated call restarts a metronome that a phone call or a disconnected headset paused.
     */
    async setMetronome(bpm) {
      if (bpm === null && playersPromise === null) return;
      const { metronome } = await getPlayers();
      if (bpm === null) {
        if (metronome.playing || metronome.isBuffering) metronome.pause();
        return;
      }

      const rate = bpm / METRONOME_FILE_BPM;
      if (Math.abs(metronome.playbackRate - rate) > RATE_TOLERANCE) metronome.setPlaybackRate(rate);
      if (!metronome.playing) metronome.play();
    },
  };
}

async function loadPlayers() {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return {
    warning: createAudioPlayer(warningSound, PLAYER_OPTIONS),
    cycleEnd: createAudioPlayer(cycleEndSound, PLAYER_OPTIONS),
    metronome: createMetronomePlayer(),
  };
}

// The order matters on iOS: setPlaybackRate selects the pitch algorithm, and setting `loop` copies
// that algorithm to the queued repetition. Pitch correction would displace the clicks.
function createMetronomePlayer() {
  const player = createAudioPlayer(metronomeSound, PLAYER_OPTIONS);
  player.shouldCorrectPitch = false;
  player.setPlaybackRate(1);
  player.loop = true;
  return player;
}
