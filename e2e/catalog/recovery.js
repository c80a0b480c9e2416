// These functions run in the page.

function failReads(keyPrefix) {
  const { getItem } = window.Storage.prototype;
  window.Storage.prototype.getItem = function readOrThrow(key) {
    if (key.startsWith(keyPrefix)) throw new Error(`Simulated read failure for key ${key}`);
    return getItem.call(this, key);
  };
}

function failWrites() {
  window.Storage.prototype.setItem = (key) => {
    throw new Error(`Simulated write failure for key ${key}`);
  };
}

function suspendReads() {
  window.Storage.prototype.getItem = () => new Promise(() => {});
}

/** Makes every component that formats a time throw while it renders. */
function breakTimeFormatting() {
  window.Date.prototype.getUTCMinutes = undefined;
}

async function relaunchWithScript(page, script, argument) {
  await page.addInitScript(script, argument);
  await page.reload();
}

module.exports = [
  {
    name: 'recovery',
    dataset: 'arrestCall',
    async run({ advanceClock, captureState, page, tap }) {
      await tap('CPR');
      await page.evaluate(failWrites);
      await tap(/^Shock/, 'Retry');
      await captureState('save-failure', 'Tried 2 times');
      await page.reload();
      await tap('CPR');
      await page.evaluate(breakTimeFormatting);
      await advanceClock(1);
      await captureState('render-error', 'stopped working');
      await relaunchWithScript(page, failReads, 'call:');
      await captureState('call-read-failure', 'Could not open a call');
      await tap('Continue without this call');
      await captureState('skip-call', 'Continue without this call?');
      await tap('Continue');
      await captureState('home', 'Unreadable call');
      await tap(/^Unreadable call/);
      await captureState('unreadable-call', 'Could not open this call');
      await relaunchWithScript(page, failReads, 'config');
      await captureState('config-read-failure', 'Could not open your setup');
      await page.evaluate(() => window.localStorage.setItem('metadata', '{"schemaVersion":999}'));
      await page.reload();
      await captureState('newer-data', 'Update Callstamp');
      await relaunchWithScript(page, failReads, 'metadata');
      await captureState('read-failure', 'Could not open your data');
      await relaunchWithScript(page, suspendReads);
      await captureState('loading', 'Opening Callstamp');
    },
  },
  {
    name: 'wear-recovery',
    dataset: 'traumaCall',
    device: 'watch',
    async run({ captureState, page, tap }) {
      await tap('CPR');
      await page.evaluate(failWrites);
      await tap('Shock');
      await captureState('save-failure', 'Could not save');
      await relaunchWithScript(page, failReads, 'watchState');
      await captureState('read-failure', 'Could not load');
    },
  },
  {
    name: 'wear-first-run',
    dataset: 'freshInstall',
    device: 'watch',
    async run({ captureState, page }) {
      // A phone app that cannot launch sends the watch no configuration.
      await page.addInitScript(() => window.sessionStorage.clear());
      await relaunchWithScript(page, failReads, 'metadata');
      await captureState('setup', 'Open Callstamp on your phone');
    },
  },
];
