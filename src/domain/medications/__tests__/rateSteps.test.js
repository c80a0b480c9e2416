import { getRateStep, stepRate } from '../rateSteps';

function createCourse(rates) {
  return { rateEvents: rates.map((rate) => ({ rate, rateUnit: 'mcg/min' })) };
}

test.each([
  [[4], 1],
  [[20], 1],
  [[0.5], 0.1],
  [[0.04], 0.01],
  [[4, 8], 4],
  [[4, 8, 6], 2],
  [[0.1, 0.3], 0.2],
  [[4, 8, 8], 4],
])('the step after the rates %j is %d', (rates, expectedStep) => {
  expect(getRateStep(createCourse(rates), String(rates.at(-1)), 'mcg/min')).toBe(expectedStep);
});

test('a titration in another unit does not set the step', () => {
  expect(getRateStep(createCourse([4, 8]), '0.1', 'mcg/kg/min')).toBe(0.1);
});

test('a titration that changed the unit does not set the step', () => {
  const rateEvents = [
    { rate: 8, rateUnit: 'mcg/min' },
    { rate: 0.2, rateUnit: 'mcg/kg/min' },
  ];

  expect(getRateStep({ rateEvents }, '0.2', 'mcg/kg/min')).toBe(0.1);
});

test.each([
  ['0.1', 0.2, '0.3'],
  ['8', -4, '4'],
  ['4', -4, null],
  ['2', -4, null],
  ['99999', 1, null],
  ['', 1, null],
])('stepping %j by %d returns %j', (rateText, delta, expected) => {
  expect(stepRate(rateText, delta)).toBe(expected);
});
