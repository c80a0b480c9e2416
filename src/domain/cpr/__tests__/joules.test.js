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
  ['0', 'wholeNumberOutOfRange'],
  ['1000', 'wholeNumberOutOfRange'],
  ['1,000', 'notWholeNumber'],
  ['2.5', 'notWholeNumber'],
  ['-5', 'notWholeNumber'],
  ['2 J/kg', 'notWholeNumber'],
])('rejects "%s" with %s', (text, expectedCode) => {
  expect(parseJoules(text).error.code).toBe(expectedCode);
});
