import * as v from 'valibot';

import { toIsoString } from '../domain/time';
import { sequenceSchema } from './envelopeSchemas';

/** WatchConnectivity refuses a message above approximately 64 KB. */
export const MAX_ENVELOPE_LENGTH = 64_000;

/** The number of events in a callState snapshot, and on the watch's call screen. */
export const RECENT_EVENT_COUNT = 3;

export function createEnvelope({ kind, version, payload }, nowMs) {
  return { kind, sentAt: toIsoString(nowMs), version, payload };
}

/** Returns the validated envelope, or null when `message` is oversized or violates `schema`. */
export function parseEnvelope(schema, message) {
  const { success, output } = v.safeParse(schema, message, { abortEarly: true });
  return success && JSON.stringify(message).length <= MAX_ENVELOPE_LENGTH ? output : null;
}

/** Returns the sequence fields of an outbox operation, whatever its body and size, or null. */
export function parseSequenceFields(message) {
  const { success, output } = v.safeParse(sequenceSchema, message);
  return success ? output.payload : null;
}
