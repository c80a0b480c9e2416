import { useEffect } from 'react';

import { runBestEffort } from '../services/runBestEffort';
import useServices from './useServices';
import { useCallStore } from './useStores';

export default function useKeepAwakeDuringCall() {
  const { keepAwake } = useServices();
  const hasActiveCall = useCallStore((state) => state.activeCallId !== null);

  useEffect(() => {
    if (!hasActiveCall) return undefined;
    runBestEffort(() => keepAwake.activate());
    return () => {
      runBestEffort(() => keepAwake.deactivate());
    };
  }, [hasActiveCall, keepAwake]);
}
