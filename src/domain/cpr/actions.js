const PRIMARY_ACTIONS = { idle: 'start', running: 'pause', paused: 'resume', rosc: 'resume' };

const SECONDARY_ACTIONS = {
  idle: ['pulseCheck', 'shock', 'rhythm', 'rosc'],
  running: ['pulseCheck', 'shock', 'rhythm', 'rosc', 'stop'],
  paused: ['pulseCheck', 'shock', 'rhythm', 'rosc', 'stop'],
  rosc: ['pulseCheck', 'shock', 'rhythm'],
};

/** Returns the action that the Start/Pause/Resume control logs in a session state. */
export function getPrimaryAction(state) {
  return PRIMARY_ACTIONS[state];
}

/** Returns whether the live controls offer action in a session state. */
export function isActionOffered(state, action) {
  return action === PRIMARY_ACTIONS[state] || SECONDARY_ACTIONS[state].includes(action);
}
