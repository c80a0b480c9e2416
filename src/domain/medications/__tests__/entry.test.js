import {
  applyArrestState,
  createPrefilledEntry,
  createStoredEntry,
  getDefaultKind,
  parseEntry,
} from '../entry';
import { setFieldText } from '../quantityField';
import { createDose, createDrug, createStart, FENTANYL } from './fixtures';

const NO_SOURCES = { doseEvent: null, rateEvent: null, isArrest: false };
const bolus = createDose(1, FENTANYL, 50, { kind: 'bolus' });
const start = createStart(2, FENTANYL, 25);

test.each([
  ['no entry', {}, 'dose'],
  ['a bolus', { doseEvent: bolus }, 'bolus'],
  ['a running infusion', { doseEvent: bolus, rateEvent: start, isRunning: true }, 'titrate'],
  ['a stopped infusion', { rateEvent: start, isRunning: false }, 'infusionStart'],
  [
    'a dose during an infusion',
    { doseEvent: createDose(3, FENTANYL, 50), rateEvent: start, isRunning: true },
    'dose',
  ],
  ['an infusion, in an arrest', { rateEvent: start, isRunning: true, isArrest: true }, 'dose'],
])('the default kind follows %s', (_, context, expectedKind) => {
  expect(getDefaultKind({ ...NO_SOURCES, ...context })).toBe(expectedKind);
});

test('a dose does not prefill the rate', () => {
  const entry = createPrefilledEntry(FENTANYL, 'infusionStart', {
    ...NO_SOURCES,
    doseEvent: bolus,
  });

  expect(entry.rate).toMatchObject({ text: '', unit: 'mcg/hr' });
});

test('a stored dose without an amount opens blank in the default unit', () => {
  const entry = createStoredEntry(FENTANYL, createDose(1, FENTANYL, null, { unit: null }));

  expect(entry.amount).toMatchObject({ text: '', unit: 'mcg' });
});

describe('an entry moved into an arrest', () => {
  const entry = createPrefilledEntry(FENTANYL, 'dose', { ...NO_SOURCES, doseEvent: bolus });

  test('loses a prefilled amount', () => {
    expect(applyArrestState(entry, true).amount.text).toBe('');
  });

  test('keeps a typed amount', () => {
    const typedEntry = { ...entry, amount: setFieldText(entry.amount, '25') };

    expect(applyArrestState(typedEntry, true).amount.text).toBe('25');
  });
});

test('a rate without a unit is rejected', () => {
  const entry = createPrefilledEntry(createDrug('Rocuronium'), 'infusionStart', NO_SOURCES);

  const result = parseEntry({ ...entry, rate: setFieldText(entry.rate, '8') });

  expect(result.error).toEqual({ code: 'choiceRequired', field: 'rateUnit' });
});
