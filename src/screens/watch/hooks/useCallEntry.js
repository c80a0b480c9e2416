import { createIndexEntry } from '../../../domain/calls';
import { useCallStore, useHistoryStore } from '../../../hooks/useStores';
import { selectActiveRecord } from '../../../store/selectors';

/** Returns the IndexEntry of an active or ended call, or null if it is absent or unreadable. */
export default function useCallEntry(callId) {
  const activeRecord = useCallStore((state) =>
    state.activeCallId === callId ? selectActiveRecord(state) : null,
  );
  const endedEntry = useHistoryStore((state) => state.entries.find(({ id }) => id === callId));

  if (activeRecord) return createIndexEntry(activeRecord);
  return endedEntry && !endedEntry.isUnreadable ? endedEntry : null;
}
