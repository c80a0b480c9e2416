import { getTimeline } from './events';
import { memoizeByReference } from './memoize';
import { SECOND_MS } from './time';

const DUPLICATE_INTERVAL_MS = 2 * SECOND_MS;

// Joules and notes are added to one event after the tap, so they do not distinguish two taps.
const CONTENT_FIELDS = ['label', 'type', 'kind', 'amount', 'unit', 'rate', 'rateUnit', 'rhythm'];

/** Returns whether two events have the same content within DUPLICATE_INTERVAL_MS. */
export function areDuplicates(first, second) {
  return (
    CONTENT_FIELDS.every((field) => first[field] === second[field]) &&
    Math.abs(Date.parse(second.occurredAt) - Date.parse(first.occurredAt)) < DUPLICATE_INTERVAL_MS
  );
}

const getDuplicateIds = memoizeByReference((events) => {
  const duplicates = getTimeline(events).filter(
    (event, index, timeline) => index > 0 && areDuplicates(timeline[index - 1], event),
  );
  return new Set(duplicates.map(({ id }) => id));
});

/**
 * Returns whether `event` repeats its predecessor in the timeline, as after a double tap. Both
 * stay logged, because only the user knows whether the second was intended.
 */
export function isPossibleDuplicate(events, event) {
  return getDuplicateIds(events).has(event.id);
}
