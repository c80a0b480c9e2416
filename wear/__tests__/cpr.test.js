import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime } from '../../dev/testing/renderApp';
import { renderWatchApp } from '../../dev/testing/renderWatchApp';

async function renderCprScreen(options) {
  const app = await renderWatchApp({
    hasActiveCall: true,
    settings: { cycleSeconds: 30 },
    ...options,
  });
  await app.pressWatchButton('CPR');
  return app;
}

async function renderRunningCpr(options) {
  const app = await renderCprScreen(options);
  await app.pressWatchButton('Start CPR');
  return app;
}

describe('controls', () => {
  test.each([
    ['Pause CPR', { action: 'pause' }],
    ['Pulse check', { action: 'pulseCheck' }],
    ['Shock', { action: 'shock' }],
    ['ROSC', { action: 'rosc' }],
    ['VF', { action: 'rhythm', rhythm: 'VF' }],
    ['pVT', { action: 'rhythm', rhythm: 'pVT' }],
    ['PEA', { action: 'rhythm', rhythm: 'PEA' }],
    ['Asystole', { action: 'rhythm', rhythm: 'asystole' }],
    ['Organized', { action: 'rhythm', rhythm: 'organized' }],
  ])('%s logs %j on the phone', async (name, expectedFields) => {
    const { pressWatchButton, readStoredEvents } = await renderRunningCpr();

    const occurredAt = await pressWatchButton(name);

    expect(await readStoredEvents()).toMatchObject([
      { action: 'start' },
      { ...expectedFields, occurredAt },
    ]);
  });

  test('a double tap on Start does not pause', async () => {
    const { user, watch, readStoredEvents } = await renderRunningCpr();

    await user.press(watch.getByRole('button', { name: 'Pause CPR' }));

    expect(await readStoredEvents()).toMatchObject([{ action: 'start' }]);
  });

  test('ROSC is disabled after ROSC', async () => {
    const { watch, pressWatchButton } = await renderRunningCpr();

    await pressWatchButton('ROSC');

    expect(watch.getByRole('button', { name: 'ROSC', disabled: true })).toBeVisible();
  });

  test('Undo of a pulse check restores the running timer', async () => {
    const { watch, pressWatchButton } = await renderRunningCpr();
    await pressWatchButton('Pulse check');

    await pressWatchButton('Undo Pulse check');

    expect(watch.getByRole('button', { name: 'Pause CPR' })).toBeVisible();
  });

  test('lists only the medications that have a dose preset', async () => {
    const dosePreset = { amount: 1, unit: 'mg', route: 'IO' };
    const { watch } = await renderCprScreen({
      drugs: [{ name: 'Epinephrine' }, { name: 'Ketamine' }],
      buttons: [
        { label: 'Epinephrine', drugName: 'Epinephrine', dosePreset },
        { label: 'Ketamine', drugName: 'Ketamine' },
      ],
    });

    expect(watch.getByRole('button', { name: 'Epinephrine 1 mg IO' })).toBeVisible();
    expect(watch.queryByRole('button', { name: /Ketamine/ })).toBeNull();
  });
});

describe('timer', () => {
  test('counts down while the phone is unreachable', async () => {
    const { watch, pressWatchButton, setReachable } = await renderCprScreen();
    await setReachable(false);
    await pressWatchButton('Start CPR');

    await advanceTime(6000);

    expect(watch.getByRole('timer', { name: 'Cycle time left 0:24' })).toBeVisible();
  });

  test('stays visible beside Undo', async () => {
    const { watch } = await renderRunningCpr();

    expect(watch.getByRole('button', { name: 'Undo CPR started' })).toHaveTextContent(/0:30/);
  });

  test('starts the next cycle at 0', async () => {
    const { watch } = await renderRunningCpr();

    await advanceTime(30_000);

    expect(watch.getByText('Cycle 2')).toBeVisible();
  });

  test.each(['Time paused +0:07', 'Total CPR time 00:04'])(
    'shows "%s" after 4 s of CPR and a pause of 7 s',
    async (name) => {
      const { watch, pressWatchButton } = await renderRunningCpr();
      await advanceTime(4000);

      await pressWatchButton('Pulse check');
      await advanceTime(7000);

      expect(watch.getByRole('timer', { name })).toBeVisible();
    },
  );

  test('appears in the CPR button of the call screen', async () => {
    const { watch, pressWatchButton } = await renderRunningCpr();
    await advanceTime(3000);

    await pressWatchButton('Back');

    expect(watch.getByRole('button', { name: 'CPR' })).toHaveTextContent(/0:27/);
  });

  test('is on screen after a restart during CPR', async () => {
    const { watch, restartWatch } = await renderRunningCpr();
    await advanceTime(8000);

    await restartWatch();

    expect(watch.getByRole('timer', { name: 'Cycle time left 0:22' })).toBeVisible();
  });
});

describe('cues', () => {
  test('vibrates once at 10 s left and once at 0', async () => {
    const { watchServices } = await renderRunningCpr();

    await advanceTime(35_000);

    expect(watchServices.haptics.cues).toEqual(['warning', 'cycleEnd']);
  });

  test.each([
    [20_000, '10 s left in cycle 1'],
    [30_000, 'Cycle 1 ended'],
  ])('after %i ms the call screen shows the ring "%s"', async (elapsedMs, expectedLabel) => {
    const { watch, pressWatchButton } = await renderRunningCpr();
    await pressWatchButton('Back');

    await advanceTime(elapsedMs);

    expect(watch.getByLabelText(expectedLabel)).toBeVisible();
  });

  test('a notification marks the cycle end in the background', async () => {
    const { watchServices, setWatchActive } = await renderRunningCpr();
    await setWatchActive(false);

    await advanceTime(31_000);

    expect(watchServices.notifications.getDelivered()).toMatchObject([
      { title: 'CPR cycle 1 ended' },
    ]);
  });

  test('a return to the foreground cancels the notifications', async () => {
    const { watchServices, setWatchActive } = await renderRunningCpr();
    await setWatchActive(false);

    await setWatchActive(true);

    expect(watchServices.notifications.getScheduled()).toEqual([]);
  });

  test.each([
    ['Shock', true],
    ['Pause CPR', true],
    ['ROSC', false],
  ])('after %s keep-awake is %s', async (name, isExpectedActivated) => {
    const { watchServices, pressWatchButton } = await renderRunningCpr();

    await pressWatchButton(name);

    expect(watchServices.keepAwake.isActivated).toBe(isExpectedActivated);
  });
});

test("Android's back action closes the CPR screen", async () => {
  const { watch } = await renderCprScreen();

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(watch.getByRole('timer', { name: /^Call time/ })).toBeVisible();
});
