import { formatCount } from './grammar';

const formatWatchEvents = (count) => formatCount(count, 'watch event');

export default {
  title: 'Watch',
  recoveredCallLabel: 'Recovered from watch',
  infusionStopped: 'stopped',
  formatButtonCount: (count) => (count === 0 ? 'No buttons' : formatCount(count, 'button')),

  statuses: {
    unpaired: {
      badge: 'None paired',
      title: 'No watch paired',
      message:
        'Install Callstamp on an Apple Watch or Wear OS watch that is paired with this phone. ' +
        'Everything on the phone works without one.',
    },
    unreachable: {
      badge: 'Out of reach',
      title: 'Watch out of reach',
      message:
        'Bring the watch near and open Callstamp on it. It keeps what you log meanwhile and ' +
        'sends it with the original times.',
    },
    updating: {
      badge: 'Updating',
      title: 'Updating the watch',
      message: 'Open Callstamp on the watch to receive your buttons and settings.',
    },
    current: {
      badge: 'Up to date',
      title: 'Watch is up to date',
      message: 'It has your current buttons and settings.',
    },
  },

  buttonsSection: 'Buttons on the watch',
  noButtons:
    'No buttons yet. Edit a button and turn on “Show on watch”. Start call and CPR work without any.',
  amountNeeded: 'Logs the time. Enter the amount on the phone.',
  chooseButtons: 'Choose watch buttons',
  cueHint: 'Keep the phone near during CPR. Cycle alerts on a watch can arrive late.',

  notices: {
    parallelCall: {
      formatTitle: () => 'The watch is in a separate call',
      formatMessage: () =>
        'A call was started on each device while they were apart. Is it the same patient?',
    },
    separateCall: {
      formatTitle: () => 'The watch logged a separate call',
      formatMessage: () =>
        'It overlaps a call on this phone. Merge them if they are the same patient.',
    },
    recoveredCall: {
      formatTitle: (count) => `${formatWatchEvents(count)} recovered`,
      formatMessage: (count) =>
        `The watch was still in a call that had ended or been deleted. Choose where ${
          count === 1 ? 'this event belongs' : 'these events belong'
        }.`,
    },
    lateEvents: {
      formatTitle: (count) => `${formatWatchEvents(count)} arrived late`,
      formatMessage: (count) =>
        `${count === 1 ? 'It was' : 'They were'} added to the call’s timeline after it ended, with ` +
        `the original ${count === 1 ? 'time' : 'times'}. Check your chart.`,
    },
    invalidEntry: {
      formatTitle: (count) =>
        `${formatCount(count, 'watch entry', 'watch entries')} could not be read`,
      formatMessage: () =>
        'Check the timeline for a missing or extra event, and update Callstamp on both devices.',
    },
  },
  noticesTitle: 'From your watch',
  devices: { phone: 'Phone', watch: 'Watch' },
  samePatient: 'Same patient: merge',
  newPatient: 'New patient: end the earlier call',
  continueWatchCall: 'New patient: continue the watch call',
  endWatchCall: 'End the watch call',
  mergeInto: 'Merge into…',
  keepSeparate: 'Keep separate',
  dismiss: 'Dismiss',

  endDialog: {
    phoneTitle: 'End the phone’s call?',
    watchTitle: 'End the watch’s call?',
    phoneFirst: 'It started first. The watch’s call continues on both devices.',
    watchFirst: 'It started first. The phone’s call continues on both devices.',
    watchOnly: 'Its timers stop on the watch. The call stays in History.',
  },

  merge: {
    pickerSubtitle: 'Choose the same patient’s call',
    sourceSection: 'Move the events of',
    targetsSection: 'Into (nearest in time first)',
    showMore: 'Show more calls',
    noTargets: 'There is no other call to merge into.',
    formatTitle: (label) => `Merge into “${label}”?`,
    message: 'The watch’s events move into that call with their own times. This cannot be undone.',
    endsRunningCall: 'That call has ended, so the call on the watch ends too.',
    confirm: 'Merge',
    formatDone: (label) => `Merged into “${label}”`,
  },

  errors: {
    mergeUnavailable: () => 'Not merged: one of the calls could not be opened. Nothing changed.',
    mergeTooLarge: ({ maxCount }) =>
      `Not merged: a call holds at most ${formatCount(maxCount, 'event')}. Both calls are kept.`,
    watchCallUnavailable: () => 'The watch’s call could not be continued. It is still in History.',
  },
};
