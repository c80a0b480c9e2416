import { WARNING_THRESHOLD_MS } from '../domain/cpr/cues';
import { floorToSecond, formatCountdown, formatDuration, SECOND_MS } from '../domain/time';
import cpr from './cpr';

const LONG_PAUSE_THRESHOLD_MS = 10_000;
const { timer: TEXT, formatCycle } = cpr;

/** Returns whether `status`, from getCprStatus, is in the last 10 s of a running cycle. */
export function isCycleEnding({ state, remainingMs }) {
  return state === 'running' && remainingMs <= WARNING_THRESHOLD_MS;
}

/**
 * Returns what every CPR timer shows for `status`: `{ tone, heading, time, caption, label }`, where
 * label is the accessible name of the time. cycleSeconds is shown before the first start.
 */
export function getTimerDisplay(status, cycleSeconds) {
  const { state, cycleNumber, remainingMs, stateElapsedMs } = status;
  if (state === 'running') {
    return {
      tone: isCycleEnding(status) ? 'red' : 'teal',
      heading: formatCycle(cycleNumber),
      time: formatCountdown(remainingMs),
      caption: isCycleEnding(status) ? TEXT.cycleEnding : TEXT.leftInCycle,
      label: TEXT.countdownLabel,
    };
  }
  if (state === 'paused') {
    return {
      tone: stateElapsedMs >= LONG_PAUSE_THRESHOLD_MS ? 'red' : 'amber',
      heading: formatCycle(cycleNumber),
      time: `+${formatCountdown(floorToSecond(stateElapsedMs))}`,
      caption: TEXT.paused,
      label: TEXT.pauseLabel,
    };
  }
  if (state === 'rosc') {
    return {
      tone: 'green',
      heading: TEXT.rosc,
      time: formatDuration(stateElapsedMs),
      caption: TEXT.sinceRosc,
      label: TEXT.roscLabel,
    };
  }
  if (cycleNumber > 0) {
    return {
      tone: 'slate',
      heading: TEXT.stopped,
      time: formatDuration(stateElapsedMs),
      caption: TEXT.sinceStop,
      label: TEXT.stopLabel,
    };
  }
  return {
    tone: 'slate',
    heading: TEXT.ready,
    time: formatCountdown(cycleSeconds * SECOND_MS),
    caption: TEXT.cycleLength,
    label: TEXT.countdownLabel,
  };
}
