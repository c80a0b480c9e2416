import { createEvent, isCycleEnd } from '../events';
import { toIsoString } from '../time';
import { createCprDraft } from './drafts';
import { replayCprEvents } from './replay';

/** A cycleEnd logged within this delay was observed by a running app, not inferred afterwards. */
const MAX_OBSERVATION_DELAY_MS = 2000;

/**
 * Brings the derived parts of a CallRecord up to date: cycleEnd events, the cycleNumber of each CPR
 * event, and cprSession. Idempotent; the record, its events and its session keep their identity
 * where nothing changed.
 */
export function reconcileCpr(record, { nowMs, generateId }) {
  const { call, events } = record;
  const storedCycleEnds = events.filter(isCycleEnd);
  const untilMs = getReplayEndMs(call, storedCycleEnds, nowMs);
  const { session, cycleEnds, cycleNumbersById } = replayCprEvents(call.id, events, untilMs);
  const { cycleEndsById, unmatchedCycleEnds } = matchCycleEnds(storedCycleEnds, cycleEnds);

  const retainedEvents = events
    .filter((event) => !isCycleEnd(event) || cycleEndsById.has(event.id))
    .map((event) => {
      if (event.type !== 'cpr') return event;
      if (isCycleEnd(event)) return updateCycleEnd(event, cycleEndsById.get(event.id));
      return applyChanges(event, {
        cycleNumber: cycleNumbersById.get(event.id) ?? event.cycleNumber,
      });
    });
  const newEvents = unmatchedCycleEnds.map(({ cycleNumber, timeMs }) =>
    createEvent(
      { ...createCprDraft('cycleEnd'), cycleNumber },
      {
        id: generateId(),
        callId: call.id,
        occurredAtMs: timeMs,
        loggedAtMs: nowMs,
        source: 'phone',
      },
    ),
  );
  const nextEvents = retainedEvents.concat(newEvents);

  return applyChanges(record, {
    events: hasSameItems(events, nextEvents) ? events : nextEvents,
    cprSession: applyChanges(record.cprSession, session),
  });
}

/**
 * Returns the time to which the timer has run. After the device clock moves back, an observed
 * cycleEnd is kept, while those inferred from a clock that was wrongly ahead are removed.
 */
function getReplayEndMs(call, storedCycleEnds, nowMs) {
  if (call.endedAt !== null) return Date.parse(call.endedAt);

  const observedTimesMs = storedCycleEnds
    .filter(
      (event) =>
        Date.parse(event.loggedAt) - Date.parse(event.occurredAt) <= MAX_OBSERVATION_DELAY_MS,
    )
    .map((event) => Math.min(Date.parse(event.occurredAt), Date.parse(event.loggedAt)));
  return Math.max(nowMs, ...observedTimesMs);
}

/**
 * Pairs stored cycleEnd events with implied cycle ends: first by time, then by cycle number, so
 * that a note survives an edit that moves its cycle.
 */
function matchCycleEnds(storedCycleEnds, cycleEnds) {
  const cycleEndsById = new Map();

  function matchByKey(candidates, getEventKey, key) {
    const unmatchedEvents = storedCycleEnds.filter((event) => !cycleEndsById.has(event.id));
    const idsByKey = new Map(unmatchedEvents.map((event) => [getEventKey(event), event.id]));
    for (const cycleEnd of candidates) {
      if (idsByKey.has(cycleEnd[key])) cycleEndsById.set(idsByKey.get(cycleEnd[key]), cycleEnd);
    }
    return candidates.filter((cycleEnd) => !idsByKey.has(cycleEnd[key]));
  }

  const unmatchedByTime = matchByKey(cycleEnds, (event) => Date.parse(event.occurredAt), 'timeMs');
  const unmatchedCycleEnds = matchByKey(
    unmatchedByTime,
    (event) => event.cycleNumber,
    'cycleNumber',
  );
  return { cycleEndsById, unmatchedCycleEnds };
}

/** A cycleEnd whose time moves loses `documented`, like any event whose time is edited. */
function updateCycleEnd(event, { cycleNumber, timeMs }) {
  if (Date.parse(event.occurredAt) === timeMs) return applyChanges(event, { cycleNumber });
  return { ...event, cycleNumber, occurredAt: toIsoString(timeMs), documented: false };
}

/** Returns target itself when it already has every value in changes. */
function applyChanges(target, changes) {
  const isUnchanged = Object.keys(changes).every((key) => target[key] === changes[key]);
  return isUnchanged ? target : { ...target, ...changes };
}

function hasSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}
