import common from './common';

const formatSpan = (shiftMs) => common.formatTimeSpan(Math.abs(shiftMs));

export default {
  freeText: 'Free text',
  event: 'Event',
  eventPlaceholder: 'What happened?',
  time: 'Time',
  note: 'Note',
  priorToCare: 'Before our care',
  moveTimeToNote: 'Put time in note',
  extendCall: { start: 'Move call start', end: 'Move call end' },
  deleteEvent: 'Delete event',
  deleteTitle: 'Delete this event?',
  documentedCleared: 'Changed, so it is marked undocumented again. Update your chart.',
  formatDeleteMessage: (title, time) => `${title} at ${time} will be removed from this call.`,
  formatAdded: (title, time) => `Added ${title} at ${time}`,
  formatTimeNote: (time) => `At ${time}`,
  formatTapShift: (shiftMs) => `${formatSpan(shiftMs)} ${shiftMs < 0 ? 'before' : 'after'} the tap`,
  formatShift: (shiftMs) => `${formatSpan(shiftMs)} ${shiftMs < 0 ? 'earlier' : 'later'}`,
};
