import { screen } from '@testing-library/react-native';

import { getButton, pressControl } from '../../../../dev/testing/controls';
import { renderActiveCall } from '../../../../dev/testing/renderApp';
import { createCprDraft } from '../../../domain/cpr/drafts';
import { createMedicationDraft } from '../../../domain/medications/drafts';
import { HOUR_MS } from '../../../domain/time';

const getCallTimer = () => screen.getByRole('timer', { name: /^Call time/ });

async function renderEndedCall() {
  const app = await renderActiveCall();
  await pressControl('End call');
  await pressControl('End call');
  return app;
}

test.each([
  { downtimeMs: 59 * 60000 + 59000, expected: '59:59' },
  { downtimeMs: 60 * 60000, expected: '1:00:00' },
])('a restart returns to the running call at $expected', async ({ downtimeMs, expected }) => {
  const { restartApp } = await renderActiveCall();

  await restartApp({ downtimeMs });

  expect(getCallTimer()).toHaveTextContent(expected);
});

test('the call timer advances each second', async () => {
  const { advanceTime } = await renderActiveCall();

  await advanceTime(2100);

  expect(getCallTimer()).toHaveTextContent('00:02');
});

test('a call shows the identifying-data reminder', async () => {
  await renderActiveCall();

  expect(screen.getByText('Do not enter patient-identifiable information.')).toBeOnTheScreen();
});

test('Back leaves the call running', async () => {
  const { readStoredRecords } = await renderActiveCall();

  await pressControl('Back');

  expect(await readStoredRecords()).toMatchObject([{ call: { status: 'active' } }]);
});

test('the banner on another screen returns to the call', async () => {
  await renderActiveCall();
  await pressControl('Back');
  await pressControl('Settings');

  await pressControl(/^Call in progress/);

  expect(getButton('End call')).toBeOnTheScreen();
});

test('canceling End call leaves the call running', async () => {
  const { readStoredRecords } = await renderActiveCall();
  await pressControl('End call');

  await pressControl('Cancel');

  expect(await readStoredRecords()).toMatchObject([{ call: { status: 'active' } }]);
});

test('the End call confirmation names CPR and each running infusion', async () => {
  await renderActiveCall({
    arrange({ calls }) {
      const drug = { id: 'propofol', name: 'Propofol' };
      const start = { kind: 'infusionStart', rate: 20, rateUnit: 'mcg/kg/min' };
      calls.getState().logEvent(createMedicationDraft(drug, start), Date.now());
      calls.getState().logEvent(createCprDraft('start', { cycleSeconds: 120 }), Date.now());
    },
  });

  await pressControl('End call');

  expect(screen.getByText(/^CPR and Propofol will be listed as running/)).toBeOnTheScreen();
});

test('End call opens Call Review', async () => {
  await renderEndedCall();

  expect(screen.getByRole('tab', { name: 'Summary' })).toBeOnTheScreen();
});

test('Back from Call Review after End call goes to Home', async () => {
  await renderEndedCall();

  await pressControl('Back');

  expect(getButton(/^Start call/)).toBeOnTheScreen();
});

test('the screen is kept awake during a call', async () => {
  const { services } = await renderActiveCall();

  expect(services.keepAwake.isActivated).toBe(true);
});

test('keep-awake is deactivated after the call', async () => {
  const { services } = await renderEndedCall();

  expect(services.keepAwake.isActivated).toBe(false);
});

describe('a call that was left running', () => {
  async function renderInactiveCall() {
    const app = await renderActiveCall({ buttons: ['Intubation'] });
    await app.restartApp({ downtimeMs: 8 * HOUR_MS });
    return app;
  }

  test('offers a new call for the next patient', async () => {
    const { readStoredRecords } = await renderInactiveCall();

    await pressControl('No entry for 8 h. New patient?');
    await pressControl('End and start');

    expect((await readStoredRecords()).map(({ call }) => call.status)).toEqual(['ended', 'active']);
  });

  test('stops offering a new call after an entry', async () => {
    await renderInactiveCall();

    await pressControl('Intubation');

    expect(screen.queryByText(/New patient/)).not.toBeOnTheScreen();
  });
});
