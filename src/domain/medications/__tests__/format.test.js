import { formatDose, formatQuantity, formatRateChange } from '../format';

test.each([
  [0.5, '0.5'],
  [5, '5'],
  [999, '999'],
  [5000, '5,000'],
  [1234.5678, '1,234.5678'],
  [1500000, '1,500,000'],
  [0.000001, '0.000001'],
])('formats %d as %s', (quantity, expected) => {
  expect(formatQuantity(quantity)).toBe(expected);
});

test.each([
  ['IV', '50 mcg IV'],
  [null, '50 mcg'],
])('formats a dose with route %s', (route, expected) => {
  expect(formatDose({ amount: 50, unit: 'mcg', route })).toBe(expected);
});

test('formats one unit in the singular', () => {
  expect(formatDose({ amount: 1, unit: 'units' })).toBe('1 unit');
});

test.each([
  [{ rate: 8, rateUnit: 'mcg/min' }, '4 → 8 mcg/min'],
  [{ rate: 0.1, rateUnit: 'mcg/kg/min' }, '4 mcg/min → 0.1 mcg/kg/min'],
])('formats a change from 4 mcg/min to %j', (next, expected) => {
  expect(formatRateChange({ rate: 4, rateUnit: 'mcg/min' }, next)).toBe(expected);
});
