import {
  addMergedEvents,
  emptyMergeSource,
  isMergePending,
  markMergeSource,
} from '../../domain/merge/mergeSteps';
import { accept, reject } from '../../domain/result';
import { withOpenCalls } from './withOpenCalls';

// What the user can decide about a call from the watch. `calls` is the call store.

/** Moves every event of sourceId into targetId. Resolves to a Result. */
export function mergeCalls(calls, sourceId, targetId) {
  return withOpenCalls(calls, async (openCall) => {
    await Promise.all([openCall(sourceId), openCall(targetId)]);
    const { records, updateRecord } = calls.getState();
    if (!records[sourceId] || !records[targetId]) return reject('mergeUnavailable');

    const result = updateRecord(sourceId, (source) => markMergeSource(source, records[targetId]));
    return result.error ? result : moveEvents(calls, result.value);
  });
}

/** For launch: finishes each merge that was interrupted after its first write. */
export async function finishInterruptedMerges(calls, dirtyRecords) {
  for (const { call } of dirtyRecords.filter(isMergePending)) {
    await withOpenCalls(calls, async (openCall) => {
      const source = await openCall(call.id);
      const target = await openCall(call.mergedIntoCallId);
      if (source.error || target.error?.isReadError) return; // The next launch tries again.
      if (target.error) cancelMerge(calls, call.id);
      else moveEvents(calls, source.value);
    });
  }
}

/** Makes the watch's parallel call the active call, if there is none. Resolves to a Result. */
export function activateWatchCall(calls, callId) {
  return withOpenCalls(calls, async (openCall) => {
    await openCall(callId);
    const { updateRecord } = calls.getState();
    const result = updateRecord(callId, (record) =>
      accept({ ...record, call: { ...record.call, status: 'active', endedAt: null } }),
    );
    return result.error ? reject('watchCallUnavailable') : result;
  });
}

function moveEvents(calls, source) {
  const { updateRecord } = calls.getState();
  const { id, mergedIntoCallId } = source.call;
  const result = updateRecord(mergedIntoCallId, (target) =>
    accept(addMergedEvents(target, source)),
  );
  if (!result.error) updateRecord(id, (record) => accept(emptyMergeSource(record)));
  return result;
}

function cancelMerge(calls, sourceId) {
  calls
    .getState()
    .updateRecord(sourceId, (record) =>
      accept({ ...record, call: { ...record.call, mergedIntoCallId: null } }),
    );
}
