import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../dev/testing/controls';
import { renderActiveCall } from '../../../../dev/testing/renderApp';
import { CONFIG_KEY, isCallKey, METADATA_KEY } from '../../../storage/keys';

/** Logs "Intubation" in a running call, applies `injectFault(storage)`, and restarts the app. */
async function restartWithFault(injectFault) {
  const app = await renderActiveCall({ buttons: ['Intubation'] });
  const { storage } = app.services;
  await pressControl(/^Intubation/);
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

  test('is reported', async () => {
    await restartWithFault(failReads);

    expect(screen.getByText('Could not open your data')).toBeOnTheScreen();
  });

  test('writes nothing', async () => {
    const { storage } = await restartWithFault(failReads);

    expect(storage.writtenKeys).toEqual([]);
  });

  test('reports that a retry failed too', async () => {
    await restartWithFault(failReads);

    await pressControl('Retry');

    expect(await screen.findByText('Tried 2 times without success.')).toBeOnTheScreen();
  });

  test('returns to the running call when a retry succeeds', async () => {
    const { storage } = await restartWithFault(failReads);
    storage.setReadsFailing(false);

    await pressControl('Retry');

    expect(await screen.findByHintText(/^Logged 1 time/)).toBeOnTheScreen();
  });
});

test('the user can continue without an active call that cannot be read', async () => {
  await restartWithFault(({ values, unreadableKeys }) =>
    unreadableKeys.add([...values.keys()].find(isCallKey)),
  );

  await pressControl('Continue without this call');
  await pressControl('Continue');

  expect(await screen.findByRole('button', { name: /^Unreadable call/ })).toBeOnTheScreen();
});

describe('a corrupt config', () => {
  const corruptConfig = ({ values }) => values.set(CONFIG_KEY, '{');

  test('is not replaced when the user cancels', async () => {
    const { storage } = await restartWithFault(corruptConfig);

    await pressControl('Start with a blank setup');
    await pressControl('Cancel');

    expect(screen.getByText('Could not open your setup')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('can be replaced without losing the running call', async () => {
    const { user } = await restartWithFault(corruptConfig);

    await pressControl('Start with a blank setup');
    await pressControl('Replace');
    await user.press(await screen.findByRole('button', { name: 'I understand' }));

    expect(screen.getByText('Add your first button in Layouts.')).toBeOnTheScreen();
    expect(screen.getByText(/Intubation/)).toBeOnTheScreen();
  });
});

test('a newer schemaVersion prompts for an update', async () => {
  await restartWithFault(({ values }) =>
    values.set(METADATA_KEY, '{"schemaVersion":99,"indexPageCount":"another format"}'),
  );

  expect(screen.getByText('Update Callstamp')).toBeOnTheScreen();
});

test('a newer schemaVersion causes no write', async () => {
  const { storage } = await restartWithFault(({ values }) =>
    values.set(METADATA_KEY, '{"schemaVersion":99,"indexPageCount":"another format"}'),
  );

  expect(storage.writtenKeys).toEqual([]);
});
