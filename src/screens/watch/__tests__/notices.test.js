import { screen } from '@testing-library/react-native';

import { getButton, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { renderAppWithWatch } from './renderAppWithWatch';

const END_CALL_BUTTONS = ['End call', 'End call', 'Back'];

/** Ends the phone's call while the link is unreachable, between the watch's taps. Resolves on Home, reconnected. */
async function renderEndedCall({ hasTapBeforeEnd = false, hasTapAfterEnd = false }) {
  const app = await renderAppWithWatch({ hasActiveCall: true });
  await app.setReachable(false);
  if (hasTapBeforeEnd) await app.tapWatchButton();
  await pressButtons(...END_CALL_BUTTONS);
  if (hasTapAfterEnd) await app.tapWatchButton();
  await app.setReachable(true);
  return app;
}

test('the notice of a late event opens the call that received it', async () => {
  await renderEndedCall({ hasTapBeforeEnd: true });
  await pressButtons('Settings', /^Watch,/);

  await pressControl(/^Call 14:02/);

  expect(await screen.findByRole('checkbox', { name: 'Documented: Intubation' })).not.toBeChecked();
});

test('a notice stays on Home across a restart', async () => {
  const { restartApp } = await renderEndedCall({ hasTapBeforeEnd: true });

  await restartApp();

  expect(screen.getByText('1 watch event arrived late')).toBeOnTheScreen();
});

test('a dismissed notice does not return', async () => {
  const { restartApp } = await renderEndedCall({ hasTapBeforeEnd: true });

  await pressButtons('Dismiss');
  await restartApp();

  expect(screen.queryByText('1 watch event arrived late')).not.toBeOnTheScreen();
});

test('Merge into moves recovered events to the chosen call', async () => {
  const { readStoredRecords } = await renderEndedCall({ hasTapAfterEnd: true });

  await pressButtons('Merge into…', /^Call 14:02/, 'Merge');

  expect(await readStoredRecords()).toMatchObject([
    { events: [{ label: 'Intubation' }] },
    { events: [] },
  ]);
  expect(screen.queryByText('Recovered from watch')).not.toBeOnTheScreen();
});

test('a canceled merge changes nothing', async () => {
  const { readStoredRecords } = await renderEndedCall({ hasTapAfterEnd: true });
  const records = await readStoredRecords();

  await pressButtons('Merge into…', /^Call 14:02/, 'Cancel');

  expect(await readStoredRecords()).toEqual(records);
});

test('a merge that cannot read its calls shows an error', async () => {
  const { services } = await renderEndedCall({ hasTapAfterEnd: true });
  services.storage.setReadsFailing(true);

  await pressButtons('Merge into…', /^Call 14:02/, 'Merge');

  expect(screen.getByText(/^Not merged/)).toBeOnTheScreen();
});

test('Keep separate removes the notice and keeps the recovered call', async () => {
  await renderEndedCall({ hasTapAfterEnd: true });

  await pressButtons('Keep separate');

  expect(screen.queryByText('1 watch event recovered')).not.toBeOnTheScreen();
  expect(getButton(/^Recovered from watch/)).toBeOnTheScreen();
});

test('a double tap dismisses one notice', async () => {
  await renderEndedCall({ hasTapBeforeEnd: true, hasTapAfterEnd: true });

  await pressControl('Keep separate');
  await pressControl('Dismiss');

  expect(screen.getByText('1 watch event arrived late')).toBeOnTheScreen();
});

test('an unreadable entry is reported on Active Call', async () => {
  const { tapWatchButton } = await renderAppWithWatch({ hasActiveCall: true });

  await tapWatchButton({ title: 'Intubation', category: 'unknown' });

  expect(getButton('1 watch entry could not be read')).toBeOnTheScreen();
});

test('merging the active call into an ended one returns to Home', async () => {
  const { setReachable, startWatchCall } = await renderAppWithWatch();
  await setReachable(false);
  await startWatchCall();
  await pressButtons(/^Start call/, ...END_CALL_BUTTONS);
  await setReachable(true);
  await pressButtons(/^Call in progress/, 'The watch logged a separate call');

  await pressButtons('Merge into…', /^Call 14:02/, 'Merge');

  expect(getButton(/^Cardiac arrest/)).toBeOnTheScreen();
});
