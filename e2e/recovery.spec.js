const { expect, test } = require('@playwright/test');

const { getControl, openFreshApp, tapControl } = require('./support/app');

/** Makes the next localStorage write throw, as a full device does. */
function failNextWrite(page) {
  return page.evaluate(() => {
    const { setItem } = window.Storage.prototype;
    window.Storage.prototype.setItem = () => {
      window.Storage.prototype.setItem = setItem;
      throw new Error('Simulated quota error');
    };
  });
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openFreshApp(page);
  await tapControl(page, /^Cardiac arrest/);
  await expect(getControl(page, /^Pause CPR/)).toBeVisible();
  await failNextWrite(page);
  await tapControl(page, /^Pulse check/);
});

test('an event saved by Retry persists across a reload', async ({ page }) => {
  await tapControl(page, 'Retry');
  await expect(getControl(page, 'Retry')).toBeHidden();

  await page.reload();

  await expect(page.getByText('Pulse check').first()).toBeVisible();
});

test('a double tap on Retry does not reach the CPR button under it', async ({ page }) => {
  await expect(getControl(page, 'Retry')).toBeVisible();
  const { x, y } = await page.getByText('Resume CPR').boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);

  await tapControl(page, 'Retry');
  await expect(getControl(page, 'Retry')).toBeHidden();
  await page.clock.runFor(200);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();

  await getControl(page, /^ROSC/).tap({ trial: true });
  await expect(getControl(page, /^Resume CPR/)).toBeVisible();
});
