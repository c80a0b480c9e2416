import { TONE_COLORS } from '../domain/colors';

const BORDER_ALPHA_HEX = '4D';

function createTone(foreground, tint) {
  return { foreground, tint, border: `${foreground}${BORDER_ALPHA_HEX}` };
}

const THEME_INDEPENDENT_TOKENS = {
  accentFill: '#C2410C',
  dangerFill: '#C62828',
  successFill: '#2E7D32',
  warningFill: '#FFB74D',
  onFill: '#FFFFFF',
  onWarningFill: '#1A1A1A',
  onFillOverlay: '#FFFFFF33',
  fillShade: '#00000033',
  onInverseSurface: '#F5F5F5',
  inverseSuccess: '#7BD080',
  inverseWarning: '#FFB74D',
};

export const LIGHT_PALETTE = {
  ...THEME_INDEPENDENT_TOKENS,
  isDark: false,
  pageBackground: '#F4F6F8',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF0F4',
  outline: '#E1E5EB',
  outlineStrong: '#858E9C',
  onSurface: '#1A1A1A',
  onSurfaceVariant: '#495565',
  onSurfaceMuted: '#5B6472',
  inverseSurface: '#1A1A1A',
  inverseAccent: '#FF8A5B',
  backdrop: '#00000099',
  tones: {
    orange: createTone('#B93C0B', '#FFF0EA'),
    blue: createTone(TONE_COLORS.blue, '#EAF3FD'),
    teal: createTone(TONE_COLORS.teal, '#E0F4F1'),
    slate: createTone(TONE_COLORS.slate, '#EDF0F4'),
    purple: createTone(TONE_COLORS.purple, '#F3EBFB'),
    red: createTone(TONE_COLORS.red, '#FFEBEE'),
    amber: createTone(TONE_COLORS.amber, '#FFF3E0'),
    green: createTone(TONE_COLORS.green, '#E8F5E9'),
  },
};

export const DARK_PALETTE = {
  ...THEME_INDEPENDENT_TOKENS,
  isDark: true,
  pageBackground: '#121212',
  surface: '#1E1E1E',
  surfaceVariant: '#2A2A2A',
  outline: '#333333',
  outlineStrong: '#757575',
  onSurface: '#F5F5F5',
  onSurfaceVariant: '#BDBDBD',
  onSurfaceMuted: '#9E9E9E',
  inverseSurface: '#3A3A3A',
  inverseAccent: '#FFB694',
  backdrop: '#000000A6',
  tones: {
    orange: createTone('#FF8A5B', '#3A2013'),
    blue: createTone('#7CC0F8', '#14293D'),
    teal: createTone('#4DD0C4', '#10302D'),
    slate: createTone('#C5CBD3', '#272A2F'),
    purple: createTone('#C9A2F2', '#2C1F3D'),
    red: createTone('#FF8A80', '#401616'),
    amber: createTone('#FFB74D', '#3B2A12'),
    green: createTone('#7BD080', '#17301B'),
  },
};

/** Returns the hex of `colorName`: a token of `palette`, or a tone for its foreground. */
export function resolveColor(palette, colorName) {
  return palette.tones[colorName]?.foreground ?? palette[colorName];
}

/** Returns the background and border of a surface tinted with `toneName`. */
export function getTintStyle(palette, toneName) {
  const { tint, border } = palette.tones[toneName];
  return { backgroundColor: tint, borderColor: border };
}
