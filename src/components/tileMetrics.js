import { BORDER_WIDTH, SPACING } from '../constants';

export const MIN_FONT_SIZE = 12;
const METRICS_BY_COLUMNS = {
  2: { maxFontSize: 18, padding: 11 },
  3: { maxFontSize: 16, padding: 10 },
  4: { maxFontSize: 15, padding: 4 },
};

// Upper estimates of glyph widths in the bold system fonts, in em.
const GLYPH_WIDTHS = [
  { pattern: /[fijlrtI.,:;'!()/-]/, widthEm: 0.36 },
  { pattern: /[mwMW%]/, widthEm: 0.92 },
  { pattern: /[A-Z]/, widthEm: 0.72 },
  { pattern: /[\u0020-\u052f]/, widthEm: 0.59 },
];
const WIDE_GLYPH_EM = 1.2;

/** Returns `{ width, padding, maxFontSize }` of a tile in a grid of `columns`. */
export function getTileMetrics(contentWidth, columns) {
  const width = (contentWidth - SPACING.small * (columns - 1)) / columns;
  return { width, ...METRICS_BY_COLUMNS[columns] };
}

/** Returns the largest font size, down to MIN_FONT_SIZE, at which no word of `label` breaks. */
export function getLabelFontSize(label, { width, padding, maxFontSize }, fontScale) {
  const lineWidth = width - 2 * (padding + BORDER_WIDTH);
  const longestWordEm = Math.max(...label.split(' ').map(estimateWidthEm));
  const fittingSize = Math.floor(lineWidth / longestWordEm);
  return Math.max(MIN_FONT_SIZE, Math.min(maxFontSize * fontScale, fittingSize));
}

function estimateWidthEm(word) {
  return [...word].reduce((widthEm, glyph) => widthEm + getGlyphWidthEm(glyph), 0);
}

function getGlyphWidthEm(glyph) {
  return GLYPH_WIDTHS.find(({ pattern }) => pattern.test(glyph))?.widthEm ?? WIDE_GLYPH_EM;
}
