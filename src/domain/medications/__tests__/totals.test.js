import { MESSAGES } from '../../../i18n';
import { getDoseTotals } from '../totals';
import { createDose, createStart, EPINEPHRINE, FENTANYL } from './fixtures';

test.each([
  [
    'decimal amounts exactly',
    [createDose(1, EPINEPHRINE, 0.1), createDose(2, EPINEPHRINE, 0.2)],
    '0.3 mg',
  ],
  [
    'each unit separately',
    [createDose(1, EPINEPHRINE, 3), createDose(2, EPINEPHRINE, 40, { unit: 'mcg' })],
    '3 mg + 40 mcg',
  ],
  [
    'doses and boluses together',
    [createDose(1, FENTANYL, 50), createDose(2, FENTANYL, 25, { kind: 'bolus' })],
    '75 mcg',
  ],
  [
    'no deleted dose',
    [createDose(1, FENTANYL, 50), createDose(2, FENTANYL, 25, { deleted: true })],
    '50 mcg',
  ],
  ['no infusion rate', [createDose(1, FENTANYL, 50), createStart(2, FENTANYL, 25)], '50 mcg'],
  [
    'a dose without an amount separately',
    [createDose(1, FENTANYL, 50), createDose(2, FENTANYL, null)],
    '50 mcg + 1 without amount',
  ],
  [
    'doses across a rename',
    [createDose(1, FENTANYL, 50), createDose(2, { ...FENTANYL, name: 'Sublimaze' }, 50)],
    '100 mcg',
  ],
])('totals %s', (_, events, expectedTotal) => {
  const [total] = getDoseTotals(events);

  expect(MESSAGES.medications.describeTotal(total.given)).toBe(expectedTotal);
});

test('doses with isPriorToCare have their own subtotal', () => {
  const events = [
    createDose(1, FENTANYL, 100, { isPriorToCare: true }),
    createDose(2, FENTANYL, 50),
  ];

  expect(getDoseTotals(events)).toMatchObject([
    { given: { amounts: [{ amount: 50 }] }, priorToCare: { amounts: [{ amount: 100 }] } },
  ]);
});

test('a repeated dose does not reorder the drugs', () => {
  const events = [
    createDose(1, FENTANYL, 50),
    createDose(2, EPINEPHRINE, 1),
    createDose(3, FENTANYL, 50),
  ];

  expect(getDoseTotals(events).map((total) => total.drugName)).toEqual(['Fentanyl', 'Epinephrine']);
});

test('lastEvent is the latest by occurredAt, not by the order logged', () => {
  const latestDose = createDose(9, FENTANYL, 50);

  expect(getDoseTotals([latestDose, createDose(2, FENTANYL, 25)])[0].given.lastEvent).toBe(
    latestDose,
  );
});
