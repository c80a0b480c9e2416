import { screen } from '@testing-library/react-native';

import { renderActiveCall } from '../../../../dev/testing/renderApp';
import { createCprDraft } from '../../../domain/cpr/drafts';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';

const getButton = (name) => screen.getByRole('button', { name });

describe('a double tap', () => {
  async function renderDoubleTap() {
    const app = await renderActiveCall({ buttons: ['Intubation'] });
    const button = getButton('Intubation');
    await app.user.press(button);
    await app.user.press(button);
    return app;
  }

  test('is named by the toast', async () => {
    await renderDoubleTap();

    expect(screen.getByRole('status')).toHaveTextContent(/Possible duplicate/);
  });

  test('after Undo is reported as the removal of the duplicate only', async () => {
    const { user } = await renderDoubleTap();

    await user.press(getButton('Undo'));

    expect(screen.getByRole('status')).toHaveTextContent(/Duplicate removed/);
  });
});

describe('a call that was left running', () => {
  async function renderInactiveCall() {
    const app = await renderActiveCall({ buttons: ['Intubation'] });
    await app.restartApp({ downtimeMs: 8 * HOUR_MS });
    return app;
  }

  test('offers a new call for the next patient', async () => {
    const { user, readStoredRecords } = await renderInactiveCall();

    await user.press(getButton('No entry for 8 h. New patient?'));
    await user.press(getButton('End and start'));

    expect((await readStoredRecords()).map(({ call }) => call.status)).toEqual(['ended', 'active']);
  });

  test('stops offering a new call after an entry', async () => {
    const { user } = await renderInactiveCall();

    await user.press(getButton('Intubation'));

    expect(screen.queryByText(/New patient/)).not.toBeOnTheScreen();
  });
});

describe('a restart 3 min after a shock', () => {
  function logShockDuringCpr({ calls }) {
    calls.getState().logEvent(createCprDraft('start', { cycleSeconds: 120 }), Date.now());
    calls.getState().logEvent(createCprDraft('shock', { joules: 200 }), Date.now());
    jest.advanceTimersByTime(3 * MINUTE_MS);
  }

  test('opens the CPR tab', async () => {
    await renderActiveCall({ arrange: logShockDuringCpr });

    expect(screen.getByRole('tab', { name: 'CPR' })).toBeSelected();
  });

  test('lets the user correct the shock from the footer', async () => {
    const { user } = await renderActiveCall({ arrange: logShockDuringCpr });

    await user.press(getButton(/^Last: Shock 200 J/));

    expect(screen.getByDisplayValue('200')).toBeOnTheScreen();
  });

  test('names the joules when the shock is to be deleted', async () => {
    const { user } = await renderActiveCall({ arrange: logShockDuringCpr });
    await user.press(getButton(/^Last: Shock/));

    await user.press(getButton('Delete event'));

    expect(screen.getByText(/^Shock 200 J at 14:02:00 will be removed/)).toBeOnTheScreen();
  });
});
