import moment from 'moment';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIsoString(timeMs) {
  return new Date(timeMs).toISOString();
}

/** Converts `time`, an ISO string or epoch milliseconds, to epoch milliseconds. */
function toEpochMs(time) {
  return typeof time === 'string' ? Date.parse(time) : time;
}

export function floorToSecond(timeMs) {
  return Math.floor(timeMs / SECOND_MS) * SECOND_MS;
}

/** Returns the duration from `startTime` to `endTime`, clamped at 0 for clock changes. */
export function getElapsedMs(startTime, endTime) {
  return Math.max(0, toEpochMs(endTime) - toEpochMs(startTime));
}

/** Formats `time` with a moment `pattern` at utcOffsetMinutes, whatever the device's zone. */
export function formatWithPattern(time, pattern, { utcOffsetMinutes }) {
  return moment.utc(toEpochMs(time) + utcOffsetMinutes * MINUTE_MS).format(pattern);
}

/** Returns "14:32:07" or "2:32:07 PM". */
export function formatClockTime(time, timeFormat) {
  return formatWithPattern(time, timeFormat.use24h ? 'HH:mm:ss' : 'h:mm:ss A', timeFormat);
}

/** Returns "14:32" or "2:32 PM". */
export function formatShortTime(time, timeFormat) {
  return formatWithPattern(time, timeFormat.use24h ? 'HH:mm' : 'h:mm A', timeFormat);
}

/** Returns "mm:ss", or "h:mm:ss" from one hour. The hours do not wrap at 24. */
export function formatDuration(durationMs) {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutesAndSeconds = moment.utc(durationMs).format('mm:ss');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns "m:ss", rounded up so that "0:00" appears only when remainingMs is 0. */
export function formatCountdown(remainingMs) {
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns "UTC", "UTC−6" or "UTC+5:30". */
export function formatUtcOffset(utcOffsetMinutes) {
  if (utcOffsetMinutes === 0) return 'UTC';
  const sign = utcOffsetMinutes < 0 ? '−' : '+';
  const pattern = utcOffsetMinutes % 60 === 0 ? 'H' : 'H:mm';
  return `UTC${sign}${moment.utc(Math.abs(utcOffsetMinutes) * MINUTE_MS).format(pattern)}`;
}
