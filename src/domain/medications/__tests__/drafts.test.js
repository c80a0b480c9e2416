import { createMedicationDraft, createRepeatDraft, createShortcutDraft } from '../drafts';
import { createDose, FENTANYL } from './fixtures';

const ALL_VALUES = { amount: 50, unit: 'mcg', rate: 25, rateUnit: 'mcg/hr', route: 'IV' };

test.each([
  ['dose', ['rate', 'rateUnit']],
  ['bolus', ['rate', 'rateUnit']],
  ['infusionStart', ['amount', 'unit']],
  ['titrate', ['amount', 'unit', 'route']],
  ['infusionStop', ['amount', 'unit', 'rate', 'rateUnit', 'route']],
])('a draft of kind %s has null in %j', (kind, expectedFields) => {
  const draft = createMedicationDraft(FENTANYL, { kind, ...ALL_VALUES });

  expect(Object.keys(ALL_VALUES).filter((field) => draft[field] === null)).toEqual(expectedFields);
});

test('a shortcut draft carries the preset and the button id', () => {
  const dosePreset = { amount: 50, unit: 'mcg', route: 'IV' };

  const draft = createShortcutDraft({ id: 'button', color: '#7431B8', dosePreset }, FENTANYL);

  expect(draft).toMatchObject({ ...dosePreset, kind: 'dose', buttonId: 'button' });
});

test('a shortcut draft without a preset has a null amount', () => {
  const draft = createShortcutDraft({ id: 'button', color: '#7431B8', dosePreset: null }, FENTANYL);

  expect(draft).toMatchObject({ kind: 'dose', amount: null, unit: null });
});

test('a repeat draft does not copy the note', () => {
  const dose = createDose(1, FENTANYL, 50, { note: 'Pain 8/10' });

  expect(createRepeatDraft(FENTANYL, dose)).not.toHaveProperty('note');
});
