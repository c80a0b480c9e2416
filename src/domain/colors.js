/** The hex that buttons and events store for each tone. A palette maps it to the current theme. */
export const TONE_COLORS = {
  blue: '#1565C0',
  teal: '#00695C',
  green: '#256B29',
  amber: '#8A4B00',
  red: '#C62828',
  purple: '#7431B8',
  slate: '#495565',
};

export const CATEGORY_COLORS = {
  procedure: TONE_COLORS.blue,
  intervention: TONE_COLORS.teal,
  event: TONE_COLORS.slate,
  medication: TONE_COLORS.purple,
  cpr: TONE_COLORS.red,
};

const TONE_NAMES_BY_COLOR = new Map(Object.entries(TONE_COLORS).map(([name, hex]) => [hex, name]));

/** Returns the tone of a stored `color`, or 'slate' for a hex outside TONE_COLORS. */
export function getToneName(color) {
  return TONE_NAMES_BY_COLOR.get(color) ?? 'slate';
}
