const { expect, test } = require('@playwright/test');

const { getControl, openFreshApp, SMALL_VIEWPORT, tapControl } = require('./support/app');

const LONG_NAME = 'Methylprednisolone sodium succinate inj.';
const KEY_NAMES = [...'1234567890', 'Decimal point', 'Backspace'];

/** Starts a call, adds drugName from the picker, and waits until its keypad has stopped moving. */
async function openSheet(page, drugName) {
  await openFreshApp(page);
  await tapControl(page, /^Start call/);
  await tapControl(page, /^Meds/, 'tab');
  await tapControl(page, 'Log medication');
  await tapControl(page, 'Add medication');
  await getControl(page, 'Name', 'textbox').fill(drugName);
  await tapControl(page, 'mcg/kg/min', 'radio');
  await tapControl(page, 'Add medication');
  await getControl(page, '5').tap({ trial: true });
}

async function enterLargestRate(page) {
  await tapControl(page, 'Start infusion', 'radio');
  for (const key of '99999') await tapControl(page, key);
}

test.use({ viewport: SMALL_VIEWPORT });

test('the keypad and the save button fit with a 40-character name and the largest rate', async ({
  page,
}) => {
  await openSheet(page, LONG_NAME);

  await enterLargestRate(page);

  for (const name of [...KEY_NAMES, `Log ${LONG_NAME} infusion 99,999 mcg/kg/min`]) {
    const control = getControl(page, name);
    await expect(control).toBeInViewport({ ratio: 0.99 });
    expect((await control.boundingBox()).height).toBeGreaterThan(47);
  }
});

test('the largest rate is not clipped by its input', async ({ page }) => {
  await openSheet(page, LONG_NAME);

  await enterLargestRate(page);

  const input = getControl(page, 'Rate', 'textbox');
  expect(await input.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
});

test('the keypad does not move while the kind and the number change', async ({ page }) => {
  await openSheet(page, LONG_NAME);
  await tapControl(page, '1');
  const expectedBox = await getControl(page, '5').boundingBox();

  await enterLargestRate(page);

  expect(await getControl(page, '5').boundingBox()).toEqual(expectedBox);
});

test('a hardware keyboard replaces a prefilled number', async ({ page }) => {
  await openSheet(page, 'Fentanyl');
  await tapControl(page, '5');
  await tapControl(page, 'Log Fentanyl 5 mcg');
  await tapControl(page.getByRole('tabpanel'), /^Fentanyl/);

  await tapControl(page, 'Amount', 'textbox');
  await expect(getControl(page, 'Amount', 'textbox')).toHaveJSProperty('selectionEnd', 1);
  await page.keyboard.type('12,5');

  await expect(getControl(page, 'Log Fentanyl 12.5 mcg')).toBeVisible();
});
