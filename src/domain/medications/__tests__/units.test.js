import { parseChoice, STANDARD_CHOICES } from '../units';

test.each([
  ['U', 'unit', 'units'],
  ['IU', 'unit', 'units'],
  ['\u00b5g', 'unit', 'mcg'],
  ['\u03bcg', 'unit', 'mcg'],
  ['cc', 'unit', 'mL'],
  [' ML ', 'unit', 'mL'],
  ['mg PE', 'unit', 'mg PE'],
  ['ug / kg / h', 'rateUnit', 'mcg/kg/hr'],
  ['ng/kg/min', 'rateUnit', 'ng/kg/min'],
  ['IN', 'route', 'Intranasal'],
  ['sq', 'route', 'Subcut'],
  ['iv', 'route', 'IV'],
  ['Buccal', 'route', 'Buccal'],
])('parses %j as the %s %s', (text, field, expected) => {
  expect(parseChoice(text, field)).toEqual({ value: expected });
});

test.each([
  [' ', 'choiceRequired'],
  ['5 mg', 'unitStartsWithNumber'],
  ['x'.repeat(21), 'choiceTooLong'],
])('rejects the unit %j with %s', (text, expectedCode) => {
  expect(parseChoice(text, 'unit').error.code).toBe(expectedCode);
});

test.each(Object.entries(STANDARD_CHOICES))(
  'keeps every standard %s unchanged',
  (field, choices) => {
    expect(choices.map((choice) => parseChoice(choice, field).value)).toEqual(choices);
  },
);
