import { SECOND_MS } from '../time';
import { getCycleEnds } from './replay';
import { advanceSession } from './session';

/** A suspended app cannot schedule the next alert, and iOS keeps at most 64 pending ones. */
export const SCHEDULED_CYCLE_COUNT = 30;

/** iOS rejects a date that passes before the request reaches it. */
const MIN_LEAD_TIME_MS = SECOND_MS;

/**
 * Returns the next cycle-end alerts, earliest first, as { id, cycleNumber, fireAtMs }. fireAtMs is
 * rounded up to a whole second, since iOS truncates it. Empty unless session is running.
 */
export function getNotificationSchedule(session, nowMs) {
  const upcomingSession = advanceSession(session, nowMs);
  const cycleEnds = getCycleEnds(upcomingSession, { maxCount: SCHEDULED_CYCLE_COUNT });
  return cycleEnds.map(({ cycleNumber, timeMs }) => ({
    id: `cpr-${session.callId}-${cycleNumber}`,
    cycleNumber,
    fireAtMs: Math.ceil(Math.max(timeMs, nowMs + MIN_LEAD_TIME_MS) / SECOND_MS) * SECOND_MS,
  }));
}
