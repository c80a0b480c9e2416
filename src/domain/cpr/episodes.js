import { getTimeline } from '../events';
import { memoizeByReference } from '../memoize';
import { isReplayInput, replayCprEvents } from './replay';
import { applyCprEvent, createIdleSession, getCprStatus, isArrestOngoing } from './session';

/** In a witnessed arrest the rhythm and first shock are logged up to this long before compressions. */
const ONSET_WINDOW_MS = 120_000;

/** Splits the timeline into one range for each arrest, with the sessions at both of its ends. */
const getArrestRanges = memoizeByReference((events) => {
  const ranges = [];
  let session = createIdleSession(null);
  let precedingEvents = [];

  for (const event of getTimeline(events)) {
    const wasOngoing = isArrestOngoing(session);
    if (isReplayInput(event)) session = applyCprEvent(session, event);

    if (wasOngoing) {
      ranges.at(-1).events.push(event);
      ranges.at(-1).lastSession = session;
    } else if (isArrestOngoing(session)) {
      ranges.push({
        precedingEvents,
        events: [event],
        firstSession: session,
        lastSession: session,
      });
      precedingEvents = [];
    } else {
      precedingEvents.push(event);
    }
  }
  return ranges;
});

const getArrestEventIds = memoizeByReference(
  (events) => new Set(getArrestRanges(events).flatMap((range) => range.events.map(({ id }) => id))),
);

/**
 * Returns each arrest of the call, from the start of compressions to ROSC or Stop. An ongoing one
 * has endedAt null, and its cprTimeMs runs to call.endedAt or nowMs.
 */
export function getArrestEpisodes({ call, events }, nowMs) {
  const untilMs = call.endedAt === null ? nowMs : Date.parse(call.endedAt);
  return getArrestRanges(events).map((range) => createEpisode(range, untilMs));
}

/** Returns whether CPR was running or paused at timeMs. The time of ROSC or Stop is excluded. */
export function isDuringArrest(record, timeMs) {
  return getArrestRanges(record.events).some(
    ({ firstSession, lastSession }) =>
      timeMs >= Date.parse(firstSession.stateChangedAt) &&
      (isArrestOngoing(lastSession) || timeMs < Date.parse(lastSession.stateChangedAt)),
  );
}

/** Like isDuringArrest for an event of record, with equal times resolved by the order logged. */
export function isArrestEvent(record, event) {
  return getArrestEventIds(record.events).has(event.id);
}

/** Returns whether the CPR events that were logged before event left CPR running or paused. */
export function isLoggedDuringArrest({ call, events }, event) {
  const earlierEvents = events.slice(0, events.indexOf(event));
  const { session } = replayCprEvents(call.id, earlierEvents, Date.parse(event.loggedAt));
  return isArrestOngoing(session);
}

function createEpisode(range, untilMs) {
  const { firstSession, lastSession } = range;
  const startedAt = firstSession.stateChangedAt;
  const onsetEvents = range.precedingEvents.filter((event) => isOnsetEvent(event, startedAt));
  const events = [...onsetEvents, ...range.events];
  return {
    startedAt,
    endedAt: isArrestOngoing(lastSession) ? null : lastSession.stateChangedAt,
    outcome: getOutcome(lastSession),
    cprTimeMs: getCprStatus(lastSession, untilMs).totalMs - firstSession.accumulatedMs,
    firstRhythm: events.find((event) => event.action === 'rhythm')?.rhythm ?? null,
    shocks: events.filter((event) => event.action === 'shock'),
    events,
  };
}

function isOnsetEvent({ action, rhythm, occurredAt }, startedAt) {
  const isArrestFinding = action === 'shock' || (action === 'rhythm' && rhythm !== 'organized');
  return isArrestFinding && Date.parse(startedAt) - Date.parse(occurredAt) <= ONSET_WINDOW_MS;
}

function getOutcome(session) {
  if (isArrestOngoing(session)) return 'ongoing';
  return session.state === 'rosc' ? 'rosc' : 'stopped';
}
