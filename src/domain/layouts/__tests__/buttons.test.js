import { TONE_COLORS } from '../../colors';
import { getActiveLayout } from '../../config';
import { addButtons, createButton, moveButton, removeButton, updateButton } from '../buttons';
import { COMMON_BUTTON_GROUPS } from '../commonButtons';
import {
  createButtonFields,
  createLabels,
  createTestConfig,
  DOSE_PRESET,
} from './createTestConfig';

function updateShortcut(changes) {
  const shortcut = { category: 'medication', drugId: 'fentanyl', dosePreset: DOSE_PRESET };
  const config = updateButton(createTestConfig(['A']), 'A', shortcut).value;
  return updateButton(config, 'A', changes).value.buttons[0];
}

test('createButton takes the default color from the category', () => {
  expect(createButton({ category: 'intervention' }).color).toBe(TONE_COLORS.teal);
});

describe('addButtons', () => {
  test('appends to the layout in order', () => {
    const result = addButtons(createTestConfig(['A']), 'main', createButtonFields(['B', 'C']));

    expect(getActiveLayout(result.value).buttonIds).toEqual(['A', 'B', 'C']);
  });

  test.each([
    [' IO \n access ', 'IO access'],
    ['x'.repeat(24), 'x'.repeat(24)],
    ['🚁'.repeat(24), '🚁'.repeat(24)],
  ])('stores the label %p as %p', (label, expectedLabel) => {
    expect(createTestConfig([label]).buttons[0].label).toBe(expectedLabel);
  });

  test.each([
    [' ', 'textBlank'],
    ['x'.repeat(25), 'textTooLong'],
  ])('rejects the whole list when one label is %p', (label, expectedCode) => {
    const result = addButtons(createTestConfig(), 'main', createButtonFields(['Valid', label]));

    expect(result.error).toMatchObject({ code: expectedCode, field: 'label' });
  });

  test('accepts 60 buttons', () => {
    expect(createTestConfig(createLabels(60)).buttons).toHaveLength(60);
  });

  test('rejects more than 60 buttons and reports the remaining count', () => {
    const config = createTestConfig(createLabels(59));

    const result = addButtons(config, 'main', createButtonFields(['A', 'B']));

    expect(result.error).toEqual({ code: 'buttonLimitReached', maxCount: 60, remainingCount: 1 });
  });

  test('applies the limit to each layout separately', () => {
    const config = createTestConfig(createLabels(60));

    const result = addButtons(config, 'transfer', createButtonFields(['A']));

    expect(result.value.buttons).toHaveLength(61);
  });
});

describe('updateButton', () => {
  test('rejects a blank label', () => {
    expect(updateButton(createTestConfig(['A']), 'A', { label: '' }).error.code).toBe('textBlank');
  });

  test('keeps the drug and dosePreset of a renamed shortcut', () => {
    expect(updateShortcut({ label: 'Analgesia' })).toMatchObject({
      label: 'Analgesia',
      drugId: 'fentanyl',
      dosePreset: DOSE_PRESET,
    });
  });

  test('clears the dosePreset when the drug changes', () => {
    expect(updateShortcut({ drugId: 'ketamine' }).dosePreset).toBeNull();
  });

  test('accepts a new drug together with its dosePreset', () => {
    const changes = { drugId: 'ketamine', dosePreset: { amount: 20, unit: 'mg', route: null } };

    expect(updateShortcut(changes)).toMatchObject(changes);
  });

  test.each([{ category: 'procedure' }, { drugId: null }, { drugId: 'deleted' }])(
    'clears the drug and dosePreset after the change %j',
    (changes) => {
      expect(updateShortcut(changes)).toMatchObject({ drugId: null, dosePreset: null });
    },
  );
});

describe('removeButton', () => {
  test('removes the button from the layout and the config', () => {
    expect(removeButton(createTestConfig(['A', 'B']), 'A').value).toEqual(createTestConfig(['B']));
  });

  test('rejects the last button of a layout', () => {
    expect(removeButton(createTestConfig(['A']), 'A').error.code).toBe('lastButtonInLayout');
  });
});

test.each([
  ['A', 2, ['B', 'C', 'A', 'D']],
  ['D', 0, ['D', 'A', 'B', 'C']],
  ['B', 1, ['A', 'B', 'C', 'D']],
  ['B', -1, ['B', 'A', 'C', 'D']],
  ['B', 9, ['A', 'C', 'D', 'B']],
])('moveButton moves %s to index %i', (buttonId, targetIndex, expectedIds) => {
  const config = moveButton(createTestConfig(['A', 'B', 'C', 'D']), buttonId, targetIndex).value;

  expect(getActiveLayout(config).buttonIds).toEqual(expectedIds);
});

test.each([
  ['moveButton', (config) => moveButton(config, 'unknown', 0)],
  ['removeButton', (config) => removeButton(config, 'unknown')],
  ['updateButton', (config) => updateButton(config, 'unknown', { label: 'B' })],
])('%s rejects an unknown buttonId', (_, applyChange) => {
  expect(applyChange(createTestConfig(['A'])).error.code).toBe('buttonNotFound');
});

describe('COMMON_BUTTON_GROUPS', () => {
  const labels = Object.values(COMMON_BUTTON_GROUPS)
    .flat()
    .map((button) => button.label);

  test('has no duplicate label', () => {
    expect([...new Set(labels)]).toEqual(labels);
  });

  test('is within the label and count limits of one layout', () => {
    const result = addButtons(createTestConfig(), 'main', createButtonFields(labels));

    expect(result.error).toBeUndefined();
  });
});
