import { useEffect, useState } from 'react';

import { useStores } from '../../../hooks/useStores';

// Bounds the storage reads, so that opening the sheet does not slow down as history grows.
const MAX_CALL_COUNT = 5;

/**
 * Returns the newest readable CallRecords that started before `call` and contain drugId, newest
 * first. The array is empty while they load and when drugId is null.
 */
export default function useEarlierRecords(call, drugId) {
  const { history } = useStores();
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    const { entries, readRecord } = history.getState();
    const callIds = getEarlierCallIds(entries, call, drugId);
    if (callIds.length === 0) return undefined;

    let isCurrent = true;
    Promise.all(callIds.map((callId) => readRecord(callId))).then((results) => {
      const records = results.flatMap((result) => result.value ?? []);
      if (isCurrent) setLoaded({ drugId, records });
    });
    return () => {
      isCurrent = false;
    };
  }, [history, call, drugId]);

  return loaded?.drugId === drugId ? loaded.records : [];
}

function getEarlierCallIds(entries, call, drugId) {
  return entries
    .filter((entry) => !entry.isUnreadable && entry.startedAt < call.startedAt)
    .filter((entry) => entry.drugIds.includes(drugId))
    .slice(0, MAX_CALL_COUNT)
    .map((entry) => entry.id);
}
