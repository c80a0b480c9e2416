import { getTimeMs } from '../../__tests__/recordFixtures';
import { findDueCue } from '../cues';
import { createRecord, parseActions } from './cprRecords';

function findCueBetween(actions, previousSeconds, nowSeconds) {
  const { cprSession } = createRecord(actions, nowSeconds);
  return findDueCue(cprSession, getTimeMs(previousSeconds), getTimeMs(nowSeconds));
}

test.each([
  [-1, 0, undefined],
  [108, 109.999, undefined],
  [109, 110, 'warning'],
  [110, 111, undefined],
  [119, 120, 'cycleEnd'],
  [120, 121, undefined],
  [50, 122, 'cycleEnd'],
  [50, 122.001, undefined],
])('a tick from %d s to %d s cues %s', (previousSeconds, nowSeconds, expectedKind) => {
  expect(findCueBetween([['start', 0]], previousSeconds, nowSeconds)?.kind).toBe(expectedKind);
});

test('the cycleEnd cue names the cycle that ended', () => {
  expect(findCueBetween([['start', 0]], 239, 240).cycleNumber).toBe(2);
});

test('a paused session has no cue', () => {
  expect(findCueBetween(parseActions('start 0, pause 109'), 109, 110)).toBeNull();
});

test('resuming inside the last 10 s does not repeat the warning', () => {
  expect(findCueBetween(parseActions('start 0, pause 110.2, resume 130'), 129, 130)).toBeNull();
});
