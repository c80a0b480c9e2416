import moment from 'moment';

import { formatClockTime, HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/time';
import { formatCount } from './grammar';

const JUST_NOW_THRESHOLD_MS = 10 * SECOND_MS;

/** Returns "38 s", "48 min", "3 h" or "1 h 6 min", rounded down. */
function formatTimeSpan(durationMs) {
  const duration = moment.duration(durationMs);
  if (durationMs < MINUTE_MS) return `${duration.seconds()} s`;
  if (durationMs < HOUR_MS) return `${duration.minutes()} min`;
  const hours = `${Math.floor(duration.asHours())} h`;
  return duration.minutes() === 0 ? hours : `${hours} ${duration.minutes()} min`;
}

export default {
  appName: 'Callstamp',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  done: 'Done',
  moreActions: 'More actions',
  clearSearch: 'Clear search',
  alreadyAdded: 'Added',
  reminder: 'Do not enter patient-identifiable information.',
  callInProgress: 'Call in progress',
  discardTitle: 'Discard what you entered?',
  discardMessage: 'It has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  keypad: { decimalPoint: 'Decimal point', backspace: 'Backspace', placeholder: '–' },
  categories: {
    procedure: 'Procedure',
    intervention: 'Intervention',
    event: 'Event',
    medication: 'Medication shortcut',
    cpr: 'CPR',
  },
  formatTimeSpan,
  formatRelativeTime: (elapsedMs) =>
    elapsedMs < JUST_NOW_THRESHOLD_MS ? 'just now' : `${formatTimeSpan(elapsedMs)} ago`,
  formatTimeStep: (stepMs) => `${stepMs < 0 ? '−' : '+'}${formatTimeSpan(Math.abs(stepMs))}`,

  errors: {
    textBlank: ({ field }) => `The ${field} cannot be blank.`,
    textTooLong: ({ field, length, maxLength }) =>
      `The ${field} is ${formatCount(length - maxLength, 'character')} too long. ` +
      `The limit is ${maxLength}.`,
    timeUnreadable: () => 'That is not a time. Type it like 1432, 14:32:07 or 2:32 pm.',
    timeOutOfRange: ({ minMs, maxMs }, timeFormat) =>
      `The time must be within the call, between ${formatClockTime(minMs, timeFormat)} and ` +
      `${formatClockTime(maxMs, timeFormat)}.`,
    timeNotEditable: () => 'The time of a cycle end follows the CPR timer and cannot be changed.',
    callTimeInFuture: ({ field }) => `The ${field} cannot be in the future.`,
    callEndBeforeStart: () => 'The end cannot be before the start.',
    callStartAfterEvent: ({ eventMs }, timeFormat) =>
      `The start cannot be after the first event, at ${formatClockTime(eventMs, timeFormat)}.`,
    callEndBeforeEvent: ({ eventMs }, timeFormat) =>
      `The end cannot be before the last event, at ${formatClockTime(eventMs, timeFormat)}.`,
    eventLimitReached: ({ maxCount }) =>
      `Not logged: a call holds at most ${formatCount(maxCount, 'event')}. Start a new call to continue.`,
    eventNotFound: () => 'This event has been removed from the call.',
    noActiveCall: () => 'Not logged: the call has ended. Add the event from its timeline.',
    undoExpired: () => 'Too late to undo. Open the event to delete it.',
  },
};
