import { DARK_PALETTE, LIGHT_PALETTE } from '../palettes';

const WCAG_AA_TEXT_RATIO = 4.5;

function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

function listTextColorPairs(palette) {
  const tones = Object.values(palette.tones);
  const surfaces = [palette.pageBackground, palette.surface, palette.surfaceVariant];
  const texts = [palette.onSurface, palette.onSurfaceVariant, palette.onSurfaceMuted];
  const fills = [palette.accentFill, palette.dangerFill, palette.successFill];
  return [
    ...combineColors(texts, [...surfaces, ...tones.map((tone) => tone.tint)]),
    ...tones.flatMap((tone) => combineColors([tone.foreground], [...surfaces, tone.tint])),
    ...combineColors([palette.onFill], fills),
    [palette.onWarningFill, palette.warningFill],
    ...combineColors([palette.onInverseSurface, palette.inverseAccent], [palette.inverseSurface]),
  ];
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('every text color of the %s palette meets WCAG AA on its backgrounds', (_name, palette) => {
  const failingPairs = listTextColorPairs(palette).filter(
    (pair) => getContrastRatio(pair) < WCAG_AA_TEXT_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

test('both palettes have the same tokens', () => {
  expect(Object.keys(DARK_PALETTE)).toEqual(Object.keys(LIGHT_PALETTE));
});
