import { formatDose, formatRate } from '../domain/medications/format';
import { MESSAGES } from '../i18n';

/** Returns the one line that the watch shows for an event or a draft: "Fentanyl 50 mcg IV". */
export function getEventTitle(event) {
  return [event.label, formatEventValue(event)].filter(Boolean).join(' ');
}

function formatEventValue(event) {
  if (event.type === 'cpr') return MESSAGES.cpr.describeValue(event);
  if (event.kind === 'infusionStop') return MESSAGES.watch.infusionStopped;
  if (event.rate) return formatRate(event);
  return event.amount ? formatDose(event) : null;
}
