import { useEffect, useState } from 'react';

import { findPrefillSources } from '../../../domain/medications/prefill';
import { useStores } from '../../../hooks/useStores';

// Bounds the storage reads, so that opening the sheet does not slow down as history grows.
const MAX_CALL_COUNT = 5;
const NO_SOURCES = { doseEvent: null, rateEvent: null };

/**
 * Returns the prefill sources of drugId in the calls that started before `call`. Both are null
 * while loading and when drugId is null.
 */
export default function useEarlierCallSources(call, drugId, isArrest) {
  const { history } = useStores();
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const { entries, readRecord } = history.getState();
    const callIds = getEarlierCallIds(entries, call, drugId);
    if (callIds.length === 0) return undefined;

    Promise.all(callIds.map((callId) => readRecord(callId))).then((results) => {
      if (isCurrent)
        setLoaded({ drugId, records: results.flatMap((result) => result.value ?? []) });
    });
    return () => {
      isCurrent = false;
    };
  }, [history, call, drugId]);

  if (loaded?.drugId !== drugId) return NO_SOURCES;
  const sources = loaded.records.map((record) => findPrefillSources(record, drugId, isArrest));
  return {
    doseEvent: sources.find(({ doseEvent }) => doseEvent)?.doseEvent ?? null,
    rateEvent: sources.find(({ rateEvent }) => rateEvent)?.rateEvent ?? null,
  };
}

function getEarlierCallIds(entries, call, drugId) {
  return entries
    .filter((entry) => !entry.isUnreadable && entry.startedAt < call.startedAt)
    .filter((entry) => entry.drugIds.includes(drugId))
    .slice(0, MAX_CALL_COUNT)
    .map((entry) => entry.id);
}
