import { useCallback, useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '../domain/limits';
import useServices from './useServices';

/**
 * Returns `acceptTap()`, which is false within DOUBLE_TAP_INTERVAL_MS of the last accepted tap.
 * For controls whose meaning changes when tapped.
 */
export default function useTapGuard() {
  const { clock } = useServices();
  const lastAcceptedMs = useRef(-Infinity);

  return useCallback(() => {
    const nowMs = clock.getNowMs();
    // The absolute value keeps the control usable after the device clock has moved back.
    if (Math.abs(nowMs - lastAcceptedMs.current) < DOUBLE_TAP_INTERVAL_MS) return false;
    lastAcceptedMs.current = nowMs;
    return true;
  }, [clock]);
}
