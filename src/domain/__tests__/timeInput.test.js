import { formatWithPattern } from '../time';
import { parseTimeInput, validateTimeInBounds } from '../timeInput';

/** Converts "08T14:00", a day of January 2027 and a time at UTC−6, to epoch milliseconds. */
const toMs = (localTime) => Date.parse(`2027-01-${localTime}-06:00`);

function parseText(
  text,
  { start = '08T14:00', end = '08T15:00', current = start, use24h = true } = {},
) {
  const timeFormat = { utcOffsetMinutes: -360, use24h };
  const bounds = { minMs: toMs(start), maxMs: toMs(end) };
  const { value, error } = parseTimeInput(text, { currentMs: toMs(current), bounds, timeFormat });
  return error?.code ?? formatWithPattern(value, 'DD HH:mm:ss', timeFormat);
}

test.each([
  ['1432', '08 14:32:00'],
  [' 14:32 ', '08 14:32:00'],
  ['14.32', '08 14:32:00'],
  ['143207', '08 14:32:07'],
  ['14:32:07', '08 14:32:07'],
  ['2:32 pm', '08 14:32:00'],
  ['2:32:07 P.M.', '08 14:32:07'],
  ['232p', '08 14:32:00'],
  ['932', '08 09:32:00'],
  ['93207', '08 09:32:07'],
  ['12:05 pm', '08 12:05:00'],
])('"%s" is parsed as %s', (text, expected) => {
  expect(parseText(text)).toBe(expected);
});

test.each(['', '14', '14:3', '24:00', '14:60', '14:32:60', '13:00 am', 'noon', '-1432'])(
  '"%s" is rejected',
  (text) => {
    expect(parseText(text)).toBe('timeUnreadable');
  },
);

test('a time after midnight resolves to the next day of a call across midnight', () => {
  expect(parseText('12:10 am', { start: '08T23:00', end: '09T01:00' })).toBe('09 00:10:00');
});

test('a time before midnight resolves to the previous day of a call across midnight', () => {
  const call = { start: '08T23:00', end: '09T01:00', current: '09T00:30' };

  expect(parseText('2350', call)).toBe('08 23:50:00');
});

test('in 12-hour mode a time without AM or PM resolves to the half that is inside the call', () => {
  expect(parseText('2:32', { use24h: false })).toBe('08 14:32:00');
});

test('in 24-hour mode a morning time is not moved to the afternoon', () => {
  expect(parseText('2:32')).toBe('08 02:32:00');
});

test('of two candidates inside the call, the one nearest the current value is chosen', () => {
  const call = { start: '08T06:00', end: '08T20:00', current: '08T18:00', use24h: false };

  expect(parseText('7:00', call)).toBe('08 19:00:00');
});

describe('validateTimeInBounds for 10.4 s to 20.4 s', () => {
  const bounds = { minMs: 10400, maxMs: 20400 };

  test.each([9999, 21000])('%d ms is rejected with the bounds', (timeMs) => {
    expect(validateTimeInBounds(timeMs, bounds).error).toEqual({
      code: 'timeOutOfRange',
      ...bounds,
    });
  });

  test.each([
    [10000, 10400],
    [15000, 15000],
    [20999, 20400],
  ])('%d ms is accepted as %d ms', (timeMs, expectedMs) => {
    expect(validateTimeInBounds(timeMs, bounds).value).toBe(expectedMs);
  });
});
