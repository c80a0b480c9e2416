import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createHapticsService } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));

test('a tap is confirmed by the heaviest impact', () => {
  createHapticsService().confirmTap();

  expect(impactAsync).toHaveBeenCalledWith('heavy');
});

test.each([
  ['warning', 2],
  ['cycleEnd', 4],
])('the %s cue vibrates %i times', (kind, expectedPulseCount) => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const entriesPerPulse = Platform.OS === 'ios' ? 1 : 2;

  createHapticsService().playCue(kind);

  expect(vibrate.mock.lastCall[0]).toHaveLength(expectedPulseCount * entriesPerPulse);
});
