import { AppState } from 'react-native';

import { createAppStateService } from '../appState';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('a change to "%s" is reported as isActive %s', (state, expectedIsActive) => {
  const listener = jest.fn();
  createAppStateService().subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expectedIsActive);
});

test('the unknown state at launch counts as active', () => {
  AppState.currentState = 'unknown';

  expect(createAppStateService().isActive()).toBe(true);
});
