module.exports = [
  {
    name: 'medications',
    dataset: 'transferCall',
    async run({ captureState, fill, tap }) {
      await tap(/^Meds/);
      await captureState('tab', 'Running infusions');
      await tap('Titrate Norepinephrine', /^\+4/);
      await captureState('titration', /^Log Norepinephrine/);
      await tap('Stop');
      await captureState('stop', 'Stop this infusion');
      await tap(/^Log /, 'Log medication');
      await captureState('picker', 'Choose medication');
      await tap(/^Ketamine/);
      await captureState('earlier-call-prefill', 'From an earlier call');
      await tap(/change medication$/, /^Fentanyl/);
      await captureState('dose', 'Last given');
      await tap(/time and note$/);
      await captureState('time-and-note', 'Before our care');
      await tap('Back', 'More… units');
      await captureState('units', 'Other unit');
      await tap('Back');
      await fill('Amount', '2,500');
      await tap(/^Log /);
      await captureState('amount-rejected', 'could mean');
      await fill('Amount', '25');
      await tap(/^Log /);
      await captureState('stopped-infusion', 'Restart');
      await tap('Log medication');
      await fill('Search medications', 'Kcentra');
      await captureState('picker-no-match', 'Add Kcentra');
      await tap('Add Kcentra');
      await captureState('new-drug', 'Default unit');
    },
  },
  {
    name: 'medication-list',
    dataset: 'pastCalls',
    async run({ captureState, fill, tap }) {
      await tap('Settings', /^Medication list/);
      await captureState('list', 'Amiodarone');
      await tap(/^Fentanyl/);
      await captureState('editor', 'Edit medication');
      await fill('Name', 'ketamine');
      await tap('Save');
      await captureState('name-rejected', 'already in your list');
      await tap('Delete medication');
      await captureState('delete', 'Delete Fentanyl?');
    },
  },
];
