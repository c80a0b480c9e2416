import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { isCallKey } from '../../../storage/keys';

const getButton = (name) => screen.getByRole('button', { name });
const damageValue = (storage, key) => storage.values.set(key, '{');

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
  await app.user.press(getButton(/^Call 14:02/));
  await advanceTime(0);
  return { ...app, storage };
}

test('a damaged call is explained, and nothing is written', async () => {
  const { storage } = await openFaultyCall(damageValue);

  expect(screen.getByText('Could not open this call')).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([]);
});

test('Retry opens a call whose read failed once', async () => {
  const { user, storage } = await openFaultyCall(({ unreadableKeys }, key) =>
    unreadableKeys.add(key),
  );
  storage.unreadableKeys.clear();

  await user.press(getButton('Retry'));

  expect(await screen.findByText('Liftoff')).toBeOnTheScreen();
});

test('deleting a damaged call removes it and returns to Home', async () => {
  const { user, readStoredRecords } = await openFaultyCall(damageValue);

  await user.press(getButton('Delete call'));
  await user.press(getButton('Delete'));

  expect(await readStoredRecords()).toEqual([]);
  expect(screen.getByText('No calls yet. Start a call to begin logging.')).toBeOnTheScreen();
});
