import { endCall, replaceCallTimes } from '../calls';
import { LIMITS } from '../limits';
import { accept, reject } from '../result';

// A merge is three writes: markMergeSource, addMergedEvents, emptyMergeSource. The last two are
// idempotent, so launch repeats them after an interruption.

/** Returns a Result with `source` ended and pointing to `target`. */
export function markMergeSource(source, target) {
  const isAlreadyMerged = source.call.mergedIntoCallId || target.call.mergedIntoCallId;
  if (isAlreadyMerged || source.call.id === target.call.id) return reject('mergeUnavailable');
  if (source.events.length + target.events.length > LIMITS.eventsPerCall) {
    return reject('mergeTooLarge', { maxCount: LIMITS.eventsPerCall });
  }

  const { call } = endCall(source, Date.parse(source.call.endedAt ?? source.call.startedAt));
  return accept({ ...source, call: { ...call, mergedIntoCallId: target.call.id } });
}

/** Returns `target` with the events of `source` that it lacks, and times that span both calls. */
export function addMergedEvents(target, source) {
  const targetEventIds = new Set(target.events.map((event) => event.id));
  const movedEvents = source.events
    .filter((event) => !targetEventIds.has(event.id))
    .map((event) => ({ ...event, callId: target.call.id }));
  const call = [source.call.startedAt, source.call.endedAt].reduce(extendCallTimes, target.call);
  const epinephrineDrugIds = [
    ...new Set([...call.epinephrineDrugIds, ...source.call.epinephrineDrugIds]),
  ];
  return {
    ...target,
    call: { ...call, epinephrineDrugIds },
    events: [...target.events, ...movedEvents],
  };
}

/** The emptied source remains as a redirect, also after its target is deleted, so it has no text. */
export function emptyMergeSource(source) {
  return { ...source, call: { ...source.call, label: '' }, events: [] };
}

/** Returns whether the record is a merge source that is marked and not yet emptied. */
export function isMergePending({ call, events }) {
  return Boolean(call.mergedIntoCallId) && events.length > 0;
}

/** Returns `call` with times that contain `timestamp`. A default label follows startedAt. */
export function extendCallTimes(call, timestamp) {
  const startedAt = timestamp < call.startedAt ? timestamp : call.startedAt;
  const endedAt = call.endedAt !== null && timestamp > call.endedAt ? timestamp : call.endedAt;
  return replaceCallTimes(call, { startedAt, endedAt });
}
