import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderActiveCall } from '../../../../dev/testing/renderApp';

/** Opens the CPR tab of an active call. Options go to renderApp. */
export async function renderCprPanel(options) {
  const app = await renderActiveCall(options);
  const pressControl = (name, role = 'button') => app.user.press(screen.getByRole(role, { name }));
  await pressControl('CPR', 'tab');

  return {
    ...app,
    pressControl,
    setIsActive: (isActive) => act(async () => app.services.appState.setIsActive(isActive)),
    readStoredActions: async () => (await app.readStoredEvents()).map((event) => event.action),
  };
}

/** Also starts CPR. `advanceToSecond(seconds)` runs the timers to that time after the start. */
export async function renderRunningCpr(options) {
  const panel = await renderCprPanel(options);
  const startMs = Date.now();
  await panel.pressControl('Start CPR');
  const advanceToSecond = (seconds) => advanceTime(startMs + seconds * 1000 - Date.now());
  await advanceToSecond(1);
  return { ...panel, startMs, advanceToSecond };
}

/** Moves the clock without running any timer, as for a suspended app. */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

export function getTimer(name) {
  return screen.getByRole('timer', { name });
}
