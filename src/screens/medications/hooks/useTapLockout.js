import { useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../domain/limits';
import useServices from '../../../hooks/useServices';

/**
 * For a tap that puts another control under the finger: its handler calls startLockout, and the
 * other control does nothing while isLockedOut returns true, which is for DOUBLE_TAP_INTERVAL_MS.
 */
export default function useTapLockout() {
  const { clock } = useServices();
  const startMs = useRef(-Infinity);

  return {
    startLockout() {
      startMs.current = clock.getNowMs();
    },
    endLockout() {
      startMs.current = -Infinity;
    },
    isLockedOut: () => Math.abs(clock.getNowMs() - startMs.current) < DOUBLE_TAP_INTERVAL_MS,
  };
}
