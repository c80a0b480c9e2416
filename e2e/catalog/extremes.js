module.exports = [
  {
    // Four columns, 12-hour time and a ten-hour call across midnight.
    name: 'longest-values',
    dataset: 'longestValues',
    async run({ captureState, tap }) {
      await tap(/^Methylprednisolone bolus/);
      await captureState('events', 'Undo');
      await tap(/^Meds/);
      await captureState('meds', 'Running infusions');
      await tap(/^Titrate/);
      await captureState('titration', 'Running at');
      await tap(/time and note$/, '−5 min');
      await captureState('time-and-note', '0/200');
      await tap('Close', 'Discard', 'CPR', 'Start CPR', /^Shock/);
      await captureState('cpr', '200 J');
      await tap('Back');
      await captureState('home', 'Call in progress');
      await tap('Settings', /^Layouts/);
      await captureState('layouts', 'New layout');
      await tap(/^Pediatric/);
      await captureState('layout-editor', 'Hold and drag');
      await tap(/^Call in progress/, 'End call');
      await captureState('end-call', 'End this call?');
      await tap('End call');
      await captureState('timeline', 'to go');
      await tap('Summary');
      await captureState('summary', /^Infusions/);
      await tap('More actions', 'Edit call times');
      await captureState('call-times', 'Edit call times');
      await tap('Close', 'Back', 'History');
      await captureState('history', /^1 call/);
    },
  },
  {
    name: 'limits',
    dataset: 'limitsReached',
    async run({ captureState, fill, tap }) {
      await tap('Button 2');
      await captureState('events', 'a call holds');
      await tap('Timeline', 'Meds');
      await captureState('timeline-no-meds', 'No medications');
      await tap('Back', 'Back', 'Settings', /^Layouts/, 'New layout');
      await captureState('layouts', 'You can keep 20');
      await tap(/^My layout/, 'Add button');
      await captureState('buttons', 'A layout holds');
      await tap('Back', 'Back', /^Medication list/, 'Add medication');
      await fill('Name', 'Kcentra');
      await tap('Save');
      await captureState('medications', 'Your list can hold');
    },
  },
];
