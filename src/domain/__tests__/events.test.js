import * as fc from 'fast-check';

import {
  createFreeTextDraft,
  getButtonUsage,
  getEventOffsetMs,
  getRecentEvents,
  getTimeline,
} from '../events';
import { createActiveRecord, createTestEvent } from './recordFixtures';

const getIds = (events) => events.map((event) => event.id);

test('the timeline sorts by time, then by the order logged', () => {
  const events = [createTestEvent('c', 9), createTestEvent('b', 5), createTestEvent('a', 5)];

  expect(getIds(getTimeline(events))).toEqual(['b', 'a', 'c']);
});

test('the timeline omits deleted events', () => {
  expect(getTimeline([createTestEvent('a', 1, { deleted: true })])).toEqual([]);
});

test('a backdated event is the most recent one', () => {
  const events = [createTestEvent('a', 60), createTestEvent('backdated', 5)];

  expect(getIds(getRecentEvents(events, 1))).toEqual(['backdated']);
});

test('the usage of a button has its count and its latest time', () => {
  const events = [60, 5].map((seconds) => createTestEvent('e', seconds, { buttonId: 'suction' }));

  expect(getButtonUsage(events).get('suction')).toEqual({
    count: 2,
    lastOccurredAt: events[0].occurredAt,
  });
});

test('the offset of an event before the start is 0', () => {
  expect(getEventOffsetMs(createActiveRecord().call, createTestEvent('a', -30))).toBe(0);
});

describe('createFreeTextDraft', () => {
  test('overflow starts at a word boundary', () => {
    const { value } = createFreeTextDraft(`${'word '.repeat(11)}tourniquet applied`);

    expect(value).toMatchObject({ label: 'word '.repeat(11).trim(), note: 'tourniquet applied' });
  });

  test('overflow does not split a surrogate pair', () => {
    expect(createFreeTextDraft('🚁'.repeat(61)).value.note).toBe('🚁');
  });

  test('261 characters are rejected', () => {
    expect(createFreeTextDraft('x'.repeat(261)).error.code).toBe('textTooLong');
  });

  test('label and note hold every character, within their limits', () => {
    const unit = fc.constantFrom(...'abcdefghij ');
    const texts = fc.string({ unit, maxLength: 259, size: 'max' }).map((text) => `x${text}`);

    fc.assert(
      fc.property(texts, (text) => {
        const { label, note } = createFreeTextDraft(text).value;
        const storedText = label.slice(0, 60) + (note ?? '').slice(0, 200);
        expect(storedText.replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
