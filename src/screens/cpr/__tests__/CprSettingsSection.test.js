import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { CONFIG_KEY } from '../../../storage/keys';
import { renderRunningCpr } from './renderCpr';

const DENIED_NOTE = /Notifications are off/;
const denyNotifications = (stores, services) => services.notifications.setDenied(true);

async function renderSettings(options) {
  const { user, services } = await renderApp(options);
  const pressControl = (name, role = 'button') => user.press(screen.getByRole(role, { name }));
  const readSettings = () => JSON.parse(services.storage.values.get(CONFIG_KEY)).settings;
  await pressControl('Settings');
  return { services, pressControl, readSettings };
}

test.each([
  ['Increase cycle length', { cycleSeconds: 120 }, { cycleSeconds: 130 }],
  ['Decrease cycle length', { cycleSeconds: 35 }, { cycleSeconds: 30 }],
  ['Increase metronome rate', { metronomeBpm: 128 }, { metronomeBpm: 130 }],
  ['Decrease metronome rate', { metronomeBpm: 110 }, { metronomeBpm: 105 }],
])('%s changes %j to %j', async (controlName, settings, expected) => {
  const { pressControl, readSettings } = await renderSettings({ settings });

  await pressControl(controlName);

  expect(readSettings()).toMatchObject(expected);
});

test('an exact cycle length is entered on the keypad', async () => {
  const { pressControl, readSettings } = await renderSettings();

  for (const name of ['120 s, Cycle length', '4', '5', 'Save']) await pressControl(name);

  expect(readSettings().cycleSeconds).toBe(45);
});

test('a cycle length of 2 is refused with the valid range', async () => {
  const { pressControl } = await renderSettings();

  for (const name of ['120 s, Cycle length', '2', 'Save']) await pressControl(name);

  expect(screen.getByText('The value must be between 30 and 300.')).toBeOnTheScreen();
});

test('the Sound switch stores soundOn', async () => {
  const { pressControl, readSettings } = await renderSettings();

  await pressControl('Sound', 'switch');

  expect(readSettings().soundOn).toBe(false);
});

test('both cues can be heard', async () => {
  const { pressControl, services } = await renderSettings();

  for (const name of ['10 s left', 'Cycle end']) await pressControl(name);

  expect(services.audio.cues).toEqual(['warning', 'cycleEnd']);
});

test('denied notifications show a note', async () => {
  await renderSettings({ arrange: denyNotifications });

  expect(screen.getByText(DENIED_NOTE)).toBeOnTheScreen();
});

test('the note disappears after permission is granted in the system settings', async () => {
  const { pressControl, services } = await renderSettings({ arrange: denyNotifications });
  await pressControl('Turn on');

  services.notifications.setDenied(false);
  await act(async () => services.appState.setIsActive(true));

  expect(screen.queryByText(DENIED_NOTE)).not.toBeOnTheScreen();
});

test('a cycle length changed during CPR leaves the running cycle and says so', async () => {
  const { pressControl, advanceToSecond } = await renderRunningCpr();

  for (const name of ['Back', 'Settings', 'Decrease cycle length']) await pressControl(name);
  await advanceToSecond(5);

  expect(screen.getByText('CPR 1:55')).toBeOnTheScreen();
  expect(screen.getByText(/after you next resume CPR/)).toBeOnTheScreen();
});
