import { useEffect, useState } from 'react';

import { useCallStore, useStores } from '../../../hooks/useStores';

/**
 * Keeps the call open while mounted. `status` is 'loading', 'open', 'unreadable', or 'removed'
 * after a deletion or a merge into another call.
 */
export default function useOpenedCall(callId) {
  const { calls } = useStores();
  const record = useCallStore((state) => state.records[callId]);
  const [outcome, setOutcome] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const { openCall, closeCall } = calls.getState();
    let isCurrent = true;
    openCall(callId).then(({ error }) => {
      if (isCurrent) setOutcome({ callId, error });
    });
    return () => {
      isCurrent = false;
      closeCall(callId);
    };
  }, [calls, callId, retryCount]);

  function getStatus() {
    if (record) return record.call.mergedIntoCallId ? 'removed' : 'open';
    if (outcome?.callId !== callId) return 'loading';
    return outcome.error ? 'unreadable' : 'removed';
  }

  function retryOpen() {
    setOutcome(null);
    setRetryCount(retryCount + 1);
  }

  return { record, status: getStatus(), retryOpen };
}
