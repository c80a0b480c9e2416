module.exports = [
  {
    name: 'settings',
    dataset: 'pastCalls',
    async run({ captureState, tap, toggleFault, withDevPanel }) {
      await withDevPanel(async () => {
        await toggleFault('App in background');
        await toggleFault('Notifications denied');
        await toggleFault('App in background');
      });
      await tap('Settings');
      await captureState('top', 'Medication list');
      await captureState('notifications-denied', 'Notifications are off');
      await captureState('bottom', 'Delete all data');
      await tap('Delete all data');
      await captureState('delete-all-data', 'Delete all data?');
      await tap('Delete everything');
      await captureState('data-deleted', 'All data deleted');
    },
  },
  {
    name: 'layouts',
    dataset: 'pastCalls',
    async run({ captureState, tap }) {
      await tap('Settings', /^Layouts/);
      await captureState('list', 'Interfacility');
      await tap('More actions for Interfacility');
      await captureState('menu', 'Duplicate');
      await tap('Delete layout');
      await captureState('delete', 'Delete “Interfacility”?');
      await tap('Cancel', 'New layout', 'Create');
      await captureState('name-rejected', 'cannot be blank');
      await tap('Close', /^Interfacility/, '2');
      await captureState('inactive-two-columns', 'do not use this layout');
      await tap('Back', /^Scene flight/);
      await captureState('editor', 'Hold and drag');
      await tap(/^Fentanyl/);
      await captureState('button-editor', 'Edit button');
      await tap(/^One-tap dose/);
      await captureState('dose-preset', /^Use /);
      await tap('Back', 'Remove button');
      await captureState('remove-button', 'Remove “Fentanyl”?');
      await tap('Cancel', 'Close', 'Add button', 'CPR');
      await captureState('new-cpr-button', 'never starts');
    },
  },
];
