import { formatError } from '../../../i18n';
import { COMMON_DRUGS } from '../../../i18n/commonDrugs';
import { createDefaultConfig } from '../../config';
import { addDrugs, deleteDrug, searchDrugs, sortDrugs, updateDrug } from '../drugs';
import { createDrug, EPINEPHRINE, FENTANYL } from './fixtures';

const blankConfig = createDefaultConfig('layout');
const config = { ...blankConfig, drugs: [FENTANYL, EPINEPHRINE] };

describe('addDrugs', () => {
  test('normalizes the name and units', () => {
    const drug = { id: 'new', name: ' Heparin ', defaultUnit: 'U', defaultRateUnit: 'u/h' };

    expect(addDrugs(blankConfig, [drug]).value.drugs).toEqual([
      { id: 'new', name: 'Heparin', defaultUnit: 'units', defaultRateUnit: 'units/hr' },
    ]);
  });

  test.each([
    ['  ', 'The name cannot be blank.'],
    [' fentanyl ', 'Fentanyl is already in your list.'],
    ['x'.repeat(41), 'The name is 1 character too long. The limit is 40.'],
  ])('rejects the name %j', (name, expectedMessage) => {
    expect(formatError(addDrugs(config, [createDrug(name)]).error)).toBe(expectedMessage);
  });

  test('rejects a name that occurs twice in newDrugs', () => {
    expect(addDrugs(blankConfig, [FENTANYL, createDrug('FENTANYL')]).error.code).toBe(
      'drugNameTaken',
    );
  });

  test('rejects drug 201', () => {
    const drugs = Array.from({ length: 200 }, (_, index) => createDrug(`Drug ${index}`));
    const fullConfig = addDrugs(blankConfig, drugs).value;

    expect(addDrugs(fullConfig, [FENTANYL]).error.code).toBe('drugLimitReached');
  });

  test('accepts every common drug unchanged', () => {
    expect(addDrugs(blankConfig, COMMON_DRUGS).value.drugs).toEqual(COMMON_DRUGS);
  });
});

describe('updateDrug', () => {
  test('accepts a change of case in the same name', () => {
    expect(updateDrug(config, FENTANYL.id, { name: 'fentaNYL' }).value.drugs[0].name).toBe(
      'fentaNYL',
    );
  });

  test.each([
    ['a rename', { name: 'Morphine' }, /^Morphine/],
    ['a unit change', { defaultUnit: 'mg' }, /^Fentanyl push$/],
  ])('keeps a shortcut label consistent with the name after %s', (_, changes, expectedLabel) => {
    const buttons = [{ drugId: FENTANYL.id, label: 'Fentanyl push' }];

    const result = updateDrug({ ...config, buttons }, FENTANYL.id, changes);

    expect(result.value.buttons[0].label).toMatch(expectedLabel);
  });

  test('rejects the name of another drug', () => {
    expect(updateDrug(config, FENTANYL.id, { name: 'EPINEPHRINE' }).error.code).toBe(
      'drugNameTaken',
    );
  });
});

describe('deleteDrug', () => {
  test('clears drugId and dosePreset of its shortcuts only', () => {
    const dosePreset = { amount: 1, unit: 'mg', route: null };
    const buttons = [
      { drugId: FENTANYL.id, dosePreset },
      { drugId: EPINEPHRINE.id, dosePreset },
    ];

    expect(deleteDrug({ ...config, buttons }, FENTANYL.id).value.buttons).toEqual([
      { drugId: null, dosePreset: null },
      buttons[1],
    ]);
  });

  test('clears epinephrineDrugId', () => {
    const settings = { ...config.settings, epinephrineDrugId: EPINEPHRINE.id };

    expect(
      deleteDrug({ ...config, settings }, EPINEPHRINE.id).value.settings.epinephrineDrugId,
    ).toBeNull();
  });
});

test('sorting ignores case and accents', () => {
  const drugs = ['Fentanyl', 'Étomidate', 'aspirin'].map((name) => createDrug(name));

  expect(sortDrugs(drugs).map((drug) => drug.name)).toEqual(['aspirin', 'Étomidate', 'Fentanyl']);
});

test('search ignores case and accents', () => {
  const ketamine = createDrug('Kétamine');

  expect(searchDrugs([FENTANYL, ketamine], ' KETA')).toEqual([ketamine]);
});

test.each([
  ['TXA', 'Tranexamic acid'],
  ['levo', 'Norepinephrine'],
  ['adrenaline', 'Epinephrine'],
])('a search for the alias "%s" finds only %s', (query, expectedName) => {
  const drugs = ['Epinephrine', 'Norepinephrine', 'Tranexamic acid'].map((name) => ({ name }));

  expect(searchDrugs(drugs, query)).toEqual([{ name: expectedName }]);
});
