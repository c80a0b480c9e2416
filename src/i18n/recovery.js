const RESTART_ADVICE = 'If this keeps happening, close Callstamp completely and open it again.';
const CRASH_TITLE = 'This screen stopped working';

export default {
  loading: 'Opening Callstamp',
  retry: 'Retry',
  formatRetryFailure: (attemptCount) =>
    attemptCount > 1 ? `Tried ${attemptCount} times without success.` : null,

  readFailure: {
    title: 'Could not open your data',
    message: 'Callstamp could not read this device’s storage. Nothing has been changed or deleted.',
    advice: RESTART_ADVICE,
    fallback: {
      label: 'Try to repair',
      title: 'Try to repair?',
      message:
        'Callstamp will rebuild the part it cannot read. Your calls and your setup are kept.',
      confirmLabel: 'Repair',
    },
  },

  callReadFailure: {
    title: 'Could not open a call',
    message: 'One of your calls could not be read. Nothing has been changed or deleted.',
    advice: RESTART_ADVICE,
    fallback: {
      label: 'Continue without this call',
      title: 'Continue without this call?',
      message:
        'It will be listed in History as unreadable and may not open again. If it was running, ' +
        'start a new call to keep logging.',
      confirmLabel: 'Continue',
    },
  },

  configReadFailure: {
    title: 'Could not open your setup',
    message:
      'Your layouts, medication list and settings could not be read. Your calls are stored ' +
      'separately and have not been changed.',
    advice: RESTART_ADVICE,
    fallback: {
      label: 'Start with a blank setup',
      title: 'Start with a blank setup?',
      message:
        'Your layouts, buttons, medication list and settings will be replaced. Your calls are ' +
        'kept. This cannot be undone.',
      confirmLabel: 'Replace',
    },
  },

  newerData: {
    title: 'Update Callstamp',
    message:
      'Your calls were saved by a newer version of Callstamp, and this one cannot open them. ' +
      'Nothing has been changed or deleted.',
    advice: 'Install the latest version over this one. Deleting the app would delete your calls.',
  },

  saveError: {
    title: 'Could not save event — retry',
    message:
      'What you entered keeps its original time, and timers are still running. ' +
      'Keep Callstamp open until it is saved.',
    advice: 'If this device is full, free up some space and retry.',
  },

  crash: {
    title: CRASH_TITLE,
    message: 'Your calls and your setup have not been changed.',
    returnLabel: 'Return to Home',
  },

  crashDuringCall: {
    title: CRASH_TITLE,
    message: 'Your call is still running, with everything you have logged.',
    returnLabel: 'Return to call',
    fallback: {
      label: 'End call',
      title: 'End this call?',
      message: 'Its events are kept in History and its timers stop. You can then start a new call.',
      confirmLabel: 'End call',
    },
  },

  unreadableCall: {
    rowTitle: 'Unreadable call',
    rowSubtitle: 'Its data could not be read',
    title: 'Could not open this call',
    message: 'Its data could not be read and has been left as it is. Other calls are not affected.',
    advice: RESTART_ADVICE,
    deleteLabel: 'Delete call',
    deletion: {
      title: 'Delete this call?',
      message: 'Its data will be removed from this device. This cannot be undone.',
      confirmLabel: 'Delete',
    },
  },

  errors: {
    callNotFound: () => 'This call has been deleted.',
    callUnreadable: () => 'This call could not be read.',
    callIsActive: () => 'End the call before deleting it.',
    callAlreadyActive: () => 'Another call is running. End it first.',
    historyUnreadable: () => 'Older calls could not be read. Nothing has been deleted.',
  },
};
