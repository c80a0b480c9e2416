const { expect } = require('@playwright/test');

const { SECOND_MS } = require('../../src/domain/time');
const { getControl, PANEL_VIEWPORT } = require('../support/app');
const { getCenter, performTouch } = require('../support/touch');
const { createStorageEntries, START_TIME_MS } = require('./datasets');

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];
const LONG_PRESS_MS = 900;
const STEP_TIMEOUT_MS = 30000;

/**
 * Opens the app on `scenario.dataset` and runs its steps, which call `onState(name, locator)` in
 * each state. Reduce Motion is on, and the date moves only with the steps, so states are repeatable.
 */
async function runScenario(page, scenario, onState) {
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.clock.setFixedTime(START_TIME_MS);
  await page.addInitScript(fillEmptyStorage, await createStorageEntries(scenario.dataset));
  await page.goto('/');
  await scenario.run(createSteps(page, scenario.device ?? 'phone', onState));
}

function fillEmptyStorage(entries) {
  if (window !== window.top || window.localStorage.length > 0) return;
  for (const [key, json] of entries) window.localStorage.setItem(key, json);
}

function createSteps(page, device, onState) {
  const screen = page.getByTestId(device);
  let nowMs = START_TIME_MS;

  async function advanceClock(seconds) {
    nowMs += seconds * SECOND_MS;
    await page.clock.setFixedTime(nowMs);
  }

  /** Each tap takes one second of app time, which outlasts the double-tap guards. */
  async function tapControls(scope, names) {
    for (const name of names) {
      const control = findControl(scope, name);
      await expect(control).toBeVisible();
      await advanceClock(1);
      await control.tap();
    }
  }

  return {
    page,
    advanceClock,
    tap: (...names) => tapControls(screen, names),
    tapWatch: (...names) => tapControls(page.getByTestId('watch'), names),
    toggleFault: (name) => tapControls(page.getByRole('complementary'), [name]),
    fill: (name, text) => screen.getByLabel(name, { exact: true }).last().fill(text),

    async longPress(name) {
      const from = await getCenter(getControl(screen, name));
      await performTouch(page, { from, holdMs: LONG_PRESS_MS });
    },

    async swipeLeft(name) {
      const from = await getCenter(getControl(screen, name));
      await performTouch(page, { from, to: { x: from.x - 140, y: from.y } });
    },

    /** Runs `action` in a window wide enough for the dev panel and its watch. */
    async withDevPanel(action) {
      const viewport = page.viewportSize();
      await page.setViewportSize(PANEL_VIEWPORT);
      await action();
      await page.setViewportSize(viewport);
    },

    /** Reports the state `name` once expectedText, as text or as a label, is in view. */
    async captureState(name, expectedText) {
      const matches = screen.getByText(expectedText).or(screen.getByLabel(expectedText));
      const text = matches.filter({ visible: true }).last();
      await expect(text, `state ${name}`).toBeVisible();
      await text.scrollIntoViewIfNeeded();
      await onState(name, screen);
    },

    /** Reports the HTML that the printer service received. */
    async captureReport(name) {
      await expect(
        page.getByTitle('Report').contentFrame().getByRole('table').last(),
      ).toBeVisible();
      await onState(name, page.getByTitle('Report'));
      await getControl(page, /^Close preview/i).tap();
    },
  };
}

function findControl(scope, name) {
  return CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .first();
}

module.exports = { runScenario };
