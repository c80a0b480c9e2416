export const BACKGROUND_COLOR = '#000000';

export const PILL_RADIUS = 32;

export const WATCH_TYPOGRAPHY = {
  button: { fontSize: 15, lineHeight: 17, fontWeight: '700' },
  prominentButton: { fontSize: 20, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 16, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 14,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};

/** Wear OS treats screens of at least this diameter as large. */
export const LARGE_SCREEN_DIAMETER = 225;

/** Dimensions that keep 48 dp targets inside round screens of 192 dp and 225 dp. */
export const SCREEN_METRICS = {
  small: {
    gap: 4,
    listInset: 14,
    logoSize: 34,
    startButtonHeight: 56,
    callHeaderHeight: 58,
    callTimerText: { fontSize: 24, lineHeight: 28 },
    cprHeaderHeight: 62,
    cprTimerText: { fontSize: 32, lineHeight: 34 },
    compactTimerText: { fontSize: 14, lineHeight: 15 },
    cprRowInsets: [7, 16],
  },
  large: {
    gap: 5,
    listInset: 21,
    logoSize: 40,
    startButtonHeight: 64,
    callHeaderHeight: 65,
    callTimerText: { fontSize: 27, lineHeight: 32 },
    cprHeaderHeight: 80,
    cprTimerText: { fontSize: 42, lineHeight: 45 },
    compactTimerText: { fontSize: 23, lineHeight: 27 },
    cprRowInsets: [12, 22],
  },
};
