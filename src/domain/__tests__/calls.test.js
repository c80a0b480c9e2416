import { createCall, createIndexEntry, endCall, renameCall, setCallTimes } from '../calls';
import { toIsoString } from '../time';
import {
  createActiveRecord,
  createEndedRecord,
  createTestEvent,
  getTimeMs,
  START_TIME_MS,
} from './recordFixtures';

test('the default label is the local start time', () => {
  expect(createCall({ startedAtMs: START_TIME_MS, utcOffsetMinutes: -360 }).label).toBe(
    'Call 08:02',
  );
});

test('endedAt equals startedAt when the clock has moved before the start', () => {
  const { call } = endCall(createActiveRecord(), getTimeMs(-3600));

  expect(call.endedAt).toBe(call.startedAt);
});

test.each([
  ['button event', {}],
  ['cycleEnd', { type: 'cpr', action: 'cycleEnd' }],
])('endedAt contains the last %s when the clock has moved back', (_name, fields) => {
  const { call } = endCall(createActiveRecord([createTestEvent('a', 90, fields)]), getTimeMs(30));

  expect(call.endedAt).toBe(toIsoString(getTimeMs(90)));
});

test('a blank label restores the default', () => {
  const renamed = renameCall(createActiveRecord(), 'Scene trauma').value;

  expect(renameCall(renamed, '  ').value.call.label).toBe('Call 14:02');
});

test('a label of 41 characters is rejected', () => {
  expect(renameCall(createActiveRecord(), 'x'.repeat(41)).error.code).toBe('textTooLong');
});

test('an index entry does not count deleted events', () => {
  const record = createEndedRecord([
    createTestEvent('a', 1, { documented: true }),
    createTestEvent('b', 2),
    createTestEvent('c', 3, { documented: true, deleted: true }),
  ]);

  expect(createIndexEntry(record)).toMatchObject({ eventCount: 2, documentedCount: 1 });
});

describe('setCallTimes, with events at 100 s and 200 s and the clock at 1000 s', () => {
  function moveCall(startSeconds, endSeconds) {
    const record = createEndedRecord([createTestEvent('a', 100), createTestEvent('b', 200.4)]);
    const times = { startedAtMs: getTimeMs(startSeconds), endedAtMs: getTimeMs(endSeconds) };
    return setCallTimes(record, times, getTimeMs(1000));
  }

  test.each([
    [101, 600, 'callStartAfterEvent'],
    [0, 199, 'callEndBeforeEvent'],
    [0, 1001, 'callTimeInFuture'],
    [50, 40, 'callEndBeforeStart'],
  ])('%d s to %d s is rejected with %s', (startSeconds, endSeconds, code) => {
    expect(moveCall(startSeconds, endSeconds).error.code).toBe(code);
  });

  test('the seconds of the first and last event are accepted and contain both', () => {
    expect(moveCall(100, 200).value.call).toMatchObject({
      startedAt: toIsoString(getTimeMs(100)),
      endedAt: toIsoString(getTimeMs(200.4)),
    });
  });

  test('a default label follows the start', () => {
    expect(moveCall(-120, 600).value.call.label).toBe('Call 14:00');
  });
});
