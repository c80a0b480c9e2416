import * as fc from 'fast-check';

import { formatError } from '../../../i18n';
import { formatQuantity } from '../format';
import { parseQuantity } from '../quantity';

const PROPERTY_OPTIONS = { seed: 20260108, numRuns: 5000 };

/** Normalizes decimal text by string operations alone, as an oracle independent of the parser. */
function stripInsignificantZeros(text) {
  const decimalText = text.includes('.') ? text.replace(',', '') : text.replace(',', '.');
  const [integerDigits, fractionDigits = ''] = decimalText.trim().split('.');
  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  const fractionPart = fractionDigits.replace(/0+$/, '');
  return fractionPart ? `${integerPart}.${fractionPart}` : integerPart;
}

test.each([
  ['0.5', 0.5],
  ['.5', 0.5],
  ['0,5', 0.5],
  [' 0.50 ', 0.5],
  ['0.025', 0.025],
  ['0,025', 0.025],
  ['5.', 5],
  ['05', 5],
  ['5.0', 5],
  ['12,5', 12.5],
  ['1,000.5', 1000.5],
  ['99999', 99999],
  ['0.000001', 0.000001],
])('parses %j as %d', (text, expected) => {
  expect(parseQuantity(text, 'amount')).toEqual({ value: expected });
});

test.each([
  ['1,000', '“1,000” could mean 1000 or 1. Enter it without the comma.'],
  ['2,500', '“2,500” could mean 2500 or 2.5. Enter it without the comma.'],
  ['0', 'The amount must be more than 0.'],
  ['0.00', 'The amount must be more than 0.'],
  ['-1', 'The amount cannot be negative.'],
  ['100000', 'The amount cannot be more than 99,999.'],
  ['99999.1', 'The amount cannot be more than 99,999.'],
  ['0.0000001', 'Use at most 6 decimal places.'],
  ['1e3', 'Use only digits and a decimal point. Choose the unit below.'],
  ['5mg', 'Use only digits and a decimal point. Choose the unit below.'],
  ['1 000', 'Use only digits and a decimal point. Choose the unit below.'],
  ['1/2', 'Use only digits and a decimal point. Choose the unit below.'],
  ['1.2.3', 'Use only one decimal point.'],
  ['', 'Enter the amount.'],
  ['  ', 'Enter the amount.'],
  ['.', 'Enter the amount.'],
])('rejects %j with "%s"', (text, expectedMessage) => {
  expect(formatError(parseQuantity(text, 'amount').error)).toBe(expectedMessage);
});

test('the error for a rate of 0 refers to Stop', () => {
  expect(formatError(parseQuantity('0', 'rate').error)).toMatch(/use Stop/);
});

test('an accepted value has exactly the significant digits that were typed', () => {
  const character = fc.constantFrom(...'0000112345678990..,, -e');
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 22 }), (text) => {
      const { value, error } = parseQuantity(text, 'amount');
      fc.pre(!error);
      expect(formatQuantity(value).replace(',', '')).toBe(stripInsignificantZeros(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('every number in range with up to 6 decimal places is accepted', () => {
  fc.assert(
    fc.property(fc.nat(99998), fc.integer({ min: 1, max: 999999 }), (integerPart, millionths) => {
      const text = `${integerPart}.${String(millionths).padStart(6, '0')}`;
      expect(parseQuantity(text, 'rate')).toEqual({ value: Number(text) });
    }),
    PROPERTY_OPTIONS,
  );
});
