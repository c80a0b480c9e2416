export default {
  startCall: 'Start call',
  cardiacArrest: 'Cardiac arrest',
  cardiacArrestDetail: 'Starts a call with CPR running',
  returnToCall: 'Return',
  endCurrentCall: {
    title: 'End current call?',
    message: 'Only one call can run at a time. This one stays in History, ready to chart.',
    confirmLabel: 'End and start',
  },
  setupTitle: 'Before your shift',
  setupSteps: {
    buttons: { title: 'Add your buttons', subtitle: 'One tap for each thing you log' },
    drugs: { title: 'Add your medications', subtitle: 'With the units your service uses' },
    alerts: { title: 'Allow CPR alerts', subtitle: 'For cycle ends in the background' },
  },
  recentCalls: 'Recent calls',
  seeAllCalls: 'See all calls',
  noCalls: 'No calls yet. Start a call to begin logging.',
  noEndedCalls: 'This call will be listed here when you end it.',
};
