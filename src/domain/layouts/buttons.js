import { CATEGORY_COLORS } from '../colors';
import { LIMITS } from '../limits';
import { accept, reject } from '../result';
import { parseRequiredText } from '../text';
import { findLayout, patchLayout } from './layouts';

// Each exported change takes a Config and returns a Result with the changed Config.

/** Completes `fields` with the defaults of an EventButton. The color follows the category. */
export function createButton({ category = 'procedure', ...fields } = {}) {
  return {
    label: '',
    category,
    color: CATEGORY_COLORS[category],
    showOnWatch: true,
    drugId: null,
    dosePreset: null,
    ...fields,
  };
}

/** Returns the error that adding addedCount buttons to `layout` would cause, or null. */
export function findButtonLimitError(layout, addedCount) {
  const maxCount = LIMITS.buttonsPerLayout;
  const remainingCount = maxCount - layout.buttonIds.length;
  return addedCount > remainingCount
    ? { code: 'buttonLimitReached', maxCount, remainingCount }
    : null;
}

/** Appends a button for each `{ id, label, ... }` of buttonFields, or none if one is invalid. */
export function addButtons(config, layoutId, buttonFields) {
  const layout = findLayout(config, layoutId);
  if (!layout) return reject('layoutNotFound');
  const error = findButtonLimitError(layout, buttonFields.length);
  if (error) return { error };

  const results = buttonFields.map((fields) => parseButton(createButton(fields), config.drugs));
  const failure = results.find((result) => result.error);
  if (failure) return failure;

  const addedButtons = results.map((result) => result.value);
  const buttons = [...config.buttons, ...addedButtons];
  const buttonIds = [...layout.buttonIds, ...addedButtons.map((button) => button.id)];
  return patchLayout({ ...config, buttons }, layoutId, { buttonIds });
}

/** Applies `changes`. A dosePreset belongs to one drug, so a new drugId does not inherit it. */
export function updateButton(config, buttonId, changes) {
  const button = config.buttons.find(({ id }) => id === buttonId);
  if (!button) return reject('buttonNotFound');

  const { drugId = button.drugId } = changes;
  const dosePreset = drugId === button.drugId ? button.dosePreset : null;
  const result = parseButton({ ...button, dosePreset, ...changes }, config.drugs);
  if (result.error) return result;

  const buttons = config.buttons.map((item) => (item === button ? result.value : item));
  return accept({ ...config, buttons });
}

/** Returns the error that removing a button from `layout` would cause, or null. */
export function findButtonRemovalError(layout) {
  return layout.buttonIds.length === 1 ? { code: 'lastButtonInLayout' } : null;
}

/** Removes a button from its layout. Logged events keep their copied label. */
export function removeButton(config, buttonId) {
  const layout = findButtonLayout(config, buttonId);
  if (!layout) return reject('buttonNotFound');
  const error = findButtonRemovalError(layout);
  if (error) return { error };

  const buttons = config.buttons.filter(({ id }) => id !== buttonId);
  const buttonIds = layout.buttonIds.filter((id) => id !== buttonId);
  return patchLayout({ ...config, buttons }, layout.id, { buttonIds });
}

/** Moves a button to targetIndex of its layout. An index outside the layout is clamped. */
export function moveButton(config, buttonId, targetIndex) {
  const layout = findButtonLayout(config, buttonId);
  if (!layout) return reject('buttonNotFound');

  const buttonIds = layout.buttonIds.filter((id) => id !== buttonId);
  buttonIds.splice(Math.max(0, targetIndex), 0, buttonId);
  return patchLayout(config, layout.id, { buttonIds });
}

function findButtonLayout(config, buttonId) {
  return config.layouts.find((layout) => layout.buttonIds.includes(buttonId));
}

// Only a medication shortcut has a drug, and only a shortcut with a listed drug has a dosePreset.
function parseButton(button, drugs) {
  const maxLength = LIMITS.buttonLabelLength;
  const label = parseRequiredText(button.label, { field: 'label', maxLength });
  if (label.error) return label;

  const hasDrug = button.category === 'medication' && drugs.some(({ id }) => id === button.drugId);
  return accept({
    ...button,
    label: label.value,
    drugId: hasDrug ? button.drugId : null,
    dosePreset: hasDrug ? button.dosePreset : null,
  });
}
