const { expect, test } = require('@playwright/test');

const { getControl, openFreshApp, tapControl } = require('./support/app');

const BUTTON_NAMES = [
  /^(Start|Pause|Resume) CPR/,
  /^Pulse check/,
  /^Shock/,
  /^Rhythm/,
  /^Epinephrine/,
  /^Repeat/,
  /^ROSC/,
  /^Stop CPR/,
];

function getButtons(page) {
  return BUTTON_NAMES.map((name) => getControl(page.getByRole('tabpanel'), name));
}

function getButtonBoxes(page) {
  return Promise.all(getButtons(page).map((button) => button.boundingBox()));
}

async function startArrest(page) {
  await page.clock.install();
  await openFreshApp(page);
  await tapControl(page, /^Cardiac arrest/);
  await getControl(page, 'Pause CPR').tap({ trial: true });
}

for (const { width, height, minButtonHeight } of [
  { width: 360, height: 640, minButtonHeight: 48 },
  { width: 390, height: 844, minButtonHeight: 60 },
]) {
  test.describe(`at ${width} × ${height}`, () => {
    test.use({ viewport: { width, height } });

    test('the timer and every CPR button fit without scrolling', async ({ page }) => {
      await startArrest(page);

      for (const control of [getControl(page, /^Cycle time left/, 'timer'), ...getButtons(page)]) {
        await expect(control).toBeInViewport({ ratio: 0.99 });
      }
    });

    test(`every CPR button is at least ${minButtonHeight} high`, async ({ page }) => {
      await startArrest(page);

      const heights = (await getButtonBoxes(page)).map((box) => box.height);

      expect(Math.min(...heights)).toBeGreaterThanOrEqual(minButtonHeight);
    });

    test('no CPR button moves during a pulse check, rhythm and shock', async ({ page }) => {
      await startArrest(page);
      const initialBoxes = await getButtonBoxes(page);

      for (const name of ['Pulse check', 'VF', 'Shock']) await tapControl(page, name);
      await tapControl(page, '200 J', 'radio');

      await expect.poll(() => getButtonBoxes(page)).toEqual(initialBoxes);
    });
  });
}

test('the CPR timer continues across a reload', async ({ page }) => {
  await startArrest(page);
  await page.clock.fastForward('04:10');

  await page.reload();

  await expect(page.getByText('Cycle 3', { exact: true })).toBeVisible();
});

test('a tap passes through the visible cue', async ({ page }) => {
  await startArrest(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 100_000);
  await expect(async () => {
    await page.clock.runFor(1000);
    await expect(page.getByText('Cycle 1 ended')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await tapControl(page, 'Pulse check');

  await expect(getControl(page, 'Resume CPR')).toBeVisible();
});
