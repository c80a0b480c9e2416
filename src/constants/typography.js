export const TYPOGRAPHY = {
  countdown: { fontSize: 52, lineHeight: 58, fontWeight: '700' },
  timer: { fontSize: 32, lineHeight: 36, fontWeight: '700' },
  display: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  tile: { fontSize: 18, lineHeight: 22, fontWeight: '700' },
  action: { fontSize: 17, lineHeight: 21, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  control: { fontSize: 15, lineHeight: 19, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};

/** Values of maxFontSizeMultiplier: `fixedSlot` for text in a slot that must not grow. */
export const MAX_FONT_SCALE = { flowing: 2, fixedSlot: 1.2 };
