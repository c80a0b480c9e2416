import { findEpinephrineDrug, isEpinephrineDose } from '../epinephrine';
import {
  createDose,
  createDrug,
  createRecord,
  createStart,
  EPINEPHRINE,
  NOREPINEPHRINE,
} from './fixtures';

describe('findEpinephrineDrug', () => {
  test.each(['Epinephrine', 'EPINEPHrine', 'adrenaline'])('matches the name %s', (name) => {
    expect(findEpinephrineDrug([NOREPINEPHRINE, createDrug(name)], null).name).toBe(name);
  });

  test.each(['Norepinephrine', 'Noradrenaline', 'Epinephrine push dose'])(
    'does not match %s',
    (name) => {
      expect(findEpinephrineDrug([createDrug(name)], null)).toBeNull();
    },
  );

  test('prefers epinephrineDrugId to the name', () => {
    const chosenDrug = createDrug('Epi 0.1 mg/mL');

    expect(findEpinephrineDrug([EPINEPHRINE, chosenDrug], chosenDrug.id)).toBe(chosenDrug);
  });
});

test.each([
  ['a dose named Epinephrine', createDose(1, EPINEPHRINE, 1), true],
  ['a dose of the chosen drug', createDose(1, createDrug('Epi'), 1), true],
  ['a norepinephrine dose', createDose(1, NOREPINEPHRINE, 16), false],
  ['an epinephrine infusion', createStart(1, EPINEPHRINE, 5), false],
])('isEpinephrineDose classifies %s', (_, event, expected) => {
  expect(isEpinephrineDose(event, createRecord([event]).call, 'epi')).toBe(expected);
});
