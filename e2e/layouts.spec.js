const { expect, test } = require('@playwright/test');

const { getControl, openSampleApp, SMALL_VIEWPORT, tapControl } = require('./support/app');
const { getCenter, performTouch } = require('./support/touch');

const DRAG_HOLD_MS = 700;

async function openLayoutEditor(page) {
  await tapControl(page, 'Settings');
  await tapControl(page, /^Layouts & Buttons/);
  await tapControl(page, /^Scene flight/);
}

/** Drags the first tile onto the fifth. */
async function dragFirstTile(page, holdMs) {
  const from = await getCenter(getControl(page, /Position 1 of/));
  const to = await getCenter(getControl(page, /Position 5 of/));
  await performTouch(page, { from, to, holdMs });
}

test.beforeEach(async ({ page }) => {
  await openSampleApp(page);
  await openLayoutEditor(page);
});

test('holding and dragging a tile moves it without opening its editor', async ({ page }) => {
  await dragFirstTile(page, DRAG_HOLD_MS);

  await expect(getControl(page, /^Patient contact/)).toHaveAccessibleName(/Position 5 of/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a dragged tile keeps its position after a reload', async ({ page }) => {
  await dragFirstTile(page, DRAG_HOLD_MS);
  await getControl(page, /^Patient contact.*Position 5 of/).waitFor();

  await page.reload();
  await openLayoutEditor(page);

  await expect(getControl(page, /^Patient contact/)).toHaveAccessibleName(/Position 5 of/);
});

test.describe('a grid taller than the screen', () => {
  test.use({ viewport: SMALL_VIEWPORT });
  test.beforeEach(async ({ page }) => {
    const readLeftEdge = async (name) => (await getControl(page, name).boundingBox()).x;
    await tapControl(page, '2', 'radio');
    // The tiles start to move a few frames after the tap.
    await expect
      .poll(() => readLeftEdge(/Position 5 of/))
      .toBe(await readLeftEdge(/Position 1 of/));
  });

  test('scrolls on a drag without a hold', async ({ page }) => {
    const from = await getCenter(getControl(page, /Position 5 of/));

    await performTouch(page, { from, to: { x: from.x, y: from.y - 280 } });

    await expect(getControl(page, /Position 12 of/)).toBeInViewport();
  });

  test('scrolls when a tile is dragged past its edge', async ({ page }) => {
    const from = await getCenter(getControl(page, /Position 5 of/));

    await performTouch(page, {
      from,
      to: { x: from.x, y: 620 },
      holdMs: DRAG_HOLD_MS,
      dwellMs: 2000,
    });

    await expect(getControl(page, /Position 12 of/)).toBeInViewport();
  });

  test('scrolls to an added button', async ({ page }) => {
    await tapControl(page, 'Add button');
    await getControl(page, 'Label', 'textbox').fill('Splint');

    await tapControl(page, 'Save');

    await expect(getControl(page, /^Splint/)).toBeInViewport();
  });
});

test('tapping a tile opens its editor', async ({ page }) => {
  await tapControl(page, /^Intubation/);

  await expect(getControl(page, 'Label', 'textbox')).toHaveValue('Intubation');
});
