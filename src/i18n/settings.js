export default {
  title: 'Settings',
  describeActiveLayout: (name) => `${name} is active`,
  medicationList: 'Medication list',
  display: 'Display',
  use24h: '24-hour time',
  colorScheme: 'Theme',
  colorSchemes: { system: 'System', light: 'Light', dark: 'Dark' },
  privacy: 'Privacy and disclaimer',
  deleteAllData: 'Delete all data',
  deleteAllDialog: {
    title: 'Delete all data?',
    message:
      'Every call, layout, button, medication and setting is removed from this phone and your ' +
      'watch. This cannot be undone.',
    confirmLabel: 'Delete everything',
  },
  activeCallWarning: 'The call in progress is deleted too, with everything logged in it.',
  allDataDeleted: 'All data deleted',
};
