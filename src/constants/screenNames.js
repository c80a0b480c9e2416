export const SCREEN_NAMES = {
  home: 'Home',
  activeCall: 'ActiveCall',
  callReview: 'CallReview',
  history: 'History',
  settings: 'Settings',
  layoutList: 'LayoutList',
  layoutEditor: 'LayoutEditor',
  medicationList: 'MedicationList',
  watchStatus: 'WatchStatus',
};
