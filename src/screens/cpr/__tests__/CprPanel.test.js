import { screen } from '@testing-library/react-native';

import { getButton, pressControl } from '../../../../dev/testing/controls';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { getTimer, renderCprPanel, renderRunningCpr } from './renderCpr';

describe('acceptance check 7: Pulse check then ROSC', () => {
  async function renderAfterRosc() {
    const panel = await renderRunningCpr();
    await panel.advanceToSecond(50);
    await pressControl('Pulse check');
    await panel.advanceToSecond(58);
    await pressControl('ROSC');
    await panel.advanceToSecond(301);
    return panel;
  }

  test('stops the timer', async () => {
    await renderAfterRosc();

    expect(getTimer('Total CPR time 00:50')).toBeOnTheScreen();
  });

  test('stores the state rosc', async () => {
    const { readStoredRecords } = await renderAfterRosc();

    expect(await readStoredRecords()).toMatchObject([{ cprSession: { state: 'rosc' } }]);
  });

  test('shows the time since ROSC', async () => {
    await renderAfterRosc();

    expect(getTimer('Time since ROSC 04:02')).toBeOnTheScreen();
  });

  test('lists both events in the timeline', async () => {
    await renderAfterRosc();

    await pressControl('Timeline');

    expect(getButton(/^Edit Pulse check/)).toBeOnTheScreen();
    expect(getButton(/^Edit ROSC/)).toBeOnTheScreen();
  });
});

describe('tap budget', () => {
  test('Home to running CPR is 1 tap', async () => {
    await renderApp();

    await pressControl(/^Cardiac arrest/);

    await advanceTime(5000);
    expect(getTimer('Cycle time left 1:55')).toBeOnTheScreen();
  });

  test('a shock is 1 tap', async () => {
    const { readStoredEvents } = await renderRunningCpr();

    await pressControl('Shock');

    expect((await readStoredEvents())[1]).toMatchObject({ action: 'shock', joules: null });
  });

  test('a shock with joules is 2 taps', async () => {
    const { readStoredEvents } = await renderRunningCpr();

    await pressControl('Shock');
    await pressControl('200 J', 'radio');

    expect((await readStoredEvents()).slice(1)).toMatchObject([{ action: 'shock', joules: 200 }]);
  });

  test('pulse check, rhythm, shock with joules and resume are 5 taps', async () => {
    const { readStoredEvents } = await renderRunningCpr();

    await pressControl('Pulse check');
    await pressControl('VF');
    await pressControl('Shock');
    await pressControl('360 J', 'radio');
    await pressControl('Resume CPR');

    expect((await readStoredEvents()).slice(1)).toMatchObject([
      { action: 'pulseCheck' },
      { action: 'rhythm', rhythm: 'VF' },
      { action: 'shock', joules: 360 },
      { action: 'resume' },
    ]);
  });
});

test('the idle panel shows the cycle length', async () => {
  await renderCprPanel({ settings: { cycleSeconds: 90 } });

  expect(getTimer('Cycle time left 1:30')).toBeOnTheScreen();
});

test('the idle panel disables Stop CPR', async () => {
  await renderCprPanel({ settings: { cycleSeconds: 90 } });

  expect(getButton('Stop CPR')).toBeDisabled();
});

test('a double tap on Start does not pause', async () => {
  const { readStoredActions } = await renderCprPanel();

  await pressControl('Start CPR');
  await pressControl('Pause CPR');

  expect(await readStoredActions()).toEqual(['start']);
});

test('a pause counts upward', async () => {
  await renderRunningCpr();

  await pressControl('Pause CPR');
  await advanceTime(12_000);

  expect(getTimer('Time paused +0:12')).toBeOnTheScreen();
});

test('undoing a pause restores the uninterrupted countdown', async () => {
  const { advanceToSecond } = await renderRunningCpr();
  await pressControl('Pause CPR');
  await advanceToSecond(4);

  await pressControl('Undo');

  expect(getTimer('Cycle time left 1:56')).toBeOnTheScreen();
});

test('Stop CPR is logged at the tap that opened its confirmation', async () => {
  const { advanceToSecond } = await renderRunningCpr();
  await advanceToSecond(117);
  await pressControl('Stop CPR');
  await advanceToSecond(123);

  await pressControl('Stop CPR');

  expect(screen.getByText('Stopped')).toBeOnTheScreen();
  expect(getTimer('Total CPR time 01:57')).toBeOnTheScreen();
});

test('canceling Stop CPR logs nothing', async () => {
  const { readStoredActions } = await renderRunningCpr();
  await pressControl('Stop CPR');

  await pressControl('Cancel');

  expect(await readStoredActions()).toEqual(['start']);
});

test('the rhythm picker logs at the tap that opened it', async () => {
  const { advanceToSecond, readStoredEvents, startMs } = await renderRunningCpr();
  await pressControl('Rhythm');
  await advanceToSecond(8);

  await pressControl('Asystole');

  const occurredAt = new Date(startMs + 1000).toISOString();
  expect((await readStoredEvents())[1]).toMatchObject({ rhythm: 'asystole', occurredAt });
});

test('the strip on the Events tab shows the countdown and opens the panel', async () => {
  const { advanceToSecond } = await renderRunningCpr();
  await pressControl('Events', 'tab');
  await advanceToSecond(36);

  await pressControl('CPR · Cycle 1, Cycle time left 1:24');

  expect(getButton('Pause CPR')).toBeOnTheScreen();
});

test.each(['Back', 'Timeline'])('the countdown stays visible after %s', async (controlName) => {
  const { advanceToSecond } = await renderRunningCpr();

  await pressControl(controlName);
  await advanceToSecond(36);

  expect(screen.getByText('CPR 1:24')).toBeOnTheScreen();
});
