import { CATEGORY_COLORS } from '../colors';
import { LIMITS } from '../limits';
import { foldText } from '../text';

// Changes to the fields of an EventButton in which one field affects another.

/** The color follows the category, unless the user has chosen another one. */
export function changeCategory(fields, category) {
  const hasDefaultColor = fields.color === CATEGORY_COLORS[fields.category];
  return { ...fields, category, color: hasDefaultColor ? CATEGORY_COLORS[category] : fields.color };
}

/** Replaces previousDrug, which may be undefined, with `drug`, and clears its dosePreset. */
export function changeDrug(fields, drug, previousDrug) {
  if (drug.id === fields.drugId) return fields;
  const label = getShortcutLabel(fields.label, previousDrug?.name, drug.name);
  return { ...fields, label, drugId: drug.id, dosePreset: null };
}

/**
 * Returns the label of a shortcut whose drug changes from previousName, if any, to `name`. A label
 * that is blank or contains previousName is replaced, so no button shows one drug and logs another.
 */
export function getShortcutLabel(label, previousName, name) {
  const foldedLabel = foldText(label);
  const isOutdated = previousName && foldedLabel.includes(foldText(truncateLabel(previousName)));
  return foldedLabel === '' || isOutdated ? truncateLabel(name) : label;
}

// The ellipsis keeps a truncated concentration from reading as a complete one.
function truncateLabel(text) {
  const characters = [...text];
  if (characters.length <= LIMITS.buttonLabelLength) return text;
  return `${characters.slice(0, LIMITS.buttonLabelLength - 1).join('')}…`;
}
