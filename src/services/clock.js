import { floorToSecond, MINUTE_MS } from '../domain/time';

const LOCAL_TIME_OPTIONS = {
  hourCycle: 'h23',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
};

export function createClockService() {
  return { getNowMs: () => Date.now(), getUtcOffsetMinutes };
}

// Hermes caches the zone behind Date#getTimezoneOffset until restart. A new DateTimeFormat reads
// the device's current zone, which changes during a flight.
function getUtcOffsetMinutes() {
  const nowMs = floorToSecond(Date.now());
  const localTime = new Intl.DateTimeFormat('en-US', LOCAL_TIME_OPTIONS).format(nowMs);
  const [month, day, year, hour, minute, second] = localTime.match(/\d+/g).map(Number);
  return (Date.UTC(year, month - 1, day, hour, minute, second) - nowMs) / MINUTE_MS;
}
