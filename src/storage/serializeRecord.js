import { memoizeByReference } from '../domain/memoize';

const serializeEvent = memoizeByReference((event) => JSON.stringify(event));

/** Returns the JSON of a CallRecord. Events are immutable, so a tap serializes only the new one. */
export function serializeRecord({ events, ...otherFields }) {
  const otherMembers = JSON.stringify(otherFields).slice(1, -1);
  return `{${otherMembers},"events":[${events.map(serializeEvent).join(',')}]}`;
}
