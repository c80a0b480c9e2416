const { expect, test } = require('@playwright/test');

const { getControl, openSampleApp, PANEL_VIEWPORT, tapControl } = require('./support/app');

const SMALL_VIEWPORT = { width: 360, height: 640 };

test.use({ viewport: PANEL_VIEWPORT });

/** Starts a call on each device while they are apart, then reconnects them. */
async function startParallelCalls(page) {
  const [phone, watch] = [page.getByTestId('phone'), page.getByTestId('watch')];
  await openSampleApp(page);
  await expect(getControl(watch, 'Start call')).toBeVisible();
  await tapControl(page, 'Phone unreachable', 'switch');
  await tapControl(phone, /^Start call/);
  await expect(getControl(phone, 'End call')).toBeVisible();
  // A watch control ignores touches immediately after it appears.
  await expect(async () => {
    await tapControl(watch, 'Start call');
    await expect(getControl(watch, 'CPR')).toBeVisible();
  }).toPass();
  await tapControl(page, 'Phone unreachable', 'switch');
}

test('both answers to a parallel call fit a 360 × 640 screen', async ({ page }) => {
  await startParallelCalls(page);
  await page.setViewportSize(SMALL_VIEWPORT);

  await tapControl(page, 'The watch is in a separate call');

  await expect(getControl(page, 'Same patient: merge')).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, 'New patient: end the earlier call')).toBeInViewport({ ratio: 1 });
});
