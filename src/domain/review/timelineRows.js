import { isPossibleDuplicate } from '../duplicates';
import { DAY_MS, MINUTE_MS } from '../time';

const MARK_PREDICATES = {
  priorToCare: (event) => event.isPriorToCare,
  addedLater: (event) => event.isAddedLater,
  timeEdited: (event) => event.isTimeEdited,
  possibleDuplicate: (event, events) => isPossibleDuplicate(events, event),
  fromWatch: (event) => event.source === 'watch',
};

/**
 * Returns `{ event, hasDateDivider }` for each of the sorted `events`. A divider precedes an event
 * whose date differs from that of the previous one, or for the first from that of the call's start.
 */
export function createTimelineRows(call, events) {
  return events.map((event, index) => {
    const previousTime = events[index - 1]?.occurredAt ?? call.startedAt;
    return { event, hasDateDivider: isDateDifferent(previousTime, event.occurredAt, call) };
  });
}

/** Returns whether two ISO times fall on different calendar dates at utcOffsetMinutes. */
export function isDateDifferent(firstTime, secondTime, { utcOffsetMinutes }) {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const getDayIndex = (time) => Math.floor((Date.parse(time) + offsetMs) / DAY_MS);
  return getDayIndex(firstTime) !== getDayIndex(secondTime);
}

/** Returns the names of the marks that say how `event` differs from one live tap on the phone. */
export function getEventMarks(events, event) {
  return Object.keys(MARK_PREDICATES).filter((name) => MARK_PREDICATES[name](event, events));
}
