import { getPreviousRateEvent } from '../../domain/medications/infusions';
import { MESSAGES } from '../../i18n';

/** Returns the value that follows an event's label, such as "50 mcg IV" or "200 J", or null. */
export function formatEventValue(events, event) {
  if (event.type === 'cpr') return MESSAGES.cpr.describeValue(event);
  if (event.type !== 'medication') return null;
  return MESSAGES.medications.describeEventBriefly(event, getPreviousRateEvent(events, event));
}

/** Returns the label with its value: "Fentanyl 50 mcg IV". */
export function formatEventTitle(events, event) {
  return [event.label, formatEventValue(events, event)].filter(Boolean).join(' ');
}
