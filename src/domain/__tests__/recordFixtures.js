import { createCall, createCallRecord, endCall } from '../calls';
import { createEvent } from '../events';

export const START_MS = Date.parse('2027-01-08T14:02:00.000Z');

/** Returns the time that is `seconds` after the start of the fixture call. */
export const getTimeMs = (seconds) => START_MS + seconds * 1000;

export function createTestEvent(id, seconds, fields) {
  const timeMs = getTimeMs(seconds);
  const draft = { type: 'button', label: id, category: 'event', ...fields };
  return createEvent(draft, { id, callId: 'call', occurredAtMs: timeMs, loggedAtMs: timeMs });
}

export function createActiveRecord(events = []) {
  const call = createCall({
    id: 'call',
    startedAtMs: START_MS,
    utcOffsetMinutes: 0,
    layoutId: 'l',
  });
  return { ...createCallRecord(call), events };
}

/** Returns a call of 600 s. */
export function createEndedRecord(events) {
  return endCall(createActiveRecord(events), getTimeMs(600));
}
