import { getFieldName } from '../../domain/medications/entry';
import { formatDose, formatQuantity, formatRate } from '../../domain/medications/format';
import { formatShortTime } from '../../domain/time';
import { MESSAGES } from '../../i18n';
import { joinDetails } from '../../i18n/grammar';

/** Returns `{ text, isWarning? }` naming the source of the number in entry, or null. */
export function getEntryCaption({ entry, course }, { target, timeFormat }) {
  const messages = MESSAGES.medications.sheet;
  if (entry.kind === 'titrate' || entry.kind === 'infusionStop') {
    return getRunningCaption(entry, course, timeFormat);
  }

  const fieldName = getFieldName(entry.kind);
  const field = entry[fieldName];
  const source = entry.sources[fieldName];
  if (target.mode === 'edit' && fieldName === 'amount' && field.text === '') {
    return { text: MESSAGES.medications.amountNotEntered, isWarning: true };
  }
  if (!source) return null;
  if (source.callId === target.callId) return getLastEntryCaption(source, field, timeFormat);
  if (!field.isPrefilled) return null;
  return source.isPreset
    ? { text: messages.fromPreset }
    : { text: messages.fromEarlierCall, isWarning: true };
}

function getRunningCaption(entry, course, timeFormat) {
  const messages = MESSAGES.medications.sheet;
  if (!course) return { text: messages.notRunning, isWarning: true };

  const { lastRateEvent } = course;
  const isUnitVisible = entry.kind === 'titrate' && entry.rate.unit === lastRateEvent.rateUnit;
  const rate = isUnitVisible ? formatQuantity(lastRateEvent.rate) : formatRate(lastRateEvent);
  return {
    text: messages.formatRunning(rate, formatShortTime(lastRateEvent.occurredAt, timeFormat)),
  };
}

// Once field differs from source, the caption states the earlier value too.
function getLastEntryCaption(source, field, timeFormat) {
  const messages = MESSAGES.medications.sheet;
  const time = formatShortTime(source.occurredAt, timeFormat);
  const isChanged = !field.isPrefilled || field.text !== field.stepBaseText;
  const text =
    source.rate === null
      ? joinDetails(messages.formatLastGiven(time), isChanged && formatDose(source))
      : joinDetails(messages.formatLastRate(time), isChanged && formatRate(source));
  return { text };
}
