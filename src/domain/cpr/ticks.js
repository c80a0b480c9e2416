import { SECOND_MS } from '../time';
import { getCycleEndMs } from './session';

/**
 * Returns the offset within each wall-clock second at which the countdown or the pause timer of
 * `session` changes. It is 0 for a null session and in the other states.
 */
export function getTickPhaseMs(session) {
  if (session?.state === 'running') return getCycleEndMs(session) % SECOND_MS;
  if (session?.state === 'paused') return Date.parse(session.stateChangedAt) % SECOND_MS;
  return 0;
}

/** Returns the delay, from 1 to 1000 ms, from nowMs to the next tick at phaseMs. */
export function getTickDelayMs(phaseMs, nowMs) {
  return SECOND_MS - ((nowMs - phaseMs) % SECOND_MS);
}
