import { getCallBounds } from './calls';
import { getTimeline, isCycleEnd } from './events';
import { LIMITS } from './limits';
import { isInfusionEvent } from './medications/drafts';
import { findInfusionOrderError } from './medications/infusions';
import { accept, reject } from './result';
import { toIsoString } from './time';
import { validateTimeInBounds } from './timeInput';

// Each exported change takes a CallRecord and returns a Result with the changed record.

/**
 * Returns the time for a live tap. A CPR or infusion event is stamped no earlier than the previous
 * one of its sequence, so that it still takes effect after the device clock has moved back.
 */
export function getLiveEventTimeMs(events, draft, { tapTimeMs, nowMs }) {
  // A cycleEnd or a watch event can occur while a picker is open. Neither a cycleEnd nor a rhythm
  // changes the timer's state, so their order does not require moving the tap.
  const isOrderIrrelevant = (event) =>
    (isCycleEnd(event) || draft.action === 'rhythm') && Date.parse(event.occurredAt) <= nowMs;
  const previousEvent = getTimeline(events).findLast(
    (event) => isSameSequence(event, draft) && !isOrderIrrelevant(event),
  );
  return previousEvent ? Math.max(tapTimeMs, Date.parse(previousEvent.occurredAt)) : tapTimeMs;
}

export function appendEvent(record, event) {
  if (isAtEventLimit(record.events) && !isTerminatingEvent(event)) {
    return reject('eventLimitReached', { maxCount: LIMITS.eventsPerCall });
  }
  return replaceValidatedEvents(record, [...record.events, event]);
}

/**
 * Applies `changes`, which holds event fields and optionally `occurredAtMs`. A change to anything
 * but the note clears `documented`, because the chart then differs from the event.
 */
export function editEvent(record, eventId, { occurredAtMs, ...fields }, nowMs) {
  const event = getTimeline(record.events).find(({ id }) => id === eventId);
  if (!event) return reject('eventNotFound');

  const edited = { ...event, ...fields };
  if (occurredAtMs !== undefined && occurredAtMs !== Date.parse(event.occurredAt)) {
    if (isCycleEnd(event)) return reject('timeNotEditable');
    const time = validateTimeInBounds(occurredAtMs, getCallBounds(record.call, nowMs));
    if (time.error) return time;
    edited.occurredAt = toIsoString(time.value);
    edited.isTimeEdited = true;
  }
  if (Object.keys(edited).some((field) => field !== 'note' && edited[field] !== event[field])) {
    edited.documented = false;
  }
  const events = record.events.map((candidate) => (candidate === event ? edited : candidate));
  return replaceValidatedEvents(record, events);
}

/** Soft delete: the event stays in the record, hidden. */
export function deleteEvent(record, eventId) {
  return patchEvents(record, [eventId], { deleted: true });
}

/** Hard delete, for Undo. */
export function removeEvent(record, eventId) {
  return accept({ ...record, events: record.events.filter((event) => event.id !== eventId) });
}

export function setDocumented(record, eventIds, documented) {
  return patchEvents(record, eventIds, { documented });
}

function patchEvents(record, eventIds, patch) {
  const idSet = new Set(eventIds);
  const events = record.events.map((event) =>
    idSet.has(event.id) ? { ...event, ...patch } : event,
  );
  return accept({ ...record, events });
}

function replaceValidatedEvents(record, events) {
  const error = findInfusionOrderError(record.events, events);
  return error ? { error } : accept({ ...record, events });
}

// Deleted events count, since the limit keeps the stored value under Android's 2 MB maximum.
function isAtEventLimit(events) {
  return events.length >= LIMITS.eventsPerCall;
}

function isTerminatingEvent({ action, kind }) {
  return action === 'rosc' || action === 'stop' || kind === 'infusionStop';
}

function isSameSequence(event, draft) {
  if (draft.type === 'cpr') return event.type === 'cpr';
  return event.drugId === draft.drugId && isInfusionEvent(draft) && isInfusionEvent(event);
}
