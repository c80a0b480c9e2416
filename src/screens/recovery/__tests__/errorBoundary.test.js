import { screen } from '@testing-library/react-native';

import { getButton, pressControl } from '../../../../dev/testing/controls';
import { advanceTime, renderActiveCall, renderApp } from '../../../../dev/testing/renderApp';
import { seedCpr } from '../../../../dev/testing/seeds';

jest.mock('../../eventEntry/EventSheet', () => () => {
  throw new Error('Simulated rendering error in EventSheet');
});
jest.mock('../../history/HistoryScreen', () => () => {
  throw new Error('Simulated rendering error in HistoryScreen');
});

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

describe('a sheet that fails to render during a call', () => {
  async function renderCrashedCall() {
    const app = await renderActiveCall({ arrange: seedCpr('start') });
    await pressControl(/^Shock/);
    await advanceTime(0);
    app.services.storage.writtenKeys.length = 0;
    await pressControl(/^Free text/);
    return app;
  }

  test('reports that the call is still running', async () => {
    await renderCrashedCall();

    expect(screen.getByText(/^Your call is still running/)).toBeOnTheScreen();
  });

  test('writes nothing', async () => {
    const { services } = await renderCrashedCall();

    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('returns to the call with its events', async () => {
    await renderCrashedCall();

    await pressControl('Return to call');

    expect(screen.getByLabelText('Shocks 1')).toBeOnTheScreen();
  });

  test('does not stop the CPR cues', async () => {
    const { services } = await renderCrashedCall();

    await advanceTime(121_000);

    expect(services.audio.cues).toHaveLength(2);
  });

  test('lets the user end the call', async () => {
    await renderCrashedCall();

    await pressControl('End call');
    await pressControl('End call');

    expect(getButton(/^Call 14:02.*2 events/)).toBeOnTheScreen();
  });
});

test('a screen that fails to render outside a call returns to Home', async () => {
  await renderApp();
  await pressControl('History');

  await pressControl('Return to Home');

  expect(getButton(/^Start call/)).toBeOnTheScreen();
});
