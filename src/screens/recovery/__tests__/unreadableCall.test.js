import { screen } from '@testing-library/react-native';

import { getButton, pressControl } from '../../../../dev/testing/controls';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { isCallKey } from '../../../storage/keys';

const failReads = (storage, key) => storage.unreadableKeys.add(key);
const corruptValue = (storage, key) => storage.values.set(key, '{');

function logEndedCall({ calls }) {
  calls.getState().startCall();
  calls.getState().logEvent({ type: 'freeText', category: 'event', label: 'Liftoff' }, Date.now());
  calls.getState().endCall();
}

/** Applies `injectFault(storage, callKey)` to the only call, then opens it from Home. */
async function openFaultyCall(injectFault) {
  const app = await renderApp({ arrange: logEndedCall });
  const { storage } = app.services;
  injectFault(storage, [...storage.values.keys()].find(isCallKey));
  storage.writtenKeys.length = 0;
  await pressControl(/^Call 14:02/);
  await advanceTime(0);
  return { ...app, storage };
}

test('a corrupt call is reported', async () => {
  await openFaultyCall(corruptValue);

  expect(screen.getByText('Could not open this call')).toBeOnTheScreen();
});

test('opening a corrupt call writes nothing', async () => {
  const { storage } = await openFaultyCall(corruptValue);

  expect(storage.writtenKeys).toEqual([]);
});

test('a call whose read fails is not shown as a call with no events', async () => {
  await openFaultyCall(failReads);

  expect(screen.queryByText('No events in this call')).not.toBeOnTheScreen();
  expect(getButton('Retry')).toBeOnTheScreen();
});

test('Retry opens a call whose read failed once', async () => {
  const { storage } = await openFaultyCall(failReads);
  storage.unreadableKeys.clear();

  await pressControl('Retry');

  expect(await screen.findByText('Liftoff')).toBeOnTheScreen();
});

test('deleting a corrupt call removes it from storage', async () => {
  const { readStoredRecords } = await openFaultyCall(corruptValue);

  await pressControl('Delete call');
  await pressControl('Delete');

  expect(await readStoredRecords()).toEqual([]);
});

test('deleting a corrupt call returns to Home', async () => {
  await openFaultyCall(corruptValue);

  await pressControl('Delete call');
  await pressControl('Delete');

  expect(screen.getByText('No calls yet. Start a call to begin logging.')).toBeOnTheScreen();
});
