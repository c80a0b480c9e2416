import { createFakeIdGenerator } from '../../../../dev/fakes/generateId';
import {
  createActiveRecord,
  createTestEvent,
  getTimeMs,
  START_TIME_MS,
} from '../../__tests__/recordFixtures';
import { getTimeline } from '../../events';
import { SECOND_MS } from '../../time';
import { createCprDraft } from '../drafts';
import { reconcileCpr } from '../reconcile';

// All times in these helpers are seconds from the start of the call.

const generateId = createFakeIdGenerator();

export const toSeconds = (timestamp) => (Date.parse(timestamp) - START_TIME_MS) / SECOND_MS;

/** Parses "pause 50, resume 70.5" into [['pause', 50], ['resume', 70.5]]. */
export function parseActions(text) {
  return [...text.matchAll(/(\w+) ([\d.]+)/g)].map(([, action, seconds]) => [
    action,
    Number(seconds),
  ]);
}

export function appendDraft(record, draft, seconds) {
  const event = createTestEvent(generateId(), seconds, draft);
  return { ...record, events: [...record.events, event] };
}

/** Appends a CPR event without reconciling. The cycle length is 120 s unless `values` sets one. */
export function appendAction(record, [action, seconds, values]) {
  return appendDraft(record, createCprDraft(action, { cycleSeconds: 120, ...values }), seconds);
}

export function reconcileAt(record, seconds) {
  return reconcileCpr(record, { nowMs: getTimeMs(seconds), generateId });
}

/** Returns an active call with `actions` (each [action, seconds, values?]), reconciled once. */
export function createRecord(actions, nowSeconds = actions.at(-1)?.[1] ?? 0) {
  return reconcileAt(actions.reduce(appendAction, createActiveRecord()), nowSeconds);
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
