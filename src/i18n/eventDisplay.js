import { formatRate } from '../domain/medications/format';
import { getPreviousRateEvent } from '../domain/medications/infusions';
import cpr from './cpr';
import medications from './medications';

/** Returns the value that follows an event's label, such as "50 mcg IV" or "200 J", or null. */
export function formatEventValue(events, event) {
  if (event.type === 'cpr') return cpr.describeValue(event);
  if (event.type !== 'medication') return null;
  return medications.describeEventBriefly(event, getPreviousRateEvent(events, event));
}

/** Omits a titration's previous rate, which a truncated row would show as the current one. */
export function formatCompactEventValue(events, event) {
  return event.kind === 'titrate' ? `→ ${formatRate(event)}` : formatEventValue(events, event);
}

/** Returns the label with its value: "Fentanyl 50 mcg IV". */
export function formatEventTitle(events, event) {
  return [event.label, formatEventValue(events, event)].filter(Boolean).join(' ');
}
