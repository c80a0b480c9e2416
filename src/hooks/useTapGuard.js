import { useRef } from 'react';
import { DOUBLE_TAP_INTERVAL_MS } from '../domain/limits';
import useServices from './useServices';

/**
 * Detects the second touch of a double tap, for a control whose meaning changes when tapped or
 * whose tap moves another control under the finger.
 */
export default function useTapGuard() {
  const { clock } = useServices();
  const lastTapMsRef = useRef(-Infinity);

  function recordTap() {
    lastTapMsRef.current = clock.getNowMs();
  }

  function clearTap() {
    lastTapMsRef.current = -Infinity;
  }

  // The absolute value keeps the control usable after the device clock has moved back.
  function isDoubleTap() {
    return Math.abs(clock.getNowMs() - lastTapMsRef.current) < DOUBLE_TAP_INTERVAL_MS;
  }

  /** Returns false for a double tap. Otherwise records the tap and returns true. */
  function acceptTap() {
    if (isDoubleTap()) return false;
    recordTap();
    return true;
  }

  return { acceptTap, recordTap, clearTap, isDoubleTap };
}
