import * as v from 'valibot';

import { snapshotSchema } from '../envelopeSchemas';

const watchStateSchema = v.object({
  installationId: v.string(),
  nextSequenceNumber: v.number(),
  outbox: v.array(
    v.looseObject({ kind: v.string(), payload: v.looseObject({ sequenceNumber: v.number() }) }),
  ),
  // The phone sends both snapshots again, so an invalid one must not discard the outbox.
  config: v.fallback(v.nullable(snapshotSchema), null),
  callState: v.fallback(v.nullable(snapshotSchema), null),
  lastTap: v.fallback(v.nullable(v.looseObject({})), null),
});

/** Returns the state of a new installation. The whole state is stored as one value. */
export function createWatchState(installationId) {
  return {
    installationId,
    nextSequenceNumber: 1,
    /** The unacknowledged operations as `{ kind, payload }`, oldest first. */
    outbox: [],
    /** The latest snapshot envelope of each kind. */
    config: null,
    callState: null,
    /** The tap that Undo would remove. */
    lastTap: null,
  };
}

/** Returns the state stored as `json`, or null when it is absent or corrupt. */
export function parseWatchState(json) {
  try {
    return v.parse(watchStateSchema, JSON.parse(json));
  } catch {
    return null;
  }
}
