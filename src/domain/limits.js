export const LIMITS = {
  callLabelLength: 40,
  eventLabelLength: 60,
  noteLength: 200,
  layoutNameLength: 30,
  buttonLabelLength: 24,
  drugNameLength: 40,
  eventsPerCall: 1500,
  layoutCount: 20,
  buttonsPerLayout: 60,
  drugCount: 200,
  maxQuantity: 99999,
  columns: { min: 2, max: 4 },
  cycleSeconds: { min: 30, max: 300 },
  metronomeBpm: { min: 90, max: 130 },
  joules: { min: 1, max: 999 },
};

export const UNDO_TIMEOUT_MS = 5000;

/** A second touch within this interval is treated as part of the first. */
export const DOUBLE_TAP_INTERVAL_MS = 300;
