const { defineConfig } = require('@playwright/test');

const { getLaunchOptions } = require('./e2e/support/chromium');

const PREVIEW_PORT = 4173;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

// BASE_URL points the tests at a running `npm run dev` instead of the exported preview.
const DEV_SERVER_URL = process.env.BASE_URL;

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 90000,
  expect: { timeout: 15000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: DEV_SERVER_URL ?? PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'America/Chicago',
    launchOptions: getLaunchOptions(),
  },
  webServer: DEV_SERVER_URL
    ? undefined
    : {
        command: `sirv dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
        url: PREVIEW_URL,
      },
});
