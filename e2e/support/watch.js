const { expect } = require('@playwright/test');

const { getControl } = require('./app');

const DOUBLE_TAP_INTERVAL_MS = 300;

/** A watch control ignores touches for DOUBLE_TAP_INTERVAL_MS after it appears. */
async function waitForWatchControl(watch, name) {
  await expect(getControl(watch, name)).toBeVisible();
  await watch.page().waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  return getControl(watch, name);
}

async function tapWatchControl(watch, name) {
  await (await waitForWatchControl(watch, name)).tap();
}

module.exports = { DOUBLE_TAP_INTERVAL_MS, tapWatchControl, waitForWatchControl };
