const { expect, test } = require('@playwright/test');

const {
  getControl,
  openSampleApp,
  PANEL_VIEWPORT,
  SMALL_VIEWPORT,
  tapControl,
} = require('./support/app');
const { tapWatchControl } = require('./support/watch');

test.use({ viewport: PANEL_VIEWPORT });

/** Starts a call on each device while they are unreachable, then reconnects them. */
async function startParallelCalls(page) {
  const [phone, watch] = [page.getByTestId('phone'), page.getByTestId('watch')];
  await openSampleApp(page);
  await expect(getControl(watch, 'Start call')).toBeVisible();
  await tapControl(page, 'Phone unreachable', 'switch');
  await tapControl(phone, /^Start call/);
  await expect(getControl(phone, 'End call')).toBeVisible();
  await tapWatchControl(watch, 'Start call');
  await expect(getControl(watch, 'CPR')).toBeVisible();
  await tapControl(page, 'Phone unreachable', 'switch');
}

test('both choices for a parallel call fit a 360 × 640 screen', async ({ page }) => {
  await startParallelCalls(page);
  await page.setViewportSize(SMALL_VIEWPORT);

  await tapControl(page, 'The watch is in a separate call');

  await expect(getControl(page, 'Same patient: merge')).toBeInViewport({ ratio: 1 });
  await expect(getControl(page, 'New patient: end the earlier call')).toBeInViewport({ ratio: 1 });
});
