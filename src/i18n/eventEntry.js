import common from './common';

const formatSpan = (shiftMs) => common.formatTimeSpan(Math.abs(shiftMs));

export default {
  freeText: 'Free text',
  event: 'Event',
  eventPlaceholder: 'What happened?',
  time: 'Time',
  note: 'Note',
  priorToCare: 'Before our care',
  deleteEvent: 'Delete event',
  deleteTitle: 'Delete this event?',
  documentedCleared: 'Changed, so it is marked undocumented again. Update your chart.',
  formatDeleteMessage: (label, time) => `${label} at ${time} will be removed from this call.`,
  formatAdded: (label, time) => `Added ${label} at ${time}`,
  formatTapShift: (shiftMs) => `${formatSpan(shiftMs)} ${shiftMs < 0 ? 'before' : 'after'} the tap`,
  formatShift: (shiftMs) => `${formatSpan(shiftMs)} ${shiftMs < 0 ? 'earlier' : 'later'}`,
};
