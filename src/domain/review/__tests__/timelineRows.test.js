import { createTimelineRows, getEventMarks } from '../timelineRows';
import { createButtonEntry, createRecord } from './fixtures';

function getDividers(startedAt, offsetsInSeconds) {
  const entries = offsetsInSeconds.map((seconds) => createButtonEntry(seconds, 'Vitals'));
  const { call, events } = createRecord(entries, { startedAt, utcOffsetMinutes: -360 });
  return createTimelineRows(call, events).map((row) => row.hasDateDivider);
}

test('only the first event from local midnight on has a date divider', () => {
  expect(getDividers('2026-01-08T23:59:00-06:00', [59, 60, 61])).toEqual([false, true, false]);
});

test('a first event on the day after the start has a date divider', () => {
  expect(getDividers('2026-01-08T23:59:00-06:00', [120])).toEqual([true]);
});

test('midnight in UTC adds no date divider', () => {
  expect(getDividers('2026-01-08T23:59:00Z', [30, 90])).toEqual([false, false]);
});

test.each([
  [{ source: 'phone' }, []],
  [{ source: 'watch' }, ['fromWatch']],
  [{ isPriorToCare: true }, ['priorToCare']],
  [{ isAddedLater: true, isTimeEdited: true }, ['addedLater', 'timeEdited']],
])('an event with %j has the marks %j', (event, expectedMarks) => {
  expect(getEventMarks([event], event)).toEqual(expectedMarks);
});
