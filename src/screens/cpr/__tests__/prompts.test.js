import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../dev/testing/renderApp';
import { HOUR_MS } from '../../../domain/time';
import { getTimer, renderRunningCpr, skipTime } from './renderCpr';

describe('after a shock', () => {
  async function renderAfterShock() {
    const panel = await renderRunningCpr();
    await panel.pressControl('Shock');
    const readShocks = async () =>
      (await panel.readStoredEvents()).filter((event) => event.action === 'shock');
    return { ...panel, readShocks };
  }

  test('choosing joules keeps the time of the shock', async () => {
    const { pressControl, readShocks } = await renderAfterShock();
    const [shock] = await readShocks();
    await advanceTime(8000);

    await pressControl('200 J', 'radio');

    expect(await readShocks()).toEqual([{ ...shock, joules: 200 }]);
  });

  test('a second choice corrects the first', async () => {
    const { pressControl, readShocks } = await renderAfterShock();
    await pressControl('150 J', 'radio');

    await pressControl('200 J', 'radio');

    expect(await readShocks()).toMatchObject([{ joules: 200 }]);
  });

  test('the next shock does not copy the joules', async () => {
    const { pressControl, readShocks } = await renderAfterShock();
    await pressControl('200 J', 'radio');

    await pressControl('Shock Last 200 J');

    expect(await readShocks()).toMatchObject([{ joules: 200 }, { joules: null }]);
  });

  test('another energy is entered on the keypad', async () => {
    const { pressControl, readShocks } = await renderAfterShock();
    await pressControl('Other…', 'radio');

    for (const name of ['4', '0', 'Save']) await pressControl(name);

    expect(await readShocks()).toMatchObject([{ joules: 40 }]);
  });

  test('an energy of 0 is refused with the valid range', async () => {
    const { pressControl } = await renderAfterShock();
    await pressControl('Other…', 'radio');

    for (const name of ['0', 'Save']) await pressControl(name);

    expect(screen.getByText('The value must be between 1 and 999.')).toBeOnTheScreen();
  });

  test('the joules are no longer offered after a minute', async () => {
    await renderAfterShock();

    await advanceTime(61_000);

    expect(screen.queryByRole('radio', { name: '200 J' })).not.toBeOnTheScreen();
  });
});

test('the joules are still offered after compressions resume', async () => {
  const { pressControl } = await renderRunningCpr();

  for (const name of ['Pause CPR', 'Shock']) await pressControl(name);
  await advanceTime(2000);
  await pressControl('Resume CPR');

  expect(screen.getByRole('radio', { name: '200 J' })).toBeOnTheScreen();
});

test('a chosen rhythm replaces the rhythm row with the episode line', async () => {
  const { pressControl } = await renderRunningCpr();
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

  test('the panel asks whether CPR is still running and keeps its controls', async () => {
    await renderAfterOneHour();

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Shock' })).toBeEnabled();
  });

  test('Yes dismisses the question', async () => {
    const { pressControl } = await renderAfterOneHour();

    await pressControl('Yes');

    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });

  test('No ends CPR at an earlier time', async () => {
    const { pressControl } = await renderAfterOneHour();
    await pressControl('No');
    await pressControl('ROSC', 'radio');

    for (const name of [/5 min/, 'Save']) await pressControl(name);

    expect(getTimer('Total CPR time 55:10')).toBeOnTheScreen();
  });
});
