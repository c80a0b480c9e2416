import { getEventOffsetMs } from '../../domain/events';
import { getPreviousRateEvent } from '../../domain/medications/infusions';
import { formatDuration, formatWithPattern } from '../../domain/time';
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
