import { useEffect, useState } from 'react';

import { useCallStore, useStores } from '../../../hooks/useStores';

/** Keeps the call open while mounted. `status` is 'loading', 'open', 'unreadable' or 'deleted'. */
export default function useOpenedCall(callId) {
  const { calls } = useStores();
  const record = useCallStore((state) => state.records[callId]);
  const [statusWithoutRecord, setStatusWithoutRecord] = useState('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const { openCall, closeCall } = calls.getState();
    let isCurrent = true;
    openCall(callId).then(({ error }) => {
      // Once the call has opened, only its deletion removes the record.
      if (isCurrent) setStatusWithoutRecord(error ? 'unreadable' : 'deleted');
    });
    return () => {
      isCurrent = false;
      setStatusWithoutRecord('loading');
      closeCall(callId);
    };
  }, [calls, callId, retryCount]);

  return {
    record,
    status: record ? 'open' : statusWithoutRecord,
    retryOpen: () => setRetryCount(retryCount + 1),
  };
}
