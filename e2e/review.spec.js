const { expect, test } = require('@playwright/test');

const {
  getControl,
  openFreshApp,
  openSampleApp,
  shareReport,
  tapControl,
  tapControls,
} = require('./support/app');

async function logFreeText(page, text) {
  await tapControl(page, 'Free text');
  await getControl(page, 'Event', 'textbox').fill(text);
  await tapControl(page, 'Save');
}

/**
 * Turns the network off, and returns a list that receives the URL of each later request. It omits
 * the app's sounds and icon font, which are in the bundle on a phone but fetched in the preview.
 */
async function disableNetwork(page) {
  const assetDirectoryUrl = new URL('/assets/', page.url()).href;
  const requestUrls = [];
  await page.context().setOffline(true);
  page.context().on('request', (request) => {
    if (!request.url().startsWith(assetDirectoryUrl)) requestUrls.push(request.url());
  });
  return requestUrls;
}

test('acceptance check 12: a full call works with the network off and makes no request', async ({
  page,
}) => {
  await openSampleApp(page);
  const requestUrls = await disableNetwork(page);

  await test.step('log an event, a dose and an arrest', async () => {
    await tapControls(page, /^Start call/, /^Intubation/, /^Fentanyl/);
    await tapControl(page, /^CPR/, 'tab');
    await tapControls(page, /^Start CPR/, /^Shock/, /^ROSC/);
  });

  await test.step('end the call and mark an event as documented', async () => {
    await tapControls(page, 'End call', 'End call');
    await tapControl(page, 'Documented: Intubation', 'checkbox');
    await expect(page.getByText('1/5 documented')).toBeVisible();
  });

  await test.step('read and share the summary', async () => {
    await tapControl(page, 'Summary', 'tab');
    await expect(getControl(page, 'Medications given', 'heading')).toBeVisible();
    await expect(await shareReport(page)).toContainText(/Fentanyl.*ROSC.*Intubation/s);
  });

  expect(requestUrls).toEqual([]);
});

for (const text of ['<img src=x>', 'BP <90 & falling', '../a:b 🚁 &amp;']) {
  test(`the report shows ${text} as typed`, async ({ page }) => {
    await openFreshApp(page);
    await tapControl(page, /^Start call/);
    await logFreeText(page, text);
    await tapControl(page, 'Timeline');

    const report = await shareReport(page);

    await expect(report.getByRole('cell', { name: text, exact: true })).toBeVisible();
  });
}

test('the timeline keeps its scroll offset after a visit to the summary', async ({ page }) => {
  await openSampleApp(page);
  await tapControls(page, /^Start call/, ...Array(10).fill(/^Intubation/), 'Timeline');
  const lastRow = page.getByRole('checkbox').nth(9);
  await lastRow.scrollIntoViewIfNeeded();

  await tapControl(page, 'Summary', 'tab');
  await tapControl(page, 'Timeline', 'tab');

  await expect(lastRow).toBeInViewport();
});
