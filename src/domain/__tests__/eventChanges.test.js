import { appendEvent, editEvent, getLiveEventTimeMs } from '../eventChanges';
import { LIMITS } from '../limits';
import {
  createActiveRecord,
  createEndedRecord,
  createTestEvent,
  getTimeMs,
} from './recordFixtures';

describe('appendEvent on a full call', () => {
  const record = createActiveRecord(
    Array.from({ length: LIMITS.eventsPerCall }, (_, index) => createTestEvent(`e${index}`, index)),
  );

  test('a button event is rejected', () => {
    expect(appendEvent(record, createTestEvent('new', 2000)).error.code).toBe('eventLimitReached');
  });

  test.each(['rosc', 'stop'])('the CPR action %s is accepted', (action) => {
    const event = createTestEvent('new', 2000, { type: 'cpr', action });

    expect(appendEvent(record, event).value.events.at(-1)).toBe(event);
  });

  test('the stop of a running infusion is accepted', () => {
    const fields = { type: 'medication', drugId: 'propofol' };
    const start = createTestEvent('start', 1900, { ...fields, kind: 'infusionStart' });
    const stop = createTestEvent('stop', 2000, { ...fields, kind: 'infusionStop' });

    const result = appendEvent({ ...record, events: [...record.events, start] }, stop);

    expect(result.value.events.at(-1)).toBe(stop);
  });
});

describe('getLiveEventTimeMs after the clock has moved back', () => {
  const infusionFields = { type: 'medication', drugId: 'propofol', kind: 'infusionStart' };
  const events = [
    createTestEvent('cpr', 100, { type: 'cpr', action: 'start' }),
    createTestEvent('infusion', 200, infusionFields),
  ];

  test.each([
    ['a CPR event', { type: 'cpr', action: 'pause' }, 100],
    ['a titration', { ...infusionFields, kind: 'titrate' }, 200],
    ['an infusion of another drug', { ...infusionFields, drugId: 'heparin' }, 10],
    ['a dose', { ...infusionFields, kind: 'dose' }, 10],
    ['a button event', { type: 'button' }, 10],
  ])('%s (%j) is stamped at %d s', (_name, draft, expectedSeconds) => {
    const times = { tapTimeMs: getTimeMs(10), nowMs: getTimeMs(10) };

    expect(getLiveEventTimeMs(events, draft, times)).toBe(getTimeMs(expectedSeconds));
  });
});

test('a cycle that ends between a tap and its confirmation does not move the tap time', () => {
  const events = [createTestEvent('cycleEnd', 120, { type: 'cpr', action: 'cycleEnd' })];
  const times = { tapTimeMs: getTimeMs(117), nowMs: getTimeMs(123) };

  expect(getLiveEventTimeMs(events, { type: 'cpr', action: 'stop' }, times)).toBe(getTimeMs(117));
});

test('a watch shock during the rhythm picker does not move the tap time', () => {
  const events = [createTestEvent('shock', 103, { type: 'cpr', action: 'shock' })];
  const times = { tapTimeMs: getTimeMs(100), nowMs: getTimeMs(106) };

  expect(getLiveEventTimeMs(events, { type: 'cpr', action: 'rhythm' }, times)).toBe(getTimeMs(100));
});

describe('editEvent on a documented event', () => {
  function applyEdit(changes) {
    const record = createEndedRecord([createTestEvent('a', 100, { documented: true })]);
    return editEvent(record, 'a', changes, getTimeMs(9000));
  }
  const getEditedEvent = (changes) => applyEdit(changes).value.events[0];

  test.each([-1, 601])('a time of %d s in a call of 600 s is rejected', (seconds) => {
    expect(applyEdit({ occurredAtMs: getTimeMs(seconds) }).error.code).toBe('timeOutOfRange');
  });

  test.each([0, 600])('a time of %d s is accepted and marked as edited', (seconds) => {
    expect(getEditedEvent({ occurredAtMs: getTimeMs(seconds) }).isTimeEdited).toBe(true);
  });

  test('an unchanged time is not marked as edited', () => {
    expect(getEditedEvent({ occurredAtMs: getTimeMs(100) }).isTimeEdited).toBe(false);
  });

  test.each([{ occurredAtMs: getTimeMs(90) }, { label: 'Other' }])(
    '%j clears documented',
    (changes) => {
      expect(getEditedEvent(changes).documented).toBe(false);
    },
  );

  test('a changed note keeps documented', () => {
    expect(getEditedEvent({ note: 'Left humerus' }).documented).toBe(true);
  });
});
