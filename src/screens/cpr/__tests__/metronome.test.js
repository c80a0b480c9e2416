import { pressButtons, pressControl } from '../../../../dev/testing/controls';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { renderRunningCpr } from './renderCpr';

describe('the metronome', () => {
  const renderWithMetronome = (settings) =>
    renderRunningCpr({ settings: { metronomeOn: true, ...settings } });

  test('plays at the set rate once switched on', async () => {
    const { services } = await renderRunningCpr({ settings: { metronomeBpm: 104 } });

    await pressControl('Metronome', 'switch');

    expect(services.audio.metronomeBpm).toBe(104);
  });

  test.each(['Pause CPR', 'Pulse check', 'ROSC'])('stops on %s', async (controlName) => {
    const { services } = await renderWithMetronome();

    await pressControl(controlName);

    expect(services.audio.metronomeBpm).toBeNull();
  });

  test('stops when the call ends', async () => {
    const { services } = await renderWithMetronome();

    await pressButtons('End call', 'End call');

    expect(services.audio.metronomeBpm).toBeNull();
  });

  test('stops in the background', async () => {
    const { setAppActive, services } = await renderWithMetronome();

    await setAppActive(false);

    expect(services.audio.metronomeBpm).toBeNull();
  });

  test('is silent with sound off', async () => {
    const { services } = await renderWithMetronome({ soundOn: false });

    expect(services.audio.metronomeBpm).toBeNull();
  });

  test('restarts within a second of an interruption', async () => {
    const { services } = await renderWithMetronome();
    services.audio.metronomeBpm = null;

    await advanceTime(1000);

    expect(services.audio.metronomeBpm).toBe(110);
  });
});
