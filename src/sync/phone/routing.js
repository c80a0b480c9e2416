// An event names the call that the watch showed. Its candidate calls are that call, then the
// recovered calls derived from it. Their ids are deterministic, so a retry finds the same one.

/** Index 0 is the call itself. There is a later candidate for each merged recovered call. */
function getCandidateId(callId, index) {
  return index === 0 ? callId : `${callId}-recovered-${index}`;
}

/**
 * Opens every call that can hold an event logged in callId. Resolves to null when a recovered call
 * cannot be read at present, and otherwise to a route:
 * - candidates: `{ id, isRecovered }` with merges followed. Only the last is a recovered call that
 *   is unmerged, and it may not exist yet.
 * - openIds: every call that was opened.
 * - errors: the error of each call that is corrupt or could not be read.
 */
export async function loadRoute(callId, openCall) {
  const route = { candidates: [], openIds: [], errors: [] };

  async function followMerges(id) {
    const { value: record, error } = await openCall(id);
    if (error) return { id, error };
    route.openIds.push(id);
    return record.call.mergedIntoCallId ? followMerges(record.call.mergedIntoCallId) : { id };
  }

  for (let index = 0; ; index += 1) {
    const candidateId = getCandidateId(callId, index);
    const { id, error } = await followMerges(candidateId);
    const isRecovered = index > 0 && id === candidateId;
    if (isRecovered && error?.isReadError) return null;

    if (error?.code === 'callUnreadable') {
      route.errors.push(error);
    } else {
      route.candidates.push({ id, isRecovered });
      if (isRecovered) return route;
    }
  }
}

/** Returns the first candidate that was running at occurredAt, or else the recovered one. */
export function findDestination({ candidates }, { records, parallelCallId, occurredAt }) {
  return candidates.find(({ id, isRecovered }) => {
    if (isRecovered) return true;
    if (!records[id]) return false;
    const { status, endedAt } = records[id].call;
    return status === 'active' || id === parallelCallId || occurredAt <= endedAt;
  });
}
