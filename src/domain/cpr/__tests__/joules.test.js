import { parseJoules } from '../joules';

test.each([
  ['200', 200],
  [' 200 J ', 200],
  ['050', 50],
  ['200.0', 200],
  ['1', 1],
  ['999', 999],
  [' ', null],
])('accepts "%s" as %s', (text, expected) => {
  expect(parseJoules(text)).toEqual({ value: expected });
});

test.each([
  ['0', 'integerOutOfRange'],
  ['1000', 'integerOutOfRange'],
  ['1,000', 'notInteger'],
  ['2.5', 'notInteger'],
  ['-5', 'notInteger'],
  ['2 J/kg', 'notInteger'],
])('rejects "%s" with %s', (text, expectedCode) => {
  expect(parseJoules(text).error.code).toBe(expectedCode);
});
