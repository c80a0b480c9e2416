module.exports = [
  {
    name: 'first-run',
    dataset: 'freshInstall',
    async run({ captureState, tap }) {
      await captureState('disclaimer', 'A tracking aid');
      await tap('I understand');
      await captureState('home', 'No calls yet');
      await tap('History');
      await captureState('history', /^No calls yet$/);
      await tap('Back', /^Add your buttons/);
      await captureState('layout-editor', /^No buttons yet/);
      await tap('Pick from common buttons', 'Patient contact');
      await captureState('common-buttons', 'Add 1 button');
      await tap('Add 1 button', 'Back', /^Add your medications/);
      await captureState('medication-list', 'No medications yet');
      await tap('Pick from common medications', 'Fentanyl');
      await captureState('common-medications', 'Add 1 medication');
    },
  },
  {
    name: 'empty-call',
    dataset: 'freshInstall',
    async run({ captureState, tap }) {
      await tap('I understand', /^Start call/);
      await captureState('events', 'Add your first button');
      await tap('Meds');
      await captureState('meds', 'No medications logged');
      await tap('Log medication');
      await captureState('drug-picker', 'Choose medication');
      await tap('Close', 'CPR');
      await captureState('cpr', 'Start CPR');
      await tap(/^Epinephrine/);
      await captureState('epinephrine-missing', 'not in your list');
      await tap('Close', 'End call', 'End call');
      await captureState('timeline', 'No events in this call');
      await tap('Summary');
      await captureState('summary', 'Nothing to summarize');
    },
  },
];
