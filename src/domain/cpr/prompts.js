import { getTimeline, isCycleEnd } from '../events';
import { memoizeByReference } from '../memoize';
import { HOUR_MS, MINUTE_MS } from '../time';
import { isArrestOngoing } from './session';

const FOLLOW_UP_ACTIONS = ['shock', 'pulseCheck', 'rhythm'];
const FOLLOW_UP_TIMEOUT_MS = MINUTE_MS;
const INACTIVITY_TIMEOUT_MS = HOUR_MS;

/** Covers the age of the latest clock tick and the skew of a watch's clock. */
const CLOCK_TOLERANCE_MS = 5000;

const findLatestFollowUpAction = memoizeByReference((events) =>
  getTimeline(events).findLast(({ action }) => FOLLOW_UP_ACTIONS.includes(action)),
);

/** Returns the latest shock or pulse check while its joules or rhythm are offered, or null. */
export function findFollowUpEvent({ events }, nowMs) {
  const event = findLatestFollowUpAction(events);
  if (!event || event.action === 'rhythm' || event.isAddedLater) return null;

  // loggedAt is the earlier one when the device clock has moved back.
  const eventMs = Math.min(Date.parse(event.occurredAt), Date.parse(event.loggedAt));
  return Math.abs(nowMs - eventMs) < FOLLOW_UP_TIMEOUT_MS ? event : null;
}

/** Returns whether an ongoing arrest has had no entry, and no confirmation, for an hour. */
export function isArrestInactive({ events, cprSession }, nowMs, confirmedAtMs = 0) {
  if (!isArrestOngoing(cprSession)) return false;
  const lastEvent = events.findLast((event) => !isCycleEnd(event));
  return nowMs - Math.max(Date.parse(lastEvent.loggedAt), confirmedAtMs) >= INACTIVITY_TIMEOUT_MS;
}

/** Returns whether the timer is clamped because the device clock moved back past its start. */
export function isClockBehind(session, nowMs) {
  if (!isArrestOngoing(session)) return false;
  return Date.parse(session.cycleStartedAt ?? session.stateChangedAt) - nowMs > CLOCK_TOLERANCE_MS;
}
