import { getTimeline, isEnteredEvent } from '../events';
import { DAY_MS, SECOND_MS } from '../time';

// These bounds only choose the date of a typed time. setCallTimes decides whether it is valid.

/** A typed start resolves to the occurrence nearest the current start. */
export function getStartInputBounds({ call }) {
  const startedAtMs = Date.parse(call.startedAt);
  return { minMs: startedAtMs, maxMs: startedAtMs };
}

/**
 * A typed end resolves to its first occurrence after the last entered event, because the usual
 * reason to edit the end is a call that was left running for hours or days.
 */
export function getEndInputBounds({ call, events }, { use24h }) {
  const lastEvent = getTimeline(events).findLast(isEnteredEvent);
  const minMs = Date.parse(lastEvent?.occurredAt ?? call.startedAt);
  const clockPeriodMs = use24h ? DAY_MS : DAY_MS / 2;
  return { minMs, maxMs: Math.min(Date.parse(call.endedAt), minMs + clockPeriodMs - SECOND_MS) };
}
