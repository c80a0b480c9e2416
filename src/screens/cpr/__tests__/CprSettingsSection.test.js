import { screen } from '@testing-library/react-native';

import { pressButtons, pressControl } from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';
import { renderRunningCpr } from './renderCpr';

const DENIED_NOTE = /Notifications are off/;
const denyNotifications = (stores, services) => services.notifications.setDenied(true);

async function renderSettings(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

test.each([
  ['Increase cycle length', { cycleSeconds: 120 }, { cycleSeconds: 130 }],
  ['Decrease cycle length', { cycleSeconds: 35 }, { cycleSeconds: 30 }],
  ['Increase metronome rate', { metronomeBpm: 128 }, { metronomeBpm: 130 }],
  ['Decrease metronome rate', { metronomeBpm: 110 }, { metronomeBpm: 105 }],
])('%s changes %j to %j', async (controlName, settings, expected) => {
  const { readStoredConfig } = await renderSettings({ settings });

  await pressControl(controlName);

  expect((await readStoredConfig()).settings).toMatchObject(expected);
});

test('an exact cycle length is entered on the keypad', async () => {
  const { readStoredConfig } = await renderSettings();

  await pressButtons('120 s, Cycle length', '4', '5', 'Save');

  expect((await readStoredConfig()).settings.cycleSeconds).toBe(45);
});

test('a cycle length of 2 is rejected with the valid range', async () => {
  await renderSettings();

  await pressButtons('120 s, Cycle length', '2', 'Save');

  expect(screen.getByText('The value must be between 30 and 300.')).toBeOnTheScreen();
});

test('the Sound switch stores soundOn', async () => {
  const { readStoredConfig } = await renderSettings();

  await pressControl('Sound', 'switch');

  expect((await readStoredConfig()).settings.soundOn).toBe(false);
});

test('each test button plays its cue', async () => {
  const { services } = await renderSettings();

  await pressButtons('10 s left', 'Cycle end');

  expect(services.audio.cues).toEqual(['warning', 'cycleEnd']);
});

test('denied notifications show a note', async () => {
  await renderSettings({ arrange: denyNotifications });

  expect(screen.getByText(DENIED_NOTE)).toBeOnTheScreen();
});

test('the note disappears after permission is granted in the system settings', async () => {
  const { services, setAppActive } = await renderSettings({ arrange: denyNotifications });
  await pressControl('Turn on');

  services.notifications.setDenied(false);
  await setAppActive(true);

  expect(screen.queryByText(DENIED_NOTE)).not.toBeOnTheScreen();
});

test('a cycle length changed during CPR does not alter the running cycle', async () => {
  const { advanceToSecond } = await renderRunningCpr();

  await pressButtons('Back', 'Settings', 'Decrease cycle length');
  await advanceToSecond(5);

  expect(screen.getByText('CPR 1:55')).toBeOnTheScreen();
});

test('a cycle length changed during CPR is reported as pending', async () => {
  const { advanceToSecond } = await renderRunningCpr();

  await pressButtons('Back', 'Settings', 'Decrease cycle length');
  await advanceToSecond(5);

  expect(screen.getByText(/after you next resume CPR/)).toBeOnTheScreen();
});
