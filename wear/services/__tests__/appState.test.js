import { requireNativeModule } from 'expo';
import { AppState } from 'react-native';

import { createWatchAppStateService } from '../appState';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function createService({ currentState = 'active', isInteractive = true } = {}) {
  const listeners = new Map();
  const nativeModule = {
    isInteractive: () => isInteractive,
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  };
  AppState.currentState = currentState;
  requireNativeModule.mockReturnValue(nativeModule);

  function enterAmbientMode() {
    nativeModule.isInteractive = () => false;
    listeners.get('onInteractiveChange')?.();
  }

  return { appState: createWatchAppStateService(), enterAmbientMode };
}

test.each([
  { currentState: 'active', isInteractive: true, expected: true },
  { currentState: 'active', isInteractive: false, expected: false },
  { currentState: 'background', isInteractive: true, expected: false },
])('isActive is $expected when $currentState with isInteractive $isInteractive', (testCase) => {
  expect(createService(testCase).appState.isActive()).toBe(testCase.expected);
});

test('entering ambient mode reports the app as inactive', () => {
  const { appState, enterAmbientMode } = createService();
  const listener = jest.fn();
  appState.subscribe(listener);

  enterAmbientMode();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('an unsubscribed listener is not called', () => {
  const { appState, enterAmbientMode } = createService();
  const listener = jest.fn();
  const unsubscribe = appState.subscribe(listener);
  unsubscribe();

  enterAmbientMode();

  expect(listener).not.toHaveBeenCalled();
});
