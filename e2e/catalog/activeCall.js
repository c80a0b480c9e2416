module.exports = [
  {
    name: 'active-call',
    dataset: 'traumaCall',
    async run({ advanceClock, captureState, fill, longPress, tap }) {
      await captureState('events', 'Hold a button');
      await tap('Chest tube');
      await captureState('undo-toast', 'Undo');
      await tap(/^Fentanyl/, /^Fentanyl/);
      await captureState('duplicate', 'Possible duplicate');
      await tap('Suction', 'Undo');
      await captureState('undone', 'Removed');
      await longPress('Intubation');
      await tap('−1 min');
      await fill('Note', '7.5 tube, 23 cm at the teeth');
      await captureState('note-sheet', '28/200');
      await fill('Time', '0700');
      await tap('Save');
      await captureState('time-rejected', 'must be within the call');
      await fill('Time', '0930');
      await tap('Save', 'Free text');
      await captureState('free-text', 'Save');
      await tap('Save');
      await captureState('free-text-rejected', 'cannot be blank');
      await tap('Close', 'End call');
      await captureState('end-call', 'End this call?');
      await tap('Cancel', 'Timeline');
      await captureState('timeline', 'to go');
      await tap('Back');
      await advanceClock(3 * 3600);
      await captureState('inactivity', 'New patient?');
      await tap('Back');
      await captureState('home', 'Call in progress');
      await tap(/^Start call/);
      await captureState('end-current-call', 'End current call?');
      await tap('Cancel', 'History');
      await captureState('history', /^In progress/);
    },
  },
];
