// A notice is `{ type, callId, phoneCallId, entryIds }`, with at most one for each type and callId.
// docs/watch-protocol.md lists the types. entryIds holds the events or operations that it counts.

export function getNoticeKey({ type, callId }) {
  return `${type}:${callId}`;
}

/** Returns the notice of the call that the watch runs beside the phone's, or undefined. */
export function findParallelNotice(notices) {
  return notices.find((notice) => notice.type === 'parallelCall');
}

/** Adds a notice at the front, or adds entryId to the existing one of that type and callId. */
export function addNotice(notices, { type, callId = null, phoneCallId = null, entryId }) {
  const key = getNoticeKey({ type, callId });
  const entryIds = new Set(notices.find((notice) => getNoticeKey(notice) === key)?.entryIds);
  if (entryId) entryIds.add(entryId);
  return [{ type, callId, phoneCallId, entryIds: [...entryIds] }, ...removeNotice(notices, key)];
}

export function removeNotice(notices, key) {
  return notices.filter((notice) => getNoticeKey(notice) !== key);
}

/** Removes an undone event from the notices, and a notice that counted only that event. */
export function removeNoticeEntry(notices, entryId) {
  return notices.flatMap((notice) => {
    if (!notice.entryIds.includes(entryId)) return [notice];
    const entryIds = notice.entryIds.filter((id) => id !== entryId);
    return entryIds.length > 0 ? [{ ...notice, entryIds }] : [];
  });
}

/** The watch leaves its parallel call, which can still be merged. */
export function separateParallelCall(notices) {
  return notices.map((notice) =>
    notice.type === 'parallelCall'
      ? { ...notice, type: 'separateCall', phoneCallId: null }
      : notice,
  );
}

/** A parallel call lasts until a call other than the one it ran beside becomes active. */
export function reconcileParallelNotice(notices, activeCallId) {
  const notice = findParallelNotice(notices);
  if (!notice || activeCallId === null || activeCallId === notice.phoneCallId) return notices;
  if (activeCallId === notice.callId) return removeNotice(notices, getNoticeKey(notice));
  return separateParallelCall(notices);
}
