export function createFakeHaptics() {
  const haptics = {
    tapCount: 0,
    /** The kind of each cue played, in order. */
    cues: [],

    async confirmTap() {
      haptics.tapCount += 1;
    },

    async playCue(kind) {
      haptics.cues.push(kind);
    },
  };
  return haptics;
}
