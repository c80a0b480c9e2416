const { expect, test } = require('@playwright/test');

const { getControl, shareReport } = require('./support/app');
const { logArrest, logOvernightTransfer, logSceneTrauma, startShift } = require('./support/shifts');

test.slow();

const getTimelineRows = (phone) => phone.getByRole('button', { name: /^Edit / });

/** Shares the open call, and returns the rows of the summary sections named `title`. */
async function getReportRows(page, title) {
  const report = await shareReport(page);
  return report.locator('.summary', { hasText: title }).locator('.summary-row');
}

function expectRows(rows, expectedTexts) {
  return expect(rows).toHaveText(expectedTexts, { useInnerText: true });
}

test('a new user finds a first call in History, fully documented', async ({ page }) => {
  const { phone, tapButtons } = await startShift(page, { buttons: ['Intubation', 'IO access'] });
  await tapButtons(/^Start call/, 'Intubation', 'IO access');
  await page.reload();
  await tapButtons('End call', 'End call');

  await getControl(phone, 'Documented: Intubation', 'checkbox').tap();
  await getControl(phone, 'Documented: IO access', 'checkbox').tap();
  await tapButtons('Back', 'History');

  await expect(getControl(phone, /^Call .*2 of 2 documented/)).toBeVisible();
});

test.describe('a scene trauma', () => {
  test('is charted at the true times, with the missed drug', async ({ page }) => {
    const { phone, tapButtons, fillInput } = await logSceneTrauma(page);

    await tapButtons('Add event', 'Medication', /^Tranexamic acid/);
    await fillInput('Time', '14.10');
    await tapButtons('Next', '2', /^Add Tranexamic acid/);

    await expect(getTimelineRows(phone)).toHaveText([
      /^14:02.*Tourniquet.*At 13:48.*Before our care/,
      /^14:06.*Ketamine.*150\smg/,
      /^14:06.*Rocuronium.*100\smg/,
      /^14:08.*Intubation$/,
      /^14:08.*Intubation.*Possible duplicate/,
      /^14:10.*Tranexamic acid.*2\sg.*Added later/,
      /^14:11.*Blood started/,
    ]);
  });

  test('hands over the time at which the tourniquet was placed', async ({ page }) => {
    await logSceneTrauma(page);

    const rows = await getReportRows(page, 'Before our care');

    await expectRows(rows, ['Tourniquet noted 14:02 At 13:48']);
  });
});

test.describe('a transfer across midnight', () => {
  test('is charted with a late titration on the day before', async ({ page }) => {
    const { phone } = await logOvernightTransfer(page);

    await expect(phone).toContainText(/22:40–01:45.*23:58:00.*8\s→ 12.*Saturday, Jan 9.*00:50/);
  });

  test('hands over each inherited infusion', async ({ page }) => {
    await logOvernightTransfer(page);

    const rows = await getReportRows(page, 'Infusions');

    await expectRows(rows, [
      'Norepinephrine 10 mcg/min Already running at 8 mcg/min, noted 22:40 · ' +
        'Highest 12 mcg/min · Running at call end',
      'Propofol Stopped Already running at 30 mcg/kg/min, noted 22:42 · ' +
        'Stopped 00:50 at 30 mcg/kg/min',
    ]);
  });
});

test.describe('an arrest logged half on an unreachable watch', () => {
  test('hands over the arrest and the re-arrest', async ({ page }) => {
    await logArrest(page);

    const rows = await getReportRows(page, /CPR (02:30–02:37|02:45–02:48)/);

    await expectRows(rows, [
      ...['First rhythm VF', 'Shocks 2 First 02:30', /02:31/, /[67] min/, /^ROSC\s02:37/],
      ...['First rhythm PEA', 'Shocks 0', /02:45/, /[23] min/, /^ROSC\s02:48/],
    ]);
  });

  test('totals the epinephrine of both devices', async ({ page }) => {
    await logArrest(page);

    const rows = await getReportRows(page, 'Medications given');

    await expectRows(rows, ['Epinephrine 3 mg Total of 3 doses · last 02:45']);
  });
});
