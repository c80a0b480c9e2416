import { addButtons, moveButton, removeButton, updateButton } from '../domain/layouts/buttons';
import {
  activateLayout,
  addLayout,
  deleteLayout,
  duplicateLayout,
  renameLayout,
  setLayoutColumns,
} from '../domain/layouts/layouts';
import { accept } from '../domain/result';

/**
 * Creates the config store's actions on layouts and buttons. Each returns a Result, whose value
 * is the new Layout for addLayout and duplicateLayout, and the Config otherwise.
 */
export function createLayoutActions({ services, applyChange }) {
  const { generateId } = services;

  function applyLayoutAddition(change) {
    const result = applyChange(change);
    return result.error ? result : accept(result.value.layouts.at(-1));
  }

  return {
    addLayout: (name) =>
      applyLayoutAddition((config) => addLayout(config, { id: generateId(), name })),
    duplicateLayout: (layoutId, name) =>
      applyLayoutAddition((config) => duplicateLayout(config, layoutId, { name, generateId })),
    renameLayout: (layoutId, name) => applyChange((config) => renameLayout(config, layoutId, name)),
    setLayoutColumns: (layoutId, columns) =>
      applyChange((config) => setLayoutColumns(config, layoutId, columns)),
    activateLayout: (layoutId) => applyChange((config) => activateLayout(config, layoutId)),
    deleteLayout: (layoutId) => applyChange((config) => deleteLayout(config, layoutId)),

    addButtons(layoutId, buttonFields) {
      const fieldsWithIds = buttonFields.map((fields) => ({ ...fields, id: generateId() }));
      return applyChange((config) => addButtons(config, layoutId, fieldsWithIds));
    },
    updateButton: (buttonId, changes) =>
      applyChange((config) => updateButton(config, buttonId, changes)),
    moveButton: (buttonId, targetIndex) =>
      applyChange((config) => moveButton(config, buttonId, targetIndex)),
    removeButton: (buttonId) => applyChange((config) => removeButton(config, buttonId)),
  };
}
