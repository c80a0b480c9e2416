import medications from '../medications';

const DOSE = { amount: 5000, unit: 'units', route: 'IV' };
const RATE = { rate: 8, rateUnit: 'mcg/min', route: null };

test.each([
  ['Bolus · 5,000 units IV', { kind: 'bolus', ...DOSE }],
  ['Dose · Amount not entered', { kind: 'dose', amount: null }],
  ['Infusion started · 8 mcg/min IO', { kind: 'infusionStart', ...RATE, route: 'IO' }],
  ['Already running · 8 mcg/min', { kind: 'infusionStart', ...RATE, isPriorToCare: true }],
  ['Titrate · 8 mcg/min', { kind: 'titrate', ...RATE }],
  ['Infusion stopped', { kind: 'infusionStop' }],
])('describeEvent returns "%s"', (expected, event) => {
  expect(medications.describeEvent(event, null)).toBe(expected);
});

test.each([
  ['5,000 units IV', { kind: 'dose', ...DOSE }],
  ['started 8 mcg/min', { kind: 'infusionStart', ...RATE }],
  ['4 → 8 mcg/min', { kind: 'titrate', ...RATE }],
  ['stopped', { kind: 'infusionStop' }],
])('describeEventBriefly returns "%s" after a rate of 4', (expected, event) => {
  expect(medications.describeEventBriefly(event, { ...RATE, rate: 4 })).toBe(expected);
});
