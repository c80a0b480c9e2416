const RESTART_ADVICE = 'If this keeps happening, close Callstamp completely and open it again.';

export default {
  loading: 'Opening Callstamp',
  retry: 'Retry',
  formatRetryFailure: (attemptCount) => `Tried ${attemptCount} times without success.`,

  readFailure: {
    title: 'Could not open your data',
    message: 'Callstamp could not read this device’s storage. Nothing has been changed or deleted.',
    advice: RESTART_ADVICE,
  },

  callReadFailure: {
    title: 'Could not open a recent call',
    message: 'One call could not be read. Nothing has been changed or deleted.',
    advice: RESTART_ADVICE,
    skip: 'Continue without this call',
    skipTitle: 'Continue without this call?',
    skipMessage:
      'It will be listed in History as unreadable and may not open again. If it was running, ' +
      'start a new call to keep logging.',
    skipConfirm: 'Continue',
  },

  configReadFailure: {
    title: 'Could not open your setup',
    message:
      'Your layouts, medication list and settings could not be read. Your calls are stored ' +
      'separately and have not been changed.',
    advice: RESTART_ADVICE,
    skip: 'Start with a blank setup',
    skipTitle: 'Start with a blank setup?',
    skipMessage:
      'Your layouts, buttons, medication list and settings will be replaced. Your calls are ' +
      'kept. This cannot be undone.',
    skipConfirm: 'Replace setup',
  },

  newerData: {
    title: 'Update Callstamp',
    message:
      'Your calls were saved by a newer version of Callstamp, which this version cannot open. ' +
      'Nothing has been changed or deleted.',
    advice: 'Install the latest version over this one. Deleting the app would delete your calls.',
  },

  saveError: {
    title: 'Could not save event — retry',
    message:
      'What you entered is being held with its original time, and timers are still running. ' +
      'Keep Callstamp open until it is saved.',
    advice: 'If this device is full, free up some space and retry.',
  },

  crash: {
    title: 'This screen stopped working',
    activeCallMessage: 'Your call is still running, with everything you have logged.',
    message: 'Your calls and your setup have not been changed.',
    returnToCall: 'Return to call',
    returnHome: 'Return to Home',
  },

  unreadableCall: {
    rowTitle: 'Unreadable call',
    rowSubtitle: 'Its data could not be read',
    title: 'Could not open this call',
    message: 'Its data could not be read and has been left as it is. Other calls are not affected.',
    advice: RESTART_ADVICE,
    delete: 'Delete call',
    deleteTitle: 'Delete this call?',
    deleteMessage: 'Its data will be removed from this device. This cannot be undone.',
  },

  errors: {
    callNotFound: () => 'This call has been deleted.',
    callUnreadable: () => 'This call could not be read.',
    callIsActive: () => 'End the call before deleting it.',
    callAlreadyActive: () => 'Another call is running. End it first.',
    historyUnreadable: () => 'Older calls could not be read. Nothing has been deleted.',
  },
};
