const { expect, test } = require('@playwright/test');

const { getControl, openSampleApp, tapControl } = require('./support/app');
const { getCenter, performTouch } = require('./support/touch');

// A release in motion starts a fling, and Chromium discards the tap that follows one.
const SWIPE_DWELL_MS = 300;

const getRow = (page, index) => page.getByRole('button', { name: /documented$/ }).nth(index);
const getDeleteButtons = (page) => page.getByRole('button', { name: 'Delete', exact: true });

async function swipeRow(page, index) {
  const from = await getCenter(getRow(page, index));
  await performTouch(page, { from, to: { x: from.x - 140, y: from.y }, dwellMs: SWIPE_DWELL_MS });
  await getControl(page, 'Delete').hover();
}

test.beforeEach(async ({ page }) => {
  await openSampleApp(page);
  await tapControl(page, 'History');
  await expect(page.getByText(/^22 calls/)).toBeVisible();
});

test('a swipe and a confirmation delete a call permanently', async ({ page }) => {
  await swipeRow(page, 0);
  await tapControl(page, 'Delete');
  await tapControl(page, 'Delete call');

  await page.reload();
  await tapControl(page, 'History');

  await expect(page.getByText(/^21 calls/)).toBeVisible();
});

test('Cancel keeps the call and closes its row', async ({ page }) => {
  await swipeRow(page, 0);
  await tapControl(page, 'Delete');

  await tapControl(page, 'Cancel');

  await expect(page.getByText(/^22 calls/)).toBeVisible();
  await expect(getDeleteButtons(page)).toHaveCount(0);
});

test('a tap on a swiped row closes it without opening the call', async ({ page }) => {
  await swipeRow(page, 0);
  const deleteCenter = await getCenter(getControl(page, 'Delete'));

  await performTouch(page, { from: { x: deleteCenter.x - 160, y: deleteCenter.y } });

  await expect(getDeleteButtons(page)).toHaveCount(0);
  await expect(getControl(page, 'History', 'heading')).toBeVisible();
});

test('swiping a second row closes the first', async ({ page }) => {
  await swipeRow(page, 2);

  await swipeRow(page, 0);

  await expect(getDeleteButtons(page)).toHaveCount(1);
});

test('a vertical drag on a row scrolls the list', async ({ page }) => {
  const from = await getCenter(getRow(page, 6));

  await performTouch(page, { from, to: { x: from.x, y: from.y - 300 } });

  await expect(getRow(page, 10)).toBeInViewport();
});

test('a search starts at the top of a scrolled list', async ({ page }) => {
  await getRow(page, 16).scrollIntoViewIfNeeded();

  await page.getByLabel('Search by label').fill('r');

  await expect(getRow(page, 0)).toBeInViewport();
});

test('a search closes the swiped row', async ({ page }) => {
  await swipeRow(page, 0);

  await page.getByLabel('Search by label').fill('sepsis');

  await expect(getDeleteButtons(page)).toHaveCount(0);
});
