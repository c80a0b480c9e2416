// Renders every file of assets/icons from the logo's geometry.
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { LOGO } from '../src/constants/logo.js';

const appConfig = JSON.parse(readFileSync(new URL('../app.json', import.meta.url))).expo;
const ACCENT_COLOR = appConfig.android.adaptiveIcon.backgroundColor;
const CENTER = LOGO.viewBoxSize / 2;

// An icon without backgroundRadius is a white glyph on transparency.
const ICON_FILES = [
  // iOS and watchOS apply their own masks.
  { fileName: 'icon.png', sizePx: 1024, glyphScale: 0.88, backgroundRadius: 0 },
  // Android shows the central 72 of 108 dp. The alpha channel is also the monochrome icon.
  { fileName: 'adaptive-icon.png', sizePx: 1024, glyphScale: 0.56 },
  { fileName: 'notification-icon.png', sizePx: 96, glyphScale: 1.15 },
  { fileName: 'splash-icon.png', sizePx: 512, glyphScale: 1, backgroundRadius: LOGO.cornerRadius },
  { fileName: 'wear-splash-icon.png', sizePx: 256, glyphScale: 0.84, backgroundRadius: CENTER },
];

function createIconSvg({ glyphScale, backgroundRadius }) {
  const size = LOGO.viewBoxSize;
  const background =
    backgroundRadius === undefined
      ? ''
      : `<rect width="${size}" height="${size}" rx="${backgroundRadius}" fill="${ACCENT_COLOR}"/>`;
  const glyphOffset = CENTER * (1 - glyphScale);

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
    ${background}
    <path d="${LOGO.paths.join('')}" fill="none" stroke="white" stroke-width="${LOGO.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"
      transform="translate(${glyphOffset} ${glyphOffset}) scale(${glyphScale})"/>
  </svg>`;
}

for (const icon of ICON_FILES) {
  const renderer = new Resvg(createIconSvg(icon), { fitTo: { mode: 'width', value: icon.sizePx } });
  const outputUrl = new URL(`../assets/icons/${icon.fileName}`, import.meta.url);
  writeFileSync(outputUrl, renderer.render().asPng());
}
