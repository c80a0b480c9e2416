import { formatClockTime, formatCountdown, formatDuration, formatUtcOffset } from '../time';

test.each([
  [{ utcOffsetMinutes: 0, use24h: true }, '20:32:07'],
  [{ utcOffsetMinutes: -360, use24h: false }, '2:32:07 PM'],
  [{ utcOffsetMinutes: 330, use24h: true }, '02:02:07'],
])('formatClockTime with %j returns %s', (timeFormat, expected) => {
  expect(formatClockTime('2027-01-08T20:32:07.900Z', timeFormat)).toBe(expected);
});

test.each([
  [0, '00:00'],
  [3599999, '59:59'],
  [3600000, '1:00:00'],
  [90061000, '25:01:01'],
])('formatDuration(%d) returns %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [120000, '2:00'],
  [1, '0:01'],
  [0, '0:00'],
])('formatCountdown(%d) returns %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  [0, 'UTC'],
  [-360, 'UTC−6'],
  [345, 'UTC+5:45'],
  [-210, 'UTC−3:30'],
])('formatUtcOffset(%d) returns %s', (utcOffsetMinutes, expected) => {
  expect(formatUtcOffset(utcOffsetMinutes)).toBe(expected);
});
