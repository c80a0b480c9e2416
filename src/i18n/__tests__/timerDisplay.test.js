import { getTimerDisplay } from '../timerDisplay';

test.each([
  [9999, 'amber'],
  [10_000, 'red'],
])('a pause of %i ms is shown in %s', (stateElapsedMs, expectedTone) => {
  const status = { state: 'paused', cycleNumber: 1, stateElapsedMs };

  expect(getTimerDisplay(status).tone).toBe(expectedTone);
});
