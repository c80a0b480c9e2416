import { createIdleSession } from './cpr/session';
import { getProgress, getTimeline, isEnteredEvent } from './events';
import { LIMITS } from './limits';
import { accept, reject } from './result';
import { parseOptionalText } from './text';
import { floorToSecond, formatShortTime, getElapsedMs, toIsoString } from './time';

export function createCall({ id, startedAtMs, utcOffsetMinutes, layoutId, createdOn = 'phone' }) {
  const startedAt = toIsoString(startedAtMs);
  return {
    id,
    label: getDefaultCallLabel({ startedAt, utcOffsetMinutes }),
    startedAt,
    endedAt: null,
    status: 'active',
    layoutId,
    createdOn,
    utcOffsetMinutes,
    mergedIntoCallId: null,
    epinephrineDrugIds: [],
  };
}

export function createCallRecord(call) {
  return { call, events: [], cprSession: createIdleSession(call.id) };
}

export function getDefaultCallLabel({ startedAt, utcOffsetMinutes }) {
  return `Call ${formatShortTime(startedAt, { utcOffsetMinutes, use24h: true })}`;
}

export function getCallDurationMs(call, nowMs) {
  return getElapsedMs(call.startedAt, call.endedAt ?? nowMs);
}

/** Returns `{ minMs, maxMs }`, the range of valid event times. An active call ends at nowMs. */
export function getCallBounds(call, nowMs) {
  const minMs = Date.parse(call.startedAt);
  return { minMs, maxMs: minMs + getCallDurationMs(call, nowMs) };
}

/** Returns when the user last logged an event in the call, or else started it. */
export function getLastActivityAt({ call, events }) {
  return events.findLast(isEnteredEvent)?.loggedAt ?? call.startedAt;
}

/** Returns the ended record. After a clock change, endedAt still follows the start and events. */
export function endCall(record, nowMs) {
  const { call, events } = record;
  const lastEventAt = getTimeline(events).at(-1)?.occurredAt ?? call.startedAt;
  const endedAtMs = Math.max(nowMs, Date.parse(call.startedAt), Date.parse(lastEventAt));
  return { ...record, call: { ...call, status: 'ended', endedAt: toIsoString(endedAtMs) } };
}

/** Ends the call at its last event, or at its start if it has none. */
export function endCallAtLastEvent(record) {
  return endCall(record, Date.parse(record.call.startedAt));
}

/** Returns a Result with the renamed record. Blank `text` restores the default label. */
export function renameCall(record, text) {
  const parsed = parseOptionalText(text, { field: 'label', maxLength: LIMITS.callLabelLength });
  if (parsed.error) return parsed;
  const label = parsed.value ?? getDefaultCallLabel(record.call);
  return accept({ ...record, call: { ...record.call, label } });
}

/**
 * Returns a Result with the record at new times, which must contain every entered event and not
 * be in the future, compared in whole seconds. An active call ignores endedAtMs.
 */
export function setCallTimes(record, { startedAtMs, endedAtMs }, nowMs) {
  const { call, events } = record;
  const isActive = call.status === 'active';
  const startMs = floorToSecond(startedAtMs);
  const endMs = floorToSecond(isActive ? nowMs : endedAtMs);
  const eventTimesMs = getEnteredTimesMs(events);
  const firstEventMs = Math.min(...eventTimesMs);
  const lastEventMs = Math.max(...eventTimesMs);

  if (startMs > nowMs) return reject('callTimeInFuture', { field: 'start' });
  if (endMs > nowMs) return reject('callTimeInFuture', { field: 'end' });
  if (endMs < startMs) return reject('callEndBeforeStart', { field: 'end' });
  if (startMs > firstEventMs) {
    return reject('callStartAfterEvent', { field: 'start', eventMs: firstEventMs });
  }
  if (!isActive && endMs < floorToSecond(lastEventMs)) {
    return reject('callEndBeforeEvent', { field: 'end', eventMs: lastEventMs });
  }

  const startedAt = toIsoString(Math.min(startedAtMs, firstEventMs));
  const endedAt = isActive ? null : toIsoString(Math.max(endedAtMs, startedAtMs, lastEventMs));
  return accept({ ...record, call: replaceCallTimes(call, { startedAt, endedAt }) });
}

/** Returns `call` with times that the caller has validated. A default label follows startedAt. */
export function replaceCallTimes(call, { startedAt, endedAt }) {
  const hasDefaultLabel = call.label === getDefaultCallLabel(call);
  const label = hasDefaultLabel ? getDefaultCallLabel({ ...call, startedAt }) : call.label;
  return { ...call, label, startedAt, endedAt };
}

/** Returns the summary of a call that Home and History list without reading its events. */
export function createIndexEntry({ call, events }) {
  const { id, label, startedAt, endedAt, status, utcOffsetMinutes } = call;
  const medicationEvents = getTimeline(events).filter((event) => event.type === 'medication');
  const drugIds = [...new Set(medicationEvents.map((event) => event.drugId))];
  return {
    id,
    label,
    startedAt,
    endedAt,
    status,
    utcOffsetMinutes,
    ...getProgress(events),
    drugIds,
  };
}

// cycleEnd events are derived from the call's times, so they do not constrain those times.
function getEnteredTimesMs(events) {
  return getTimeline(events)
    .filter(isEnteredEvent)
    .map((event) => Date.parse(event.occurredAt));
}
