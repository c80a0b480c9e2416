import { createCall, createCallRecord, endCall } from '../calls';
import { createEvent } from '../events';
import { SECOND_MS } from '../time';

export const START_TIME_MS = Date.parse('2027-01-08T14:02:00.000Z');

/** Returns the time that is `seconds` after the start of the fixture call. */
export const getTimeMs = (seconds) => START_TIME_MS + Math.round(seconds * SECOND_MS);

export function createTestEvent(id, seconds, fields) {
  const timeMs = getTimeMs(seconds);
  const draft = { type: 'button', label: id, category: 'event', ...fields };
  return createEvent(draft, { id, callId: 'call', occurredAtMs: timeMs, loggedAtMs: timeMs });
}

export function createActiveRecord(events = []) {
  const call = createCall({
    id: 'call',
    startedAtMs: START_TIME_MS,
    utcOffsetMinutes: 0,
    layoutId: 'layout',
  });
  return { ...createCallRecord(call), events };
}

/** Returns a call of 600 s. */
export function createEndedRecord(events) {
  return endCall(createActiveRecord(events), getTimeMs(600));
}
