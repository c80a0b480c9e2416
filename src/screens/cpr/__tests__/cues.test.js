import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../dev/testing/controls';
import { getTimer, renderRunningCpr } from './renderCpr';

describe('acceptance check 5: 120 s after the start of a 120 s cycle', () => {
  async function renderAtCycleEnd() {
    const panel = await renderRunningCpr({ settings: { cycleSeconds: 120 } });
    await panel.advanceToSecond(120);
    return panel;
  }

  test('a cycleEnd is logged', async () => {
    const { readStoredActions } = await renderAtCycleEnd();

    expect(await readStoredActions()).toEqual(['start', 'cycleEnd']);
  });

  test('cycle 2 is shown', async () => {
    await renderAtCycleEnd();

    expect(screen.getByText('Cycle 2')).toBeOnTheScreen();
    expect(getTimer('Cycle time left 2:00')).toBeOnTheScreen();
  });

  test('both cues have played as sound and vibration', async () => {
    const { services } = await renderAtCycleEnd();

    expect(services.audio.cues).toEqual(['warning', 'cycleEnd']);
    expect(services.haptics.cues).toEqual(['warning', 'cycleEnd']);
  });
});

describe('cues', () => {
  const renderShortCycle = (settings) =>
    renderRunningCpr({ settings: { cycleSeconds: 30, ...settings } });

  test('the panel names the last 10 s', async () => {
    const { advanceToSecond } = await renderShortCycle();

    await advanceToSecond(20);

    expect(screen.getByText('Cycle ending')).toBeOnTheScreen();
  });

  test.each([
    [20, '10 s left in cycle 1'],
    [30, 'Cycle 1 ended'],
  ])('at %i s "%s" is visible over an open sheet', async (seconds, text) => {
    const { advanceToSecond } = await renderShortCycle();
    await pressControl('Free text');

    await advanceToSecond(seconds);

    expect(screen.getByRole('alert', { name: text })).toBeOnTheScreen();
  });

  test('the visible cue is removed after its duration', async () => {
    const { advanceToSecond } = await renderShortCycle();

    await advanceToSecond(34);

    expect(screen.queryByRole('alert', { name: 'Cycle 1 ended' })).not.toBeOnTheScreen();
  });

  test('each plays once on Home', async () => {
    const { advanceToSecond, services } = await renderShortCycle();
    await pressControl('Back');

    await advanceToSecond(40);

    expect(services.audio.cues).toEqual(['warning', 'cycleEnd']);
  });

  test('with sound off they only vibrate', async () => {
    const { advanceToSecond, services } = await renderShortCycle({ soundOn: false });

    await advanceToSecond(30);

    expect(services.audio.cues).toEqual([]);
    expect(services.haptics.cues).toEqual(['warning', 'cycleEnd']);
  });

  test('they continue behind the save error', async () => {
    const { advanceToSecond, services } = await renderShortCycle();
    services.storage.setWritesFailing(true);
    await pressControl('Shock');

    await advanceToSecond(30);

    expect(services.audio.cues).toEqual(['warning', 'cycleEnd']);
  });

  test('an audio failure does not prevent the cycleEnd', async () => {
    const { advanceToSecond, services, readStoredActions } = await renderShortCycle();
    services.audio.playCue = () => {
      throw new Error('Audio session unavailable');
    };

    await advanceToSecond(30);

    expect(await readStoredActions()).toEqual(['start', 'cycleEnd']);
  });
});
