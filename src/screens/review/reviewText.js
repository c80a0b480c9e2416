import { getEventOffsetMs } from '../../domain/events';
import { getPreviousRateEvent } from '../../domain/medications/infusions';
import { isDateDifferent } from '../../domain/review/timelineRows';
import { formatDuration, formatShortTime, formatWithPattern } from '../../domain/time';
import { MESSAGES } from '../../i18n';

/** Returns the dose, rate or CPR values of `event`, one of `events`, or null if it has none. */
export function describeEventValues(events, event) {
  if (event.type === 'cpr') return MESSAGES.cpr.describeEvent(event);
  if (event.type !== 'medication') return null;
  return MESSAGES.medications.describeEvent(event, getPreviousRateEvent(events, event));
}

/** Returns, for example, "+03:52". */
export function formatEventOffset(call, event) {
  return `+${formatDuration(getEventOffsetMs(call, event))}`;
}

/** Returns, for example, "Saturday, Jan 9". */
export function formatDividerDate(event, timeFormat) {
  return formatWithPattern(event.occurredAt, 'dddd, MMM D', timeFormat);
}

/** Returns "09:14–10:20" or "09:14–now". */
export function formatTimeRange({ startedAt, endedAt }, timeFormat) {
  const endTime = endedAt ? formatShortTime(endedAt, timeFormat) : MESSAGES.review.now;
  return `${formatShortTime(startedAt, timeFormat)}–${endTime}`;
}

/** Returns "Jan 8", "Jan 8–9" or "Jan 31–Feb 1". */
export function formatDateRange(startedAt, endedAt, timeFormat) {
  const startDate = formatWithPattern(startedAt, 'MMM D', timeFormat);
  if (!isDateDifferent(startedAt, endedAt, timeFormat)) return startDate;
  const isSameMonth = startDate.startsWith(formatWithPattern(endedAt, 'MMM', timeFormat));
  return `${startDate}–${formatWithPattern(endedAt, isSameMonth ? 'D' : 'MMM D', timeFormat)}`;
}
