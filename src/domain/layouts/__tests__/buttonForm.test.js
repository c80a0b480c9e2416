import { TONE_COLORS } from '../../colors';
import { changeCategory, changeDrug, getShortcutLabel } from '../buttonForm';
import { createButton } from '../buttons';
import { createTestConfig, DOSE_PRESET } from './createTestConfig';

const [fentanyl, ketamine] = createTestConfig().drugs;

const createShortcut = (label) =>
  createButton({ label, category: 'medication', drugId: fentanyl.id, dosePreset: DOSE_PRESET });

describe('changeCategory', () => {
  test('replaces the default color of the previous category', () => {
    expect(changeCategory(createButton(), 'cpr').color).toBe(TONE_COLORS.red);
  });

  test('keeps a chosen color', () => {
    const fields = createButton({ color: TONE_COLORS.amber });

    expect(changeCategory(fields, 'cpr').color).toBe(TONE_COLORS.amber);
  });
});

describe('changeDrug', () => {
  test.each([
    [' ', 'Ketamine'],
    ['Fentanyl', 'Ketamine'],
    ['fentanyl 50', 'Ketamine'],
    ['Analgesia', 'Analgesia'],
  ])('changes the label %p to %p', (label, expectedLabel) => {
    expect(changeDrug(createShortcut(label), ketamine, fentanyl).label).toBe(expectedLabel);
  });

  test('keeps a typed label when the first drug is selected', () => {
    expect(changeDrug(createButton({ label: 'Induction' }), ketamine).label).toBe('Induction');
  });

  test('clears the dosePreset of the previous drug', () => {
    expect(changeDrug(createShortcut('Fentanyl'), ketamine, fentanyl).dosePreset).toBeNull();
  });

  test('keeps the dosePreset when the same drug is selected again', () => {
    expect(changeDrug(createShortcut('Fentanyl'), fentanyl, fentanyl).dosePreset).toBe(DOSE_PRESET);
  });
});

describe('getShortcutLabel', () => {
  const longName = 'Prothrombin complex concentrate';
  const truncatedName = 'Prothrombin complex con…';

  test('truncates a drug name to the label limit', () => {
    expect(getShortcutLabel('Ketamine', 'Ketamine', longName)).toBe(truncatedName);
  });

  test('replaces the truncated name of the previous drug', () => {
    expect(getShortcutLabel(truncatedName, longName, 'Ketamine')).toBe('Ketamine');
  });
});
