import { screen } from '@testing-library/react-native';

import { getButton, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { HOUR_MS } from '../../../domain/time';
import { getTimer, renderRunningCpr, skipTime } from './renderCpr';

describe('after a shock', () => {
  async function renderAfterShock() {
    const panel = await renderRunningCpr();
    await pressControl('Shock');
    const readShocks = async () =>
      (await panel.readStoredEvents()).filter((event) => event.action === 'shock');
    return { ...panel, readShocks };
  }

  test('choosing joules keeps the time of the shock', async () => {
    const { readShocks } = await renderAfterShock();
    const [shock] = await readShocks();
    await advanceTime(8000);

    await pressControl('200 J', 'radio');

    expect(await readShocks()).toEqual([{ ...shock, joules: 200 }]);
  });

  test('a second choice corrects the first', async () => {
    const { readShocks } = await renderAfterShock();
    await pressControl('150 J', 'radio');

    await pressControl('200 J', 'radio');

    expect(await readShocks()).toMatchObject([{ joules: 200 }]);
  });

  test('the next shock does not copy the joules', async () => {
    const { readShocks } = await renderAfterShock();
    await pressControl('200 J', 'radio');

    await pressControl('Shock Last 200 J');

    expect(await readShocks()).toMatchObject([{ joules: 200 }, { joules: null }]);
  });

  test('another energy is entered on the keypad', async () => {
    const { readShocks } = await renderAfterShock();
    await pressControl('Other…', 'radio');

    await pressButtons('4', '0', 'Save');

    expect(await readShocks()).toMatchObject([{ joules: 40 }]);
  });

  test('an energy of 0 is rejected with the valid range', async () => {
    await renderAfterShock();
    await pressControl('Other…', 'radio');

    await pressButtons('0', 'Save');

    expect(screen.getByText('The value must be between 1 and 999.')).toBeOnTheScreen();
  });

  test('the joules are no longer offered after a minute', async () => {
    await renderAfterShock();

    await advanceTime(61_000);

    expect(screen.queryByRole('radio', { name: '200 J' })).not.toBeOnTheScreen();
  });
});

test('the joules are still offered after compressions resume', async () => {
  await renderRunningCpr();

  await pressButtons('Pause CPR', 'Shock');
  await advanceTime(2000);
  await pressControl('Resume CPR');

  expect(screen.getByRole('radio', { name: '200 J' })).toBeOnTheScreen();
});

test('a chosen rhythm replaces the rhythm row with the episode line', async () => {
  await renderRunningCpr();
  await pressControl('Pulse check');

  await pressControl('PEA');

  expect(screen.getByText('CPR started 14:02:00 · first rhythm PEA')).toBeOnTheScreen();
});

describe('after 60 minutes with no entry', () => {
  const QUESTION = /Is CPR still running\?/;

  async function renderAfterOneHour() {
    const panel = await renderRunningCpr();
    skipTime(HOUR_MS);
    await advanceTime(9000);
    return panel;
  }

  test('the panel asks whether CPR is still running', async () => {
    await renderAfterOneHour();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('the controls stay enabled', async () => {
    await renderAfterOneHour();

    expect(getButton('Shock')).toBeEnabled();
  });

  test('Yes dismisses the question', async () => {
    await renderAfterOneHour();

    await pressControl('Yes');

    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });

  test('No ends CPR at an earlier time', async () => {
    await renderAfterOneHour();
    await pressControl('No');
    await pressControl('ROSC', 'radio');

    await pressButtons(/5 min/, 'Save');

    expect(getTimer('Total CPR time 55:10')).toBeOnTheScreen();
  });
});
