import { advanceSession, applyCprEvent, createIdleSession, getCycleEndMs } from './session';

/** Bounds the timeline of a timer that was left running, or of a clock that was set forward. */
const MAX_CYCLE_ENDS_PER_START = 120;

/** Returns the first maxCount cycle ends of session, at or before untilMs, as { cycleNumber, timeMs }. */
export function getCycleEnds(session, { untilMs = Infinity, maxCount }) {
  if (session.state !== 'running') return [];

  const cycleEnds = [];
  let timeMs = getCycleEndMs(session);
  while (timeMs <= untilMs && cycleEnds.length < maxCount) {
    cycleEnds.push({ cycleNumber: session.cycleNumber + cycleEnds.length, timeMs });
    timeMs += session.nextCycleDurationMs;
  }
  return cycleEnds;
}

/** Returns whether event is an input of the replay. cycleEnd events are outputs only. */
export function isReplayInput(event) {
  return event.type === 'cpr' && event.action !== 'cycleEnd' && !event.deleted;
}

/**
 * Replays every input among events (in the order logged), then lets the timer run to untilMs.
 * Returns the session, the implied cycle ends, and each input's cycle number by event id.
 */
export function replayCprEvents(callId, events, untilMs) {
  const inputs = events
    .filter(isReplayInput)
    .sort((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt));
  const cycleEnds = [];
  const cycleNumbersById = new Map();
  let session = createIdleSession(callId);
  let cycleEndLimit = 0;

  function advanceTo(timeMs) {
    const maxCount = cycleEndLimit - cycleEnds.length;
    cycleEnds.push(...getCycleEnds(session, { untilMs: timeMs, maxCount }));
    session = advanceSession(session, timeMs);
  }

  for (const event of inputs) {
    advanceTo(Date.parse(event.occurredAt));
    if (session.state !== 'running') cycleEndLimit = cycleEnds.length + MAX_CYCLE_ENDS_PER_START;
    session = applyCprEvent(session, event);
    cycleNumbersById.set(event.id, session.cycleNumber);
  }
  advanceTo(untilMs);

  return { session, cycleEnds, cycleNumbersById };
}
