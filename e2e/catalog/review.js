module.exports = [
  {
    name: 'history',
    dataset: 'pastCalls',
    async run({ captureState, fill, swipeLeft, tap }) {
      await captureState('home', 'Recent calls');
      await tap('History');
      await swipeLeft(/^Arrest in flight/);
      await captureState('swiped-row', /^22 calls/);
      await tap('Delete');
      await captureState('delete', 'cannot be undone');
      await tap('Cancel');
      await fill('Search by label', 'Burn');
      await captureState('no-match', 'No matching calls');
    },
  },
  {
    name: 'review',
    dataset: 'pastCalls',
    async run({ captureState, fill, tap }) {
      await tap(/^Scene trauma/, 'Documented: Intubation', 'Documented: Tranexamic acid');
      await captureState('timeline', '7 to go');
      await tap('Summary');
      await captureState('summary', /^Infusions/);
      await tap('Timeline', /^Edit Intubation/);
      await captureState('edit-event', '28/200');
      await tap(/^Delete/);
      await captureState('delete-event', 'Cancel');
      await tap('Cancel', 'Close', /^Edit Ketamine/);
      await captureState('edit-medication', /^Save Ketamine/);
      await tap('Close', 'Add event');
      await captureState('add-event', 'Choose what was missed');
      await tap(/^Chest tube/);
      await fill('Time', '0744');
      await captureState('add-event-time', '0/200');
      await tap(/^(Save|Add)/);
      await captureState('added-event', 'Added later');
      await tap('CPR');
      await captureState('no-cpr', 'No CPR');
      await tap(/^Undocumented/, 'Mark all shown');
      await captureState('mark-all', 'as documented?');
      await tap('Mark all');
      await captureState('all-documented', 'Everything is documented');
      await tap('More actions');
      await captureState('menu', 'Rename call');
      await tap('Rename call');
      await captureState('rename', '12/40');
      await tap('Close', 'More actions', 'Edit call times');
      await captureState('call-times', 'Edit call times');
      await fill('End', '0800');
      await tap('Save');
      await captureState('call-times-rejected', 'The end cannot be');
    },
  },
  {
    name: 'arrest-review',
    dataset: 'pastCalls',
    async run({ captureReport, captureState, tap, toggleFault, withDevPanel }) {
      await tap(/^Arrest in flight/, 'CPR');
      await captureState('timeline', 'CPR started');
      await tap(/^Edit Shock/);
      await captureState('edit-shock', '360 J');
      await tap('Close', /^Edit Cycle/);
      await captureState('edit-cycle-end', 'follows the CPR timer');
      await tap('Close', 'Add event', 'CPR event', 'Rhythm');
      await captureState('add-cpr-event', 'Asystole');
      await tap('Close', 'Discard', 'Summary');
      await captureState('summary', 'First rhythm');
      await tap('Print or share');
      await captureState('export-menu', 'Share PDF');
      await withDevPanel(async () => {
        await tap('Share PDF');
        await captureReport('report');
        await toggleFault('Printing fails');
      });
      await tap('Print or share', 'Print');
      await captureState('print-failure', 'Could not print');
    },
  },
];
