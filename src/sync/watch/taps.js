import { UNDO_TIMEOUT_MS } from '../../domain/limits';
import { SECOND_MS, toIsoString } from '../../domain/time';
import { getOperationTitle, getWatchDisplay } from './display';

// Each transition returns the next watch state, or `state` itself when the tap is ignored.

export function startCall(state, { id, tapTimeMs, utcOffsetMinutes }) {
  const { isConfigured, call } = getWatchDisplay(state);
  if (!isConfigured || call) return state;

  const payload = {
    operation: 'start',
    call: { id, startedAt: toIsoString(tapTimeMs), utcOffsetMinutes },
  };
  return enqueueOperation(state, { kind: 'callState', payload });
}

export function logButton(state, { callId, eventId, button, tapTimeMs, nowMs }) {
  const payload = { operation: 'log', callId, eventId, occurredAt: toIsoString(tapTimeMs), button };
  return enqueueLog(state, { kind: 'event', payload }, nowMs);
}

export function logCpr(state, { callId, eventId, action, rhythm, tapTimeMs, nowMs }) {
  const { cprSession, lastCprEventAt, settings } = getWatchDisplay(state);
  const startsCompressions = action === 'start' || action === 'resume';
  const startAction = cprSession?.state === 'idle' ? 'start' : 'resume';
  // The phone replays CPR events by time, so an earlier one would not take effect.
  const occurredAtMs = lastCprEventAt ? Math.max(tapTimeMs, Date.parse(lastCprEventAt)) : tapTimeMs;

  const payload = {
    operation: 'log',
    callId,
    eventId,
    occurredAt: toIsoString(occurredAtMs),
    action: startsCompressions ? startAction : action,
    rhythm: action === 'rhythm' ? rhythm : null,
    cycleSeconds: startsCompressions ? settings.cycleSeconds : null,
  };
  return enqueueLog(state, { kind: 'cpr', payload }, nowMs);
}

/**
 * The lower bound keeps Undo from reopening when the clock moves back. It allows for a nowMs from
 * the one-second tick that preceded the tap.
 */
export function canUndoTap(lastTap, nowMs) {
  return lastTap !== null && nowMs >= lastTap.loggedAtMs - SECOND_MS && nowMs < lastTap.expiresAtMs;
}

export function undoLastTap(state, nowMs) {
  if (!canUndoTap(getWatchDisplay(state).lastTap, nowMs)) return state;

  const { callId, eventId, previousCprSession } = state.lastTap;
  const payload = { operation: 'undo', callId, eventId };
  return enqueueOperation(state, { kind: 'event', payload, previousCprSession });
}

function enqueueOperation(state, operation) {
  const payload = { ...operation.payload, sequenceNumber: state.nextSequenceNumber };
  return {
    ...state,
    nextSequenceNumber: state.nextSequenceNumber + 1,
    outbox: [...state.outbox, { ...operation, payload }],
    lastTap: null,
  };
}

function enqueueLog(state, operation, nowMs) {
  const lastTap = {
    callId: operation.payload.callId,
    eventId: operation.payload.eventId,
    title: getOperationTitle(operation),
    loggedAtMs: nowMs,
    expiresAtMs: nowMs + UNDO_TIMEOUT_MS,
    // The watch has no event log to replay, so Undo of a CPR action restores this session.
    previousCprSession: operation.kind === 'cpr' ? getWatchDisplay(state).cprSession : null,
  };
  return { ...enqueueOperation(state, operation), lastTap };
}
