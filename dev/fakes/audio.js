export function createFakeAudio() {
  const audio = {
    /** The kind of each cue played, in order. */
    cues: [],
    /** null while the metronome is stopped. */
    metronomeBpm: null,

    async prepare() {},

    async playCue(kind) {
      audio.cues.push(kind);
    },

    async setMetronome(bpm) {
      audio.metronomeBpm = bpm;
    },
  };
  return audio;
}
