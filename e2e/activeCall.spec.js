const { expect, test } = require('@playwright/test');

const { getControl, openSampleApp, SMALL_VIEWPORT, tapControl } = require('./support/app');
const { getCenter, performTouch } = require('./support/touch');

const getRecentRows = (page) =>
  page.getByRole('group', { name: 'Last events' }).getByRole('button');

async function openNoteSheet(page) {
  await performTouch(page, { from: await getCenter(getControl(page, 'Intubation')), holdMs: 900 });
}

test.beforeEach(async ({ page }) => {
  await openSampleApp(page);
  await tapControl(page, /^Start call/);
});

test('a reload returns to the running call with its events', async ({ page }) => {
  await tapControl(page, 'Intubation');
  await tapControl(page, 'IO access');

  await page.reload();

  await expect(getRecentRows(page)).toHaveText([/^IO access/, /^Intubation/]);
});

test('a long press logs one event, with its note, on Save', async ({ page }) => {
  await openNoteSheet(page);

  await getControl(page, 'Note', 'textbox').pressSequentially('7.5 tube');
  await tapControl(page, 'Save');

  await expect(getRecentRows(page)).toHaveText([/^Intubation7\.5 tube/]);
});

test('a double tap on Save does not reach Undo under it', async ({ page }) => {
  await openNoteSheet(page);
  const { y } = await getCenter(getControl(page, 'Save'));

  await page.mouse.dblclick(page.viewportSize().width - 50, y);

  await expect(getControl(page, 'Undo')).toBeVisible();
  await expect(getRecentRows(page)).toHaveCount(1);
});

test('scrolling the grid logs nothing', async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  const from = await getCenter(getControl(page, 'Vent change'));

  await performTouch(page, { from, to: { x: from.x, y: from.y - 120 } });

  await expect(getControl(page, 'Landed')).toBeInViewport();
  await expect(page.getByText('Your last five events will appear here.')).toBeVisible();
});

test('logging an event moves no button', async ({ page }) => {
  const centerBefore = await getCenter(getControl(page, 'Transfer of care'));

  await tapControl(page, 'Intubation');
  await expect(getControl(page, 'Undo')).toBeVisible();

  expect(await getCenter(getControl(page, 'Transfer of care'))).toEqual(centerBefore);
});
