import { screen } from '@testing-library/react-native';

import { renderActiveCall } from '../../../../dev/testing/renderApp';
import { CONFIG_KEY, isCallKey, METADATA_KEY } from '../../../storage/keys';

const getButton = (name) => screen.getByRole('button', { name });

/** Logs "Intubation" in a running call, applies `injectFault(storage)`, and restarts the app. */
async function restartWithFault(injectFault) {
  const app = await renderActiveCall({ buttons: ['Intubation'] });
  const { storage } = app.services;
  await app.user.press(getButton(/^Intubation/));
  injectFault(storage);
  storage.writtenKeys.length = 0;
  await app.restartApp();
  return { ...app, storage };
}

test('a slow read shows the loading screen', async () => {
  await restartWithFault((storage) => {
    storage.readValue = () => new Promise(() => {});
  });

  expect(screen.getByRole('progressbar', { name: 'Opening Callstamp' })).toBeOnTheScreen();
});

describe('a read failure', () => {
  const failReads = (storage) => storage.setReadsFailing(true);

  test('is explained, and writes nothing', async () => {
    const { storage } = await restartWithFault(failReads);

    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('says that a retry failed too', async () => {
    const { user } = await restartWithFault(failReads);

    await user.press(getButton('Retry'));

    expect(await screen.findByText('Tried 2 times without success.')).toBeOnTheScreen();
  });

  test('returns to the running call when a retry succeeds', async () => {
    const { user, storage } = await restartWithFault(failReads);
    storage.setReadsFailing(false);

    await user.press(getButton('Retry'));

    expect(await screen.findByHintText(/^Logged 1 time/)).toBeOnTheScreen();
  });
});

test('the user can continue without an active call that cannot be read', async () => {
  const { user } = await restartWithFault(({ values, unreadableKeys }) =>
    unreadableKeys.add([...values.keys()].find(isCallKey)),
  );

  await user.press(getButton('Continue without this call'));
  await user.press(getButton('Continue'));

  expect(await screen.findByRole('button', { name: /^Unreadable call/ })).toBeOnTheScreen();
});

describe('a damaged setup', () => {
  const damageConfig = ({ values }) => values.set(CONFIG_KEY, '{');

  test('is not replaced when the user cancels', async () => {
    const { user, storage } = await restartWithFault(damageConfig);

    await user.press(getButton('Start with a blank setup'));
    await user.press(getButton('Cancel'));

    expect(screen.getByText('Could not open your setup')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('can be replaced without losing the running call', async () => {
    const { user } = await restartWithFault(damageConfig);

    await user.press(getButton('Start with a blank setup'));
    await user.press(getButton('Replace'));
    await user.press(await screen.findByRole('button', { name: 'I understand' }));

    expect(screen.getByText('Add your first button in Layouts.')).toBeOnTheScreen();
    expect(screen.getByText(/Intubation/)).toBeOnTheScreen();
  });
});

test('newer data asks for an update, and writes nothing', async () => {
  const { storage } = await restartWithFault(({ values }) =>
    values.set(METADATA_KEY, '{"schemaVersion":99,"indexPageCount":"another format"}'),
  );

  expect(screen.getByText('Update Callstamp')).toBeOnTheScreen();
  expect(storage.writtenKeys).toEqual([]);
});
