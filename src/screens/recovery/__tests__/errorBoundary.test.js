import { screen } from '@testing-library/react-native';

import { advanceTime, renderActiveCall, renderApp } from '../../../../dev/testing/renderApp';
import { createCprDraft } from '../../../domain/cpr/drafts';

jest.mock('../../eventEntry/EventSheet', () => () => {
  throw new Error('Simulated rendering error in EventSheet');
});
jest.mock('../../history/HistoryScreen', () => () => {
  throw new Error('Simulated rendering error in HistoryScreen');
});

const getButton = (name) => screen.getByRole('button', { name });

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

function startCpr({ calls }) {
  calls.getState().logEvent(createCprDraft('start', { cycleSeconds: 120 }), Date.now());
}

describe('a sheet that fails to render during a call', () => {
  async function renderCrashedCall() {
    const app = await renderActiveCall({ arrange: startCpr });
    await app.user.press(getButton(/^Shock/));
    await advanceTime(0);
    app.services.storage.writtenKeys.length = 0;
    await app.user.press(getButton(/^Free text/));
    return app;
  }

  test('says that the call is still running, and writes nothing', async () => {
    const { services } = await renderCrashedCall();

    expect(screen.getByText(/^Your call is still running/)).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('returns to the call with its events', async () => {
    const { user } = await renderCrashedCall();

    await user.press(getButton('Return to call'));

    expect(screen.getByLabelText('Shocks 1')).toBeOnTheScreen();
  });

  test('does not stop the CPR cues', async () => {
    const { services } = await renderCrashedCall();

    await advanceTime(121_000);

    expect(services.audio.cues).toHaveLength(2);
  });

  test('lets the user end the call', async () => {
    const { user } = await renderCrashedCall();

    await user.press(getButton('End call'));
    await user.press(getButton('End call'));

    expect(getButton(/^Call 14:02.*2 events/)).toBeOnTheScreen();
  });
});

test('a screen that fails to render outside a call returns to Home', async () => {
  const { user } = await renderApp();
  await user.press(getButton('History'));

  await user.press(getButton('Return to Home'));

  expect(getButton(/^Start call/)).toBeOnTheScreen();
});
