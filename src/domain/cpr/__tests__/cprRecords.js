import { createCall, createCallRecord } from '../../calls';
import { createEvent, getTimeline } from '../../events';
import { createCprDraft } from '../drafts';
import { reconcileCpr } from '../reconcile';

// All times in these helpers are seconds from the start of the call.

const CALL_START_MS = Date.parse('2026-03-01T14:00:00.000Z');
let idCount = 0;

function generateId() {
  idCount += 1;
  return `event-${idCount}`;
}

export const toTimeMs = (seconds) => CALL_START_MS + Math.round(seconds * 1000);
export const toSeconds = (timestamp) => (Date.parse(timestamp) - CALL_START_MS) / 1000;

export function appendDraft(record, draft, seconds) {
  const times = { occurredAtMs: toTimeMs(seconds), loggedAtMs: toTimeMs(seconds) };
  const event = createEvent(draft, { id: generateId(), callId: record.call.id, ...times });
  return { ...record, events: [...record.events, event] };
}

/** Appends a CPR event without reconciling. The cycle length is 120 s unless `values` sets one. */
export function appendAction(record, [action, seconds, values]) {
  return appendDraft(record, createCprDraft(action, { cycleSeconds: 120, ...values }), seconds);
}

export function reconcileAt(record, seconds) {
  return reconcileCpr(record, { nowMs: toTimeMs(seconds), generateId });
}

/** Returns an active call with `actions` (each [action, seconds, values?]), reconciled once. */
export function createRecord(actions, nowSeconds = actions.at(-1)?.[1] ?? 0) {
  const call = createCall({ id: 'call', startedAtMs: CALL_START_MS, utcOffsetMinutes: 0 });
  return reconcileAt(actions.reduce(appendAction, createCallRecord(call)), nowSeconds);
}

export function patchFirstEvent(record, action, patch) {
  const target = record.events.find((event) => event.action === action);
  const events = record.events.map((event) => (event === target ? { ...event, ...patch } : event));
  return { ...record, events };
}

export function getCycleEndEvents(record) {
  return getTimeline(record.events).filter((event) => event.action === 'cycleEnd');
}

export function getCycleEndSeconds(record) {
  return getCycleEndEvents(record).map((event) => toSeconds(event.occurredAt));
}
