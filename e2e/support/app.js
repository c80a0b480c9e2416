const { expect } = require('@playwright/test');

const PANEL_VIEWPORT = { width: 1100, height: 900 };
const SMALL_VIEWPORT = { width: 360, height: 640 };

/** Locates a control by its accessible name: exactly for a string, or by a RegExp. */
function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first();
}

function tapControl(page, name, role) {
  return getControl(page, name, role).tap();
}

async function tapControls(page, ...names) {
  for (const name of names) await tapControl(page, name);
}

/** Opens a fresh install and accepts the disclaimer. */
async function openFreshApp(page) {
  await page.goto('/?panel=0');
  await tapControl(page, 'I understand');
}

/** Opens the app on Home, with the dev panel's sample data. */
async function openSampleApp(page) {
  const viewport = page.viewportSize();
  await page.setViewportSize(PANEL_VIEWPORT);
  await page.goto('/');
  await tapControl(page, 'Load sample data');
  await expect(getControl(page, /^Start call/)).toBeVisible();
  await page.setViewportSize(viewport);
}

/** Shares the open call, and returns the body of the HTML that the printer service received. */
async function shareReport(page) {
  await tapControls(page, 'Print or share', 'Share PDF');
  return page.getByTitle('Report').contentFrame().locator('body');
}

module.exports = {
  getControl,
  openFreshApp,
  openSampleApp,
  PANEL_VIEWPORT,
  shareReport,
  SMALL_VIEWPORT,
  tapControl,
  tapControls,
};
