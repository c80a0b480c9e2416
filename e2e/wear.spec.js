const { expect, test } = require('@playwright/test');

const { getControl, openSampleApp, PANEL_VIEWPORT, tapControl } = require('./support/app');
const { getCenter, performTouch } = require('./support/touch');
const { tapWatchControl, waitForWatchControl } = require('./support/watch');

const MIN_TARGET_SIZE = 48;

test.use({ viewport: PANEL_VIEWPORT });

async function openWatchCall(page, diameter = 227) {
  await openSampleApp(page);
  const watch = page.getByTestId('watch');
  await watch.evaluate(
    ({ style }, size) => Object.assign(style, { width: size, height: size }),
    `${diameter}px`,
  );
  await tapWatchControl(watch, 'Start call');
  return watch;
}

async function swipeFromControl(watch, name, { dx = 0, dy = 0 }) {
  const from = await getCenter(await waitForWatchControl(watch, name));
  await performTouch(watch.page(), { from, to: { x: from.x + dx, y: from.y + dy } });
}

/** Returns the smallest distance from a pill-shaped `locator` to the edge of the round screen. */
async function getEdgeClearance(watch, locator) {
  const screen = await watch.boundingBox();
  const pill = await locator.boundingBox();
  const [screenRadius, pillRadius] = [screen.width / 2, pill.height / 2];
  const offsetX = Math.abs(pill.x + pill.width / 2 - screen.x - screenRadius);
  const offsetY = pill.y + pillRadius - screen.y - screenRadius;
  return screenRadius - Math.hypot(offsetX + pill.width / 2 - pillRadius, offsetY) - pillRadius;
}

for (const diameter of [192, 227]) {
  test(`the CPR controls are full-size and unclipped on a ${diameter} dp screen`, async ({
    page,
  }) => {
    const watch = await openWatchCall(page, diameter);

    await tapWatchControl(watch, 'CPR');

    for (const name of ['Start CPR', 'Pulse check', 'Shock', 'ROSC']) {
      const control = getControl(watch, name);
      expect((await control.boundingBox()).height, name).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
      expect(await getEdgeClearance(watch, control), name).toBeGreaterThan(0);
    }
  });
}

test('no watch button moves when Undo appears', async ({ page }) => {
  const watch = await openWatchCall(page);
  const expectedBox = await getControl(watch, 'IO access').boundingBox();

  await tapWatchControl(watch, 'Intubation');

  await expect(getControl(watch, 'Undo Intubation')).toBeVisible();
  expect(await getControl(watch, 'IO access').boundingBox()).toEqual(expectedBox);
});

test('a swipe to the right closes the CPR screen without logging', async ({ page }) => {
  const watch = await openWatchCall(page);
  await tapWatchControl(watch, 'CPR');

  await swipeFromControl(watch, 'Shock', { dx: 120 });

  await expect(getControl(watch, 'Intubation')).toBeVisible();
  await expect(watch.getByText('Last events')).toHaveCount(0);
});

test('scrolling the watch buttons logs nothing', async ({ page }) => {
  const watch = await openWatchCall(page);

  await swipeFromControl(watch, 'Intubation', { dy: -100 });

  await expect(getControl(watch, 'Fentanyl 50 mcg IV')).toBeInViewport({ ratio: 0.9 });
  await expect(watch.getByText('Last events')).toHaveCount(0);
});

test('a queued watch tap reaches the phone after a reload', async ({ page }) => {
  const watch = await openWatchCall(page);
  await tapControl(page, 'Phone unreachable', 'switch');
  await tapWatchControl(watch, 'Intubation');
  await expect(watch.getByText('1 waiting to send')).toBeVisible();

  await page.reload();

  await tapControl(page, 'Timeline');
  await expect(page.getByRole('checkbox', { name: /Intubation/ })).toHaveCount(1);
});
