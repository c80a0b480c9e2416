import { screen } from '@testing-library/react-native';

import { advanceTime, renderActiveCall, TEST_START_TIME } from '../../../../dev/testing/renderApp';

const ERROR_TITLE = 'Could not save event — retry';
const getButton = (name) => screen.getByRole('button', { name });

async function renderFailingStorage() {
  const app = await renderActiveCall({ buttons: ['Intubation'] });
  app.services.storage.setWritesFailing(true);

  async function retryWithWorkingStorage() {
    app.services.storage.setWritesFailing(false);
    await app.user.press(getButton('Retry'));
    await advanceTime(0);
  }
  return { ...app, retryWithWorkingStorage };
}

describe('a tap that cannot be saved', () => {
  async function renderFailedTap() {
    const app = await renderFailingStorage();
    await app.user.press(getButton(/^Intubation/));
    await advanceTime(0);
    return app;
  }

  test('shows the error, with Retry as the only control', async () => {
    await renderFailedTap();

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
  });

  test('says that a retry failed too', async () => {
    const { user } = await renderFailedTap();

    await user.press(getButton('Retry'));

    expect(await screen.findByText('Tried 2 times without success.')).toBeOnTheScreen();
  });

  test('unblocks the app when a retry succeeds', async () => {
    const { retryWithWorkingStorage } = await renderFailedTap();

    await retryWithWorkingStorage();

    expect(screen.queryByText(ERROR_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByHintText(/^Logged 1 time/)).toBeOnTheScreen();
  });

  test('is stored once, at its original time, by a later retry', async () => {
    const { retryWithWorkingStorage, readStoredEvents } = await renderFailedTap();
    await advanceTime(20_000);

    await retryWithWorkingStorage();

    expect(await readStoredEvents()).toMatchObject([
      { label: 'Intubation', occurredAt: TEST_START_TIME },
    ]);
  });
});

describe('130 s of CPR behind the error', () => {
  async function renderUnsavedCpr() {
    const app = await renderFailingStorage();
    await app.user.press(screen.getByRole('tab', { name: /^CPR/ }));
    await app.user.press(getButton(/^Start CPR/));
    await advanceTime(0);
    await advanceTime(130_000);
    return app;
  }

  test('shows its countdown in the error', async () => {
    await renderUnsavedCpr();

    expect(screen.getByText('CPR 1:50')).toBeOnTheScreen();
  });

  test('plays both cues', async () => {
    const { services } = await renderUnsavedCpr();

    expect(services.audio.cues).toHaveLength(2);
  });

  test('is stored with its cycle end by a retry', async () => {
    const { retryWithWorkingStorage, readStoredEvents } = await renderUnsavedCpr();

    await retryWithWorkingStorage();

    expect(await readStoredEvents()).toMatchObject([{ action: 'start' }, { action: 'cycleEnd' }]);
  });
});
