import { joinDetails } from './grammar';

const RHYTHM_NAMES = {
  VF: 'VF',
  pVT: 'pVT',
  PEA: 'PEA',
  asystole: 'Asystole',
  organized: 'Organized',
};

const formatJoules = (joules) => `${joules} J`;
const formatCycle = (cycleNumber) => `Cycle ${cycleNumber}`;

/** Returns "200 J", "VF", or null for a CPR event without a value. */
function describeValue({ joules, rhythm }) {
  if (joules) return formatJoules(joules);
  return rhythm ? RHYTHM_NAMES[rhythm] : null;
}

export default {
  rhythms: RHYTHM_NAMES,
  actions: {
    start: 'Start CPR',
    pause: 'Pause CPR',
    resume: 'Resume CPR',
    pulseCheck: 'Pulse check',
    shock: 'Shock',
    rhythm: 'Rhythm',
    rosc: 'ROSC',
    stop: 'Stop CPR',
  },
  formatJoules,
  formatCycle,
  describeValue,
  describeEvent: (event) =>
    joinDetails(describeValue(event), event.cycleNumber > 0 && formatCycle(event.cycleNumber)),

  timer: {
    name: 'CPR',
    countdownLabel: 'Cycle time left',
    pauseLabel: 'Time paused',
    roscLabel: 'Time since ROSC',
    stopLabel: 'Time since CPR stopped',
    ready: 'Ready',
    cycleLength: 'per cycle',
    leftInCycle: 'left in cycle',
    cycleEnding: 'Cycle ending',
    paused: 'Paused',
    rosc: 'ROSC',
    sinceRosc: 'since ROSC',
    stopped: 'Stopped',
    sinceStop: 'since stop',
    pausedName: 'CPR paused',
  },
  totalTime: 'Total CPR time',
  sinceEpinephrine: 'Since epinephrine',
  shocks: 'Shocks',
  noValue: '–',
  noneLogged: 'None logged',
  metronome: 'Metronome',
  metronomeMuted: 'Sound is off in Settings, so the metronome is silent.',

  epinephrine: 'Epinephrine',
  repeat: 'Repeat',
  nothingToRepeat: 'No dose yet',
  duringCprOnly: 'During CPR only',
  joulesMissing: 'No joules entered',
  formatLastValue: (value) => `Last ${value}`,

  otherJoules: 'Other…',
  shockEnergy: 'Shock energy',
  joules: 'Joules',
  joulesUnit: 'J',
  optional: 'Optional',
  rhythmDescriptions: {
    VF: 'Ventricular fibrillation',
    pVT: 'Pulseless VT',
    PEA: 'Pulseless electrical activity',
  },

  idleHint: 'Cues at 10 s left and at the end of each cycle',
  formatStarted: (time) => `CPR started ${time}`,
  formatFirstRhythm: (rhythm) => `first rhythm ${RHYTHM_NAMES[rhythm]}`,
  formatOutcome: (state, time) => (state === 'rosc' ? `ROSC ${time}` : `stopped ${time}`),
  clockBehind: 'The device clock moved back. The timer and cues are on hold; logging still works.',
  inactivity: {
    question: 'No entry for an hour. Is CPR still running?',
    yes: 'Yes',
    no: 'No',
  },

  stopDialog: {
    title: 'Stop CPR?',
    message: 'This ends the arrest without ROSC. The call stays open.',
  },

  formatCue: ({ kind, cycleNumber }) =>
    kind === 'warning' ? `10 s left in cycle ${cycleNumber}` : `Cycle ${cycleNumber} ended`,

  eventSheet: {
    addTitle: 'Add CPR event',
    endTitle: 'When did CPR end?',
    action: 'CPR event',
    formatCycleEndNotice: (time) => `Ended at ${time}. This time follows the CPR timer.`,
  },

  settings: {
    title: 'CPR',
    cycleLength: 'Cycle length',
    formatSeconds: (seconds) => `${seconds} s`,
    formatSecondsRange: ({ min, max }) => `${min}–${max} s`,
    seconds: 'Seconds',
    metronomeRate: 'Metronome rate',
    formatRateRange: ({ min, max }) => `${min}–${max} a minute`,
    beatsPerMinute: 'Beats a minute',
    formatDecrease: (label) => `Decrease ${label.toLowerCase()}`,
    formatIncrease: (label) => `Increase ${label.toLowerCase()}`,
    pendingCycleLength: 'The new length applies to cycles that begin after you next resume CPR.',
    sound: 'Sound',
    soundOnDescription: 'Cues and metronome',
    soundOffDescription: 'Cues still vibrate and show on screen',
    testCues: 'Test the cues',
    cueNames: { warning: '10 s left', cycleEnd: 'Cycle end' },
    notificationsOff: 'Notifications are off. Cycle cues work only while the app is open.',
    turnOn: 'Turn on',
  },

  notification: {
    formatTitle: (cycleNumber) => `CPR cycle ${cycleNumber} ended`,
    formatBody: (cycleNumber) => `The timer is running cycle ${cycleNumber + 1}.`,
    audibleChannel: 'CPR cycle end',
    vibrationChannel: 'CPR cycle end, sound off',
  },

  errors: {
    notInteger: ({ min, max }) => `Enter a whole number from ${min} to ${max}.`,
    integerOutOfRange: ({ min, max }) => `The value must be between ${min} and ${max}.`,
    cprActionMissing: () => 'Choose what happened.',
    rhythmMissing: () => 'Choose a rhythm.',
  },
};
