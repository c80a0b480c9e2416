import { getTimeMs } from '../../__tests__/recordFixtures';
import { getNotificationSchedule } from '../notificationSchedule';
import { createRecord } from './cprRecords';

function getScheduleAt(actions, seconds) {
  return getNotificationSchedule(createRecord(actions).cprSession, getTimeMs(seconds));
}

test('lists 30 cycle ends', () => {
  const schedule = getScheduleAt([['start', 0]], 130);

  expect(schedule).toHaveLength(30);
});

test('starts with the next cycle end', () => {
  const schedule = getScheduleAt([['start', 0]], 130);

  expect(schedule.slice(0, 2)).toEqual([
    { id: 'cpr-call-2', cycleNumber: 2, fireAtMs: getTimeMs(240) },
    { id: 'cpr-call-3', cycleNumber: 3, fireAtMs: getTimeMs(360) },
  ]);
});

test('rounds up to a whole second', () => {
  expect(getScheduleAt([['start', 0.2]], 10)[0].fireAtMs).toBe(getTimeMs(121));
});

test('delays an alert that is under 1 s away instead of dropping it', () => {
  expect(getScheduleAt([['start', 0]], 119.5)[0]).toMatchObject({
    cycleNumber: 1,
    fireAtMs: getTimeMs(121),
  });
});

test.each(['pause', 'rosc', 'stop'])('is empty after %s', (action) => {
  expect(
    getScheduleAt(
      [
        ['start', 0],
        [action, 5],
      ],
      10,
    ),
  ).toEqual([]);
});
