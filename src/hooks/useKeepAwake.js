import { useEffect } from 'react';

import { runBestEffort } from '../services/runBestEffort';
import useServices from './useServices';

/** Keeps the screen awake while `isEnabled`. */
export default function useKeepAwake(isEnabled) {
  const { keepAwake } = useServices();

  useEffect(() => {
    if (!isEnabled) return undefined;
    runBestEffort(() => keepAwake.activate());
    return () => {
      runBestEffort(() => keepAwake.deactivate());
    };
  }, [isEnabled, keepAwake]);
}
