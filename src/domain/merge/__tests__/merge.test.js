import { createCall, createCallRecord, createIndexEntry, endCall, renameCall } from '../../calls';
import { LIMITS } from '../../limits';
import { MINUTE_MS, toIsoString } from '../../time';
import { addMergedEvents, emptyMergeSource, markMergeSource } from '../mergeSteps';
import { listMergeTargets } from '../mergeTargets';

const getTimeMs = (minute) => Date.parse('2027-01-01T10:00:00.000Z') + minute * MINUTE_MS;
const getTimestamp = (minute) => toIsoString(getTimeMs(minute));

/** Without endMinute the call is active. Its events occur at its start. */
function createRecord(id, { startMinute = 10, endMinute, eventCount = 1 } = {}) {
  const call = createCall({ id, startedAtMs: getTimeMs(startMinute), utcOffsetMinutes: 0 });
  const events = Array.from({ length: eventCount }, (_, index) => ({
    id: `${id}-${index}`,
    callId: id,
    occurredAt: call.startedAt,
  }));
  const record = { ...createCallRecord(call), events };
  return endMinute === undefined ? record : endCall(record, getTimeMs(endMinute));
}

const source = createRecord('source', { startMinute: 5, endMinute: 30 });
const target = createRecord('target', { startMinute: 10, endMinute: 20 });

test('merged events keep their times and take the id of the target', () => {
  expect(addMergedEvents(target, source).events).toEqual([
    { id: 'target-0', callId: 'target', occurredAt: getTimestamp(10) },
    { id: 'source-0', callId: 'target', occurredAt: getTimestamp(5) },
  ]);
});

test('adding the same source twice adds its events once', () => {
  const merged = addMergedEvents(target, source);

  expect(addMergedEvents(merged, source)).toEqual(merged);
});

test('the target spans both calls', () => {
  expect(addMergedEvents(target, source).call).toMatchObject({
    startedAt: getTimestamp(5),
    endedAt: getTimestamp(30),
  });
});

test('the default label of the target follows its new start', () => {
  expect(addMergedEvents(target, source).call.label).toBe('Call 10:05');
});

test('a renamed target keeps its label', () => {
  expect(addMergedEvents(renameCall(target, 'Scene').value, source).call.label).toBe('Scene');
});

test('an active target stays active', () => {
  const { call } = addMergedEvents(createRecord('target'), source);

  expect(call).toMatchObject({ status: 'active', endedAt: null });
});

test('an active source is ended when it is marked', () => {
  const { call } = markMergeSource(createRecord('source'), target).value;

  expect(call).toMatchObject({ status: 'ended', mergedIntoCallId: 'target' });
});

test('an emptied source keeps its redirect and no text', () => {
  expect(emptyMergeSource(markMergeSource(source, target).value)).toMatchObject({
    call: { label: '', mergedIntoCallId: 'target' },
    events: [],
  });
});

test.each([
  ['into itself', source, source, 'mergeUnavailable'],
  ['into a merged call', target, markMergeSource(source, target).value, 'mergeUnavailable'],
  [
    'over the event limit',
    source,
    createRecord('target', { eventCount: LIMITS.eventsPerCall }),
    'mergeTooLarge',
  ],
])('a merge %s is rejected', (_, sourceRecord, targetRecord, expectedCode) => {
  expect(markMergeSource(sourceRecord, targetRecord).error.code).toBe(expectedCode);
});

test('merge targets are the other readable calls, nearest in time first', () => {
  const records = [
    createRecord('later', { startMinute: 90 }),
    source,
    createRecord('earlier', { startMinute: 0, endMinute: 4 }),
    target,
  ];
  const entries = [{ id: 'corrupt', isUnreadable: true }, ...records.map(createIndexEntry)];

  const targets = listMergeTargets(entries, createIndexEntry(source));

  expect(targets.map(({ id }) => id)).toEqual(['target', 'earlier', 'later']);
});
