import { getLayoutButtons } from '../config';
import { LIMITS } from '../limits';
import { accept, reject } from '../result';
import { parseRequiredText } from '../text';

// Each exported change takes a Config and returns a Result with the changed Config.

export function findLayout(config, layoutId) {
  return config.layouts.find((layout) => layout.id === layoutId) ?? null;
}

/** Returns the error that adding one more layout would cause, or null. */
export function findLayoutLimitError(config) {
  const maxCount = LIMITS.layoutCount;
  return config.layouts.length >= maxCount ? { code: 'layoutLimitReached', maxCount } : null;
}

/** Appends a blank, inactive layout. */
export function addLayout(config, { id, name }) {
  return appendLayout(config, { id, name, columns: LIMITS.columns.min }, []);
}

/** Appends an inactive copy with its own buttons, so that editing it leaves the source unchanged. */
export function duplicateLayout(config, layoutId, { name, generateId }) {
  const source = findLayout(config, layoutId);
  if (!source) return reject('layoutNotFound');

  const id = generateId();
  const buttons = getLayoutButtons(config, source).map((button) => ({
    ...button,
    id: generateId(),
  }));
  return appendLayout(config, { id, name, columns: source.columns }, buttons);
}

export function renameLayout(config, layoutId, text) {
  const otherLayouts = config.layouts.filter((layout) => layout.id !== layoutId);
  const name = parseLayoutName(text, otherLayouts);
  return name.error ? name : patchLayout(config, layoutId, { name: name.value });
}

export function setLayoutColumns(config, layoutId, columns) {
  const { min, max } = LIMITS.columns;
  if (!Number.isInteger(columns) || columns < min || columns > max) {
    return reject('columnsOutOfRange', { min, max });
  }
  return patchLayout(config, layoutId, { columns });
}

export function activateLayout(config, layoutId) {
  if (!findLayout(config, layoutId)) return reject('layoutNotFound');
  const layouts = config.layouts.map((layout) => ({ ...layout, isActive: layout.id === layoutId }));
  return accept({ ...config, layouts });
}

/** Returns the error that deleting `layout` would cause, or null. */
export function findLayoutDeletionError(layout) {
  return layout.isActive ? { code: 'layoutIsActive' } : null;
}

/** Removes an inactive layout and its buttons. Logged events keep their copied labels. */
export function deleteLayout(config, layoutId) {
  const layout = findLayout(config, layoutId);
  if (!layout) return reject('layoutNotFound');
  const error = findLayoutDeletionError(layout);
  if (error) return { error };

  return accept({
    ...config,
    layouts: config.layouts.filter(({ id }) => id !== layoutId),
    buttons: config.buttons.filter(({ id }) => !layout.buttonIds.includes(id)),
  });
}

/** Merges `patch`, which the caller has validated, into the layout with layoutId. */
export function patchLayout(config, layoutId, patch) {
  if (!findLayout(config, layoutId)) return reject('layoutNotFound');
  const layouts = config.layouts.map((layout) =>
    layout.id === layoutId ? { ...layout, ...patch } : layout,
  );
  return accept({ ...config, layouts });
}

function appendLayout(config, fields, buttons) {
  const error = findLayoutLimitError(config);
  if (error) return { error };
  const name = parseLayoutName(fields.name, config.layouts);
  if (name.error) return name;

  const buttonIds = buttons.map((button) => button.id);
  return accept({
    ...config,
    layouts: [...config.layouts, { ...fields, name: name.value, buttonIds, isActive: false }],
    buttons: [...config.buttons, ...buttons],
  });
}

// Names are unique, because Home identifies the active layout by its name alone.
function parseLayoutName(text, otherLayouts) {
  const name = parseRequiredText(text, { field: 'name', maxLength: LIMITS.layoutNameLength });
  if (name.error) return name;
  const duplicate = otherLayouts.find(
    (layout) => layout.name.toLowerCase() === name.value.toLowerCase(),
  );
  return duplicate ? reject('layoutNameTaken', { field: 'name', name: duplicate.name }) : name;
}
