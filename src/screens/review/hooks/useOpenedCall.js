import { useEffect, useState } from 'react';

import { useCallStore, useStores } from '../../../hooks/useStores';

/** Keeps the call open while mounted. `status` is 'loading', 'open', 'unreadable' or 'deleted'. */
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
    if (record) return 'open';
    if (outcome?.callId !== callId) return 'loading';
    return outcome.error ? 'unreadable' : 'deleted';
  }

  function retryOpen() {
    setOutcome(null);
    setRetryCount(retryCount + 1);
  }

  return { record, status: getStatus(), retryOpen };
}
