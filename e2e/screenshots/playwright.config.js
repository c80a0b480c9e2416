const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');
const { PANEL_VIEWPORT } = require('../support/app');

function createPhoneProject(name, width, height, insets) {
  return { name, use: { viewport: { width, height } }, metadata: { insets }, grep: /@phone/ };
}

function createWatchProject(diameter) {
  const use = { viewport: PANEL_VIEWPORT };
  return { name: `watch-${diameter}`, use, metadata: { diameter }, grep: /@watch/ };
}

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'capture.js',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '../..' },
  projects: [
    createPhoneProject('small-phone', 360, 640, { top: 24 }),
    createPhoneProject('phone', 390, 844, { top: 47, bottom: 34 }),
    createPhoneProject('tablet', 820, 1180, { top: 24, bottom: 20 }),
    createWatchProject(192),
    createWatchProject(227),
  ],
});
