import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../dev/testing/controls';
import { advanceTime, renderActiveCall } from '../../../../dev/testing/renderApp';

/** Opens the CPR tab of an active call. Options go to renderApp. */
export async function renderCprPanel(options) {
  const app = await renderActiveCall(options);
  await pressControl('CPR', 'tab');

  return {
    ...app,
    readStoredActions: async () => (await app.readStoredEvents()).map((event) => event.action),
  };
}

/** Also starts CPR. `advanceToSecond(seconds)` runs the timers to that time after the start. */
export async function renderRunningCpr(options) {
  const panel = await renderCprPanel(options);
  const startMs = Date.now();
  await pressControl('Start CPR');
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
