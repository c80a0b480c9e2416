const { cp } = require('node:fs/promises');
const path = require('node:path');

const { test } = require('@playwright/test');

const { SCENARIOS } = require('../catalog');
const { runScenario } = require('../catalog/runScenario');
const { setColorScheme } = require('../support/colorScheme');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const README_IMAGE_DIRECTORY = path.join(__dirname, '../../docs/images');

const README_IMAGE_NAMES = {
  'phone/light/history.home.png': 'home.png',
  'phone/dark/active-call.undo-toast.png': 'active-call.png',
  'phone/light/medications.titration.png': 'medication.png',
  'phone/dark/cpr.running.png': 'cpr.png',
  'phone/light/review.timeline.png': 'review.png',
  'watch-227/dark/wear.cpr-running.png': 'watch.png',
};

const COLOR_SCHEMES = { phone: ['light', 'dark'], watch: ['dark'] };

async function emulateDevice(page, { insets = {}, diameter }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (!diameter) return;

  await page.addInitScript((size) => {
    const sheet = new window.CSSStyleSheet();
    sheet.replaceSync(`
      [data-testid="watch"] { width: ${size}px !important; height: ${size}px !important; }
      div:has(div > [data-testid="watch"]) { background: none !important; }
    `);
    document.adoptedStyleSheets = [sheet];
  }, diameter);
}

async function saveScreenshot(locator, relativePath) {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  await locator.screenshot({ path: outputPath, omitBackground: true });
  const imageName = README_IMAGE_NAMES[relativePath];
  if (imageName) await cp(outputPath, path.join(README_IMAGE_DIRECTORY, imageName));
}

for (const scenario of SCENARIOS) {
  const device = scenario.device ?? 'phone';

  test(scenario.name, { tag: `@${device}` }, async ({ page }, { project }) => {
    test.slow();
    await emulateDevice(page, project.metadata);

    await runScenario(page, scenario, async (stateName, locator) => {
      // The parent of the watch's screen is its bezel.
      const subject = device === 'watch' ? locator.locator('..') : locator;
      for (const colorScheme of COLOR_SCHEMES[device]) {
        const fileName = `${scenario.name}.${stateName}.png`;
        await setColorScheme(page, colorScheme);
        await saveScreenshot(subject, `${project.name}/${colorScheme}/${fileName}`);
      }
    });
  });
}
