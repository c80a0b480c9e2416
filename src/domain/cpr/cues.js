import { advanceSession, getCycleEndMs } from './session';

export const WARNING_THRESHOLD_MS = 10_000;
export const MAX_CUE_DELAY_MS = 2000;

/**
 * Returns { kind: 'warning' | 'cycleEnd', cycleNumber, timeMs } for the latest threshold that
 * storedSession has crossed since its last start or resume, or null.
 */
export function getLatestCue(storedSession, nowMs) {
  if (storedSession?.state !== 'running') return null;

  const session = advanceSession(storedSession, nowMs);
  const { cycleNumber } = session;
  const candidates = [
    { kind: 'warning', cycleNumber, timeMs: getCycleEndMs(session) - WARNING_THRESHOLD_MS },
    { kind: 'cycleEnd', cycleNumber: cycleNumber - 1, timeMs: Date.parse(session.cycleStartedAt) },
  ];
  const resumedAtMs = Date.parse(session.stateChangedAt);
  return candidates.find(({ timeMs }) => timeMs > resumedAtMs && timeMs <= nowMs) ?? null;
}

/**
 * Returns the cue whose threshold lies in (previousMs, nowMs], or null. One that is more than
 * MAX_CUE_DELAY_MS old is dropped, because a late cue reports a wrong time.
 */
export function findDueCue(session, previousMs, nowMs) {
  const cue = getLatestCue(session, nowMs);
  const isDue = cue !== null && cue.timeMs > previousMs && nowMs - cue.timeMs <= MAX_CUE_DELAY_MS;
  return isDue ? cue : null;
}
