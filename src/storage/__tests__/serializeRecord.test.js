import { createActiveRecord, createTestEvent } from '../../domain/__tests__/recordFixtures';
import { setDocumented } from '../../domain/eventChanges';
import { serializeRecord } from '../serializeRecord';

test.each([
  ['no events', []],
  ['JSON syntax in a note', [createTestEvent('a', 1, { note: '"]},\\' }), createTestEvent('b', 2)]],
])('a record with %s parses to an equal record', (_name, events) => {
  const record = createActiveRecord(events);

  expect(JSON.parse(serializeRecord(record))).toEqual(record);
});

test('an event that changed after it was serialized has its new value', () => {
  const record = createActiveRecord([createTestEvent('a', 1)]);
  serializeRecord(record);

  const json = serializeRecord(setDocumented(record, ['a'], true).value);

  expect(JSON.parse(json).events).toMatchObject([{ documented: true }]);
});
