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

  notification: {
    title: (cycleNumber) => `CPR cycle ${cycleNumber} ended`,
    body: (cycleNumber) => `The timer is running cycle ${cycleNumber + 1}.`,
    audibleChannel: 'CPR cycle end',
    vibrationChannel: 'CPR cycle end, sound off',
  },

  errors: {
    joulesNotInteger: () => 'Enter the energy as a whole number of joules, like 200.',
    joulesOutOfRange: ({ min, max }) => `The energy must be between ${min} and ${max} J.`,
  },
};
