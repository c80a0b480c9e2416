import { getTimeMs } from '../../__tests__/recordFixtures';
import { getTickDelayMs, getTickPhaseMs } from '../ticks';
import { createRecord, parseActions } from './cprRecords';

test.each([
  ['the countdown', [['start', 0.3]], 5.4, 900],
  ['the countdown, exactly on a second', [['start', 0.3]], 5.3, 1000],
  ['a resumed countdown', parseActions('start 0, pause 10.25, resume 20'), 20, 750],
  ['the pause', parseActions('start 0, pause 10.25'), 11, 250],
  ['the wall clock without CPR', [], 5.4, 600],
])('the tick is aligned to %s', (_, actions, nowSeconds, expectedDelayMs) => {
  const phaseMs = getTickPhaseMs(createRecord(actions).cprSession);

  expect(getTickDelayMs(phaseMs, getTimeMs(nowSeconds))).toBe(expectedDelayMs);
});
