import { DAY_MS, MINUTE_MS } from './time';

/** Returns 'unreadable', 'active', 'empty', 'undocumented' or 'documented' for an IndexEntry. */
export function getEntryStatus({ isUnreadable, status, eventCount, documentedCount }) {
  if (isUnreadable) return 'unreadable';
  if (status === 'active') return 'active';
  if (eventCount === 0) return 'empty';
  return documentedCount < eventCount ? 'undocumented' : 'documented';
}

/** Counts the ended calls that have an undocumented event. */
export function countUndocumentedCalls(entries) {
  return entries.filter((entry) => getEntryStatus(entry) === 'undocumented').length;
}

/** Counts the midnights between a call's start and nowMs, in the call's own UTC offset. */
export function getAgeInDays({ startedAt, utcOffsetMinutes }, nowMs) {
  const getDayNumber = (timeMs) => Math.floor((timeMs + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
  return getDayNumber(nowMs) - getDayNumber(Date.parse(startedAt));
}
