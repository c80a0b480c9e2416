import { accept, reject } from './result';
import { DAY_MS, floorToSecond, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

// Groups: hours, minutes, optional seconds, optional "a" or "p" of the meridiem.
const TIME_PATTERN = /^(\d{1,2})[:. ]?([0-5]\d)(?:[:. ]?([0-5]\d))?\s*(?:([ap])\.?(?:m\.?)?)?$/;

/**
 * Returns a Result with the instant that the typed `text` names. The date, and in 12-hour mode a
 * missing meridiem, resolve to the candidate nearest `bounds`, then nearest `currentMs`.
 * The instant can lie outside `bounds`; validateTimeInBounds rejects it.
 */
export function parseTimeInput(text, { currentMs, bounds, timeFormat }) {
  const match = TIME_PATTERN.exec(text.trim().toLowerCase());
  if (!match) return reject('timeUnreadable');

  const [, hourText, minuteText, secondText = '0', meridiem] = match;
  const hours = getCandidateHours(hourText, meridiem, timeFormat.use24h);
  if (hours.length === 0) return reject('timeUnreadable');

  const withinHourMs = Number(minuteText) * MINUTE_MS + Number(secondText) * SECOND_MS;
  const offsetMs = timeFormat.utcOffsetMinutes * MINUTE_MS;
  const midnightMs =
    Math.floor((clampToBounds(currentMs, bounds) + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
  const candidates = [-DAY_MS, 0, DAY_MS].flatMap((dayShiftMs) =>
    hours.map((hour) => midnightMs + dayShiftMs + hour * HOUR_MS + withinHourMs),
  );
  candidates.sort(
    (first, second) =>
      getDistanceFromBoundsMs(first, bounds) - getDistanceFromBoundsMs(second, bounds) ||
      Math.abs(first - currentMs) - Math.abs(second - currentMs),
  );
  return accept(candidates[0]);
}

/**
 * Rejects a `timeMs` outside `bounds`, compared inclusively in whole seconds. An accepted time in
 * the same second as a bound takes that bound's milliseconds, so that it sorts inside the call.
 */
export function validateTimeInBounds(timeMs, bounds) {
  if (getDistanceFromBoundsMs(timeMs, bounds) > 0) return reject('timeOutOfRange', bounds);
  return accept(clampToBounds(timeMs, bounds));
}

function clampToBounds(timeMs, { minMs, maxMs }) {
  return Math.min(Math.max(timeMs, minMs), maxMs);
}

function getCandidateHours(hourText, meridiem, use24h) {
  const hour = Number(hourText);
  const isTwelveHourValue = hour >= 1 && hour <= 12;
  if (meridiem === 'a') return hour <= 12 ? [hour % 12] : [];
  if (meridiem === 'p') return hour >= 1 && hour <= 23 ? [(hour % 12) + 12] : [];
  if (!use24h && isTwelveHourValue) return [hour % 12, (hour % 12) + 12];
  return hour <= 23 ? [hour] : [];
}

function getDistanceFromBoundsMs(timeMs, { minMs, maxMs }) {
  const wholeSecondMs = floorToSecond(timeMs);
  return Math.max(0, floorToSecond(minMs) - wholeSecondMs, wholeSecondMs - floorToSecond(maxMs));
}
