import { CATEGORY_COLORS } from '../colors';
import { foldText } from '../text';

// Changes to the unsaved fields of an EventButton in which one field affects another.

/** The color follows the category, unless the user has chosen another one. */
export function changeCategory(fields, category) {
  const hasDefaultColor = fields.color === CATEGORY_COLORS[fields.category];
  return { ...fields, category, color: hasDefaultColor ? CATEGORY_COLORS[category] : fields.color };
}

/**
 * Replaces previousDrug, which may be undefined, with `drug`. The dosePreset is cleared, and a label
 * that is blank or names previousDrug is replaced, so a button never shows one drug and logs another.
 */
export function changeDrug(fields, drug, previousDrug) {
  if (drug.id === fields.drugId) return fields;
  const foldedLabel = foldText(fields.label);
  const namesPreviousDrug = previousDrug && foldedLabel.includes(foldText(previousDrug.name));
  const label = foldedLabel === '' || namesPreviousDrug ? drug.name : fields.label;
  return { ...fields, label, drugId: drug.id, dosePreset: null };
}
