import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../dev/testing/controls';
import { advanceTime, renderActiveCall, TEST_START_TIME } from '../../../../dev/testing/renderApp';

const ERROR_TITLE = 'Could not save event — retry';

async function renderFailingStorage() {
  const app = await renderActiveCall({ buttons: ['Intubation'] });
  app.services.storage.setWritesFailing(true);

  async function retryWithWorkingStorage() {
    app.services.storage.setWritesFailing(false);
    await pressControl('Retry');
    await advanceTime(0);
  }
  return { ...app, retryWithWorkingStorage };
}

describe('a tap that cannot be saved', () => {
  async function renderFailedTap() {
    const app = await renderFailingStorage();
    await pressControl(/^Intubation/);
    await advanceTime(0);
    return app;
  }

  test('shows the error', async () => {
    await renderFailedTap();

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  });

  test('leaves Retry as the only control', async () => {
    await renderFailedTap();

    expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
  });

  test('reports that a retry failed too', async () => {
    await renderFailedTap();

    await pressControl('Retry');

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
    await pressControl(/^CPR/, 'tab');
    await pressControl(/^Start CPR/);
    await advanceTime(0);
    await advanceTime(130_000);
    return app;
  }

  test('shows its countdown in the error', async () => {
    await renderUnsavedCpr();

    expect(screen.getByText('CPR 1:50')).toBeOnTheScreen();
  });

  test('is stored with its cycle end by a retry', async () => {
    const { retryWithWorkingStorage, readStoredEvents } = await renderUnsavedCpr();

    await retryWithWorkingStorage();

    expect(await readStoredEvents()).toMatchObject([{ action: 'start' }, { action: 'cycleEnd' }]);
  });
});
