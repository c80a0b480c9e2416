import { screen } from '@testing-library/react-native';

import { pressButtons, pressControl } from '../../../../dev/testing/controls';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { getTimer, renderRunningCpr, skipTime } from './renderCpr';

describe('acceptance check 6: after 3 min in the background', () => {
  async function renderAfterBackground() {
    const panel = await renderRunningCpr();
    await panel.setAppActive(false);
    skipTime(3 * MINUTE_MS);
    await panel.setAppActive(true);
    return panel;
  }

  test('the total CPR time is 3 min more', async () => {
    await renderAfterBackground();

    expect(getTimer('Total CPR time 03:01')).toBeOnTheScreen();
  });

  test('a cycle-end notification was delivered', async () => {
    const { services } = await renderAfterBackground();

    expect(services.notifications.getDelivered()).toMatchObject([{ title: 'CPR cycle 1 ended' }]);
  });

  test('the missed cycleEnd is stored at its true time', async () => {
    const { readStoredEvents, startMs } = await renderAfterBackground();

    const occurredAt = new Date(startMs + 120_000).toISOString();
    expect((await readStoredEvents()).slice(1)).toMatchObject([{ action: 'cycleEnd', occurredAt }]);
  });

  test('no late cue plays', async () => {
    const { services } = await renderAfterBackground();

    expect(services.audio.cues).toEqual([]);
  });

  test('no notification stays scheduled or presented', async () => {
    const { notifications } = (await renderAfterBackground()).services;

    expect([...notifications.getScheduled(), ...notifications.getPresented()]).toEqual([]);
  });
});

test('a restart restores the countdown', async () => {
  const { restartApp } = await renderRunningCpr();

  await restartApp({ downtimeMs: 499_000 });
  await pressControl('CPR', 'tab');

  expect(getTimer('Cycle time left 1:40')).toBeOnTheScreen();
});

test('a restart stores the missed cycleEnd events', async () => {
  const { restartApp, readStoredActions } = await renderRunningCpr();

  await restartApp({ downtimeMs: 499_000 });
  await pressControl('CPR', 'tab');

  expect(await readStoredActions()).toEqual(['start', ...Array(4).fill('cycleEnd')]);
});

async function renderWithClockShift(shiftMs) {
  const panel = await renderRunningCpr();
  await panel.advanceToSecond(130);
  panel.services.clock.shiftTime(shiftMs);
  await advanceTime(1000);
  return panel;
}

describe('with the device clock set back an hour', () => {
  test('the timer stays at the last cycle boundary', async () => {
    await renderWithClockShift(-HOUR_MS);

    expect(getTimer('Total CPR time 02:00')).toBeOnTheScreen();
  });

  test('the panel shows a warning', async () => {
    await renderWithClockShift(-HOUR_MS);

    expect(screen.getByText(/The device clock moved back/)).toBeOnTheScreen();
  });

  test('ROSC takes effect and the completed cycle is kept', async () => {
    const { readStoredActions } = await renderWithClockShift(-HOUR_MS);

    await pressControl('ROSC');

    expect(screen.getByText('since ROSC')).toBeOnTheScreen();
    expect(await readStoredActions()).toEqual(['start', 'cycleEnd', 'rosc']);
  });

  test('ending the call keeps the completed cycle', async () => {
    const { readStoredActions } = await renderWithClockShift(-HOUR_MS);

    await pressButtons('End call', 'End call');

    expect(await readStoredActions()).toEqual(['start', 'cycleEnd']);
  });

  test('a shock still accepts joules', async () => {
    const { readStoredEvents } = await renderWithClockShift(-HOUR_MS);

    await pressControl('Shock');
    await pressControl('200 J', 'radio');

    expect((await readStoredEvents()).at(-1)).toMatchObject({ action: 'shock', joules: 200 });
  });
});

describe('with the device clock set forward a year', () => {
  const YEAR_MS = 365 * DAY_MS;

  test('the countdown continues', async () => {
    await renderWithClockShift(YEAR_MS);

    expect(getTimer('Cycle time left 1:49')).toBeOnTheScreen();
  });

  test('only 120 cycleEnd events are stored', async () => {
    const { readStoredActions } = await renderWithClockShift(YEAR_MS);

    expect(await readStoredActions()).toEqual(['start', ...Array(120).fill('cycleEnd')]);
  });

  test('correcting the clock removes the cycles that did not happen', async () => {
    const { services, readStoredActions } = await renderWithClockShift(YEAR_MS);

    services.clock.shiftTime(-YEAR_MS);
    await advanceTime(1000);

    expect(getTimer('Total CPR time 02:12')).toBeOnTheScreen();
    expect(await readStoredActions()).toEqual(['start', 'cycleEnd']);
  });
});
