import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import { renderActiveCall } from '../../../../dev/testing/renderApp';
import { createCprDraft } from '../../../domain/cpr/drafts';
import { MINUTE_MS } from '../../../domain/time';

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
    await renderActiveCall({ arrange: logShockDuringCpr });

    await pressControl(/^Last: Shock 200 J/);

    expect(screen.getByDisplayValue('200')).toBeOnTheScreen();
  });

  test('names the joules when the shock is to be deleted', async () => {
    await renderActiveCall({ arrange: logShockDuringCpr });
    await pressControl(/^Last: Shock/);

    await pressControl('Delete event');

    expect(screen.getByText(/^Shock 200 J at 14:02:00 will be removed/)).toBeOnTheScreen();
  });
});
