import { BORDER_WIDTH, SPACING } from '../constants';

export const MIN_FONT_SIZE = 12;
export const MIN_SIZE_LETTER_SPACING = -0.5;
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
const TYPICAL_WIDTH_RATIO = 0.93;

// Approximates the start of a syllable: a consonant, or a pair that is never split, before a vowel.
const SYLLABLE_START_PATTERN = /([cpst]h|[bcdfgpt]r|[^\Waeiouy\d])[aeiouy]/g;

/** Returns `{ width, padding, maxFontSize }` of a tile in a grid of `columns`. */
export function getTileMetrics(contentWidth, columns) {
  const width = (contentWidth - SPACING.small * (columns - 1)) / columns;
  return { width, ...METRICS_BY_COLUMNS[columns] };
}

/** Returns the largest font size, down to MIN_FONT_SIZE, at which no word of `label` breaks. */
export function getLabelFontSize(label, metrics, fontScale) {
  const longestWordEm = Math.max(...label.split(' ').map(estimateWidthEm));
  const fittingSize = Math.floor(getLineWidth(metrics) / longestWordEm);
  return Math.max(MIN_FONT_SIZE, Math.min(metrics.maxFontSize * fontScale, fittingSize));
}

/** Returns `label` with a hyphen and a line break in each word too wide at MIN_FONT_SIZE. */
export function hyphenateLabel(label, metrics) {
  return label.replace(/\S+/g, (word) => {
    const glyphsWidth = estimateWidthEm(word) * TYPICAL_WIDTH_RATIO * MIN_FONT_SIZE;
    const wordWidth = glyphsWidth + word.length * MIN_SIZE_LETTER_SPACING;
    return wordWidth > getLineWidth(metrics) ? hyphenateWord(word) : word;
  });
}

function hyphenateWord(word) {
  const getDistanceToMiddle = (index) => Math.abs(index - word.length / 2);
  const [breakIndex] = [...word.matchAll(SYLLABLE_START_PATTERN)]
    .map((match) => match.index)
    .filter((index) => /[a-z]/i.test(word.charAt(index - 1)))
    .sort((first, second) => getDistanceToMiddle(first) - getDistanceToMiddle(second));
  return breakIndex ? `${word.slice(0, breakIndex)}-\n${word.slice(breakIndex)}` : word;
}

function getLineWidth({ width, padding }) {
  return width - 2 * (padding + BORDER_WIDTH);
}

function estimateWidthEm(word) {
  return [...word].reduce((widthEm, glyph) => widthEm + getGlyphWidthEm(glyph), 0);
}

function getGlyphWidthEm(glyph) {
  return GLYPH_WIDTHS.find(({ pattern }) => pattern.test(glyph))?.widthEm ?? WIDE_GLYPH_EM;
}
