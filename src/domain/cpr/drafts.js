/** The label stored on the event of each action. */
const ACTION_LABELS = {
  start: 'CPR started',
  pause: 'CPR paused',
  resume: 'CPR resumed',
  pulseCheck: 'Pulse check',
  shock: 'Shock',
  rhythm: 'Rhythm',
  rosc: 'ROSC',
  stop: 'CPR stopped',
  cycleEnd: 'Cycle ended',
};

export const CPR_ACTIONS = Object.keys(ACTION_LABELS);
export const RHYTHMS = ['VF', 'pVT', 'PEA', 'asystole', 'organized'];

/**
 * Returns the EventDraft of a CPR action. Values that the action does not use are null.
 * reconcileCpr assigns cycleNumber.
 */
export function createCprDraft(action, { joules = null, rhythm = null, cycleSeconds = null } = {}) {
  return {
    type: 'cpr',
    label: ACTION_LABELS[action],
    category: 'cpr',
    action,
    cycleNumber: 0,
    joules: action === 'shock' ? joules : null,
    rhythm: action === 'rhythm' ? rhythm : null,
    cycleSeconds: action === 'start' || action === 'resume' ? cycleSeconds : null,
  };
}
