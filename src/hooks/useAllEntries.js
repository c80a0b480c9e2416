import { useCallback, useEffect, useMemo, useState } from 'react';
import { createIndexEntry } from '../domain/calls';
import { selectActiveRecord } from '../store/selectors';
import { useCallStore, useHistoryStore } from './useStores';

/**
 * Returns `{ entries, isComplete, loadError, loadEntries }`. `entries` starts with the active call
 * and holds the newest calls at once; the older ones follow when isComplete.
 */
export default function useAllEntries() {
  const activeRecord = useCallStore(selectActiveRecord);
  const endedEntries = useHistoryStore((state) => state.entries);
  const isComplete = useHistoryStore((state) => state.isComplete);
  const loadAllEntries = useHistoryStore((state) => state.loadAllEntries);
  const [loadError, setLoadError] = useState(null);

  const loadEntries = useCallback(() => {
    loadAllEntries().then(({ error = null }) => setLoadError(error));
  }, [loadAllEntries]);

  useEffect(() => {
    if (!isComplete) loadEntries();
  }, [isComplete, loadEntries]);

  const entries = useMemo(
    () => (activeRecord ? [createIndexEntry(activeRecord), ...endedEntries] : endedEntries),
    [activeRecord, endedEntries],
  );

  return { entries, isComplete, loadError, loadEntries };
}
