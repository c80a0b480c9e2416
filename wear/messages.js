/** Text that only the watch shows. Text shared with the phone is in src/i18n. */
export const WATCH_MESSAGES = {
  startCall: 'Start call',
  phoneReachable: 'Phone connected',
  phoneUnreachable: 'Phone out of reach',
  formatPendingCount: (count) => `${count} waiting to send`,
  allowAlerts: 'Allow CPR alerts',
  noButtons: 'No watch buttons yet. Turn on “Show on watch” in Layouts on your phone.',
  recentEvents: 'Last events',
  undo: 'Undo',
  removed: 'Removed',
  notRemoved: 'Not removed',
  retry: 'Retry',

  cpr: {
    actions: {
      start: 'Start',
      pause: 'Pause',
      resume: 'Resume',
      pulseCheck: 'Pulse\ncheck',
      shock: 'Shock',
      rosc: 'ROSC',
    },
    formatTotal: (duration) => `Total ${duration}`,
  },

  setup: { title: 'Open Callstamp on your phone' },

  readFailure: { title: 'Could not load', message: 'Nothing was deleted.' },

  saveFailure: {
    title: 'Could not save',
    timeIsKept: 'Retry keeps the original time.',
    discard: 'Discard',
    callChanged: 'The call has changed. Add this on your phone.',
  },
};
