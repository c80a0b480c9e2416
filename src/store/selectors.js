/** Selects the active CallRecord from the call store's state, or null. */
export function selectActiveRecord(state) {
  return state.records[state.activeCallId] ?? null;
}

/** Selects the active Call, whose identity does not change when an event is logged. */
export function selectActiveCall(state) {
  return selectActiveRecord(state)?.call ?? null;
}

const NO_EVENTS = [];

/** Selects the active call's events, or a constant empty array. */
export function selectActiveEvents(state) {
  return selectActiveRecord(state)?.events ?? NO_EVENTS;
}

export function selectHasActiveCall(state) {
  return state.activeCallId !== null;
}
