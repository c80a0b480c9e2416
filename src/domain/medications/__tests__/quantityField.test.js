import { applyKey, applyRateStep, createQuantityField, setFieldUnit } from '../quantityField';

const blankField = createQuantityField({ unit: 'mcg' });
const prefilledField = createQuantityField({ quantity: 150, unit: 'mcg', isPrefilled: true });

test.each([
  [['5', '0'], '50'],
  [['.', '5'], '0.5'],
  [['1', '.', '.', '5'], '1.5'],
  [['1', '.', '2', '.', '3'], '1.2.3'],
  [['5', '0', 'backspace'], '5'],
  [['backspace'], ''],
])('the keys %j produce %j', (keys, expectedText) => {
  expect(keys.reduce(applyKey, blankField).text).toBe(expectedText);
});

test('the first digit replaces a prefilled number', () => {
  expect(['2', '5'].reduce(applyKey, prefilledField).text).toBe('25');
});

test('backspace clears a prefilled number instead of leaving a tenth of it', () => {
  expect(applyKey(prefilledField, 'backspace').text).toBe('');
});

test.each([
  ['clears a prefilled number', prefilledField, ''],
  ['clears a number stepped from a prefilled one', applyRateStep(prefilledField, 1), ''],
  ['keeps a typed number', applyKey(prefilledField, '2'), '2'],
  ['keeps a stored number', createQuantityField({ quantity: 50, unit: 'mcg' }), '50'],
])('changing the unit %s', (_, field, expectedText) => {
  expect(setFieldUnit(field, 'mg').text).toBe(expectedText);
});

test('selecting the current unit keeps a prefilled number', () => {
  expect(setFieldUnit(prefilledField, 'mcg').text).toBe('150');
});

test('a step keeps stepBaseText', () => {
  const field = createQuantityField({ quantity: 0.09, unit: 'mcg/kg/min' });

  expect(applyRateStep(field, 0.01)).toMatchObject({ text: '0.1', stepBaseText: '0.09' });
});
