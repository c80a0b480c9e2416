// On both platforms the warning is two pulses and the cycle end is four.

/** Alternating off and on durations in milliseconds. */
export const ANDROID_VIBRATION_PATTERNS = {
  warning: [0, 250, 150, 250],
  cycleEnd: [0, 500, 150, 500, 150, 500, 150, 500],
};

/** Delays in milliseconds between the starts of pulses, whose length iOS fixes at about 400 ms. */
export const IOS_VIBRATION_PATTERNS = {
  warning: [0, 600],
  cycleEnd: [0, 600, 600, 600],
};
