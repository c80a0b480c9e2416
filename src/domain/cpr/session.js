import { getElapsedMs, SECOND_MS, toIsoString } from '../time';

const INITIAL_CYCLE_DURATION_MS = 120_000;
const MAX_UNCOUNTED_CYCLE_MS = 30_000;

/** Next state by current state and action. An action without an entry does not affect the timer. */
const TRANSITIONS = {
  idle: { start: 'running', resume: 'running', rosc: 'rosc' },
  running: { pause: 'paused', pulseCheck: 'paused', rosc: 'rosc', stop: 'idle' },
  paused: { start: 'running', resume: 'running', rosc: 'rosc', stop: 'idle' },
  rosc: { start: 'running', resume: 'running' },
};

/** Returns the CprSession of a call without CPR events. docs/cpr.md describes each field. */
export function createIdleSession(callId) {
  return {
    callId,
    state: 'idle',
    stateChangedAt: null,
    cycleStartedAt: null,
    cycleNumber: 0,
    accumulatedMs: 0,
    cycleElapsedMs: 0,
    cycleDurationMs: INITIAL_CYCLE_DURATION_MS,
    nextCycleDurationMs: INITIAL_CYCLE_DURATION_MS,
    isCycleClosed: false,
  };
}

/** Returns whether session.state is running or paused. */
export function isArrestOngoing(session) {
  return session.state === 'running' || session.state === 'paused';
}

/** Returns the time at which the current cycle of a running session ends. */
export function getCycleEndMs(session) {
  return Date.parse(session.cycleStartedAt) + session.cycleDurationMs - session.cycleElapsedMs;
}

/**
 * Moves a running session past every cycle boundary at or before timeMs, in constant time.
 * Returns the same object when there is none.
 */
export function advanceSession(session, timeMs) {
  if (session.state !== 'running' || timeMs < getCycleEndMs(session)) return session;

  const firstBoundaryMs = getCycleEndMs(session);
  const laterBoundaryCount = Math.floor((timeMs - firstBoundaryMs) / session.nextCycleDurationMs);
  const lastBoundaryMs = firstBoundaryMs + laterBoundaryCount * session.nextCycleDurationMs;
  return {
    ...session,
    cycleStartedAt: toIsoString(lastBoundaryMs),
    cycleNumber: session.cycleNumber + 1 + laterBoundaryCount,
    accumulatedMs: session.accumulatedMs + getDurationSince(session.cycleStartedAt, lastBoundaryMs),
    cycleElapsedMs: 0,
    cycleDurationMs: session.nextCycleDurationMs,
  };
}

/** One replay step. Reads event.action, event.occurredAt and event.cycleSeconds. */
export function applyCprEvent(previousSession, event) {
  let session = advanceSession(previousSession, Date.parse(event.occurredAt));

  const nextState = TRANSITIONS[session.state][event.action];
  if (nextState === 'running') session = startCompressions(session, event);
  else if (nextState) session = stopCompressions(session, event, nextState);

  const isClosingAction = event.action === 'pulseCheck' || event.action === 'shock';
  return session.state === 'paused' && isClosingAction
    ? { ...session, isCycleClosed: true }
    : session;
}

/** Returns the timer values at nowMs, however long ago storedSession was derived. */
export function getCprStatus(storedSession, nowMs) {
  const session = advanceSession(storedSession, nowMs);
  const segmentMs = getDurationSince(session.cycleStartedAt, nowMs);
  return {
    state: session.state,
    cycleNumber: session.cycleNumber,
    totalMs: session.accumulatedMs + segmentMs,
    remainingMs: session.cycleDurationMs - session.cycleElapsedMs - segmentMs,
    cycleDurationMs: session.cycleDurationMs,
    stateElapsedMs: getDurationSince(session.stateChangedAt, nowMs),
  };
}

/** Returns 0 for a null timestamp, and for a timeMs before it (the device clock moved back). */
function getDurationSince(timestamp, timeMs) {
  return timestamp === null ? 0 : getElapsedMs(timestamp, timeMs);
}

function startCompressions(session, { occurredAt, cycleSeconds }) {
  const nextCycleDurationMs = cycleSeconds ? cycleSeconds * SECOND_MS : session.nextCycleDurationMs;
  const runningSession = {
    ...session,
    state: 'running',
    stateChangedAt: occurredAt,
    cycleStartedAt: occurredAt,
    nextCycleDurationMs,
  };
  if (session.state === 'paused' && !session.isCycleClosed) return runningSession;

  return {
    ...runningSession,
    cycleNumber: session.cycleNumber + (shouldReuseCycleNumber(session) ? 0 : 1),
    cycleElapsedMs: 0,
    cycleDurationMs: nextCycleDurationMs,
    isCycleClosed: false,
  };
}

/** A check shortly after a boundary belongs to the cycle that ended, so it does not add a cycle. */
function shouldReuseCycleNumber({ state, cycleElapsedMs, cycleDurationMs }) {
  const thresholdMs = Math.min(MAX_UNCOUNTED_CYCLE_MS, cycleDurationMs / 4);
  return state === 'paused' && cycleElapsedMs <= thresholdMs;
}

function stopCompressions(session, { occurredAt }, state) {
  const segmentMs = getDurationSince(session.cycleStartedAt, Date.parse(occurredAt));
  return {
    ...session,
    state,
    stateChangedAt: occurredAt,
    cycleStartedAt: null,
    accumulatedMs: session.accumulatedMs + segmentMs,
    cycleElapsedMs: session.cycleElapsedMs + segmentMs,
  };
}
