import { getActiveLayout } from '../../src/domain/config';

/** Returns the value of `result`, or throws: seed data that a rule rejects is a defect. */
export function requireValue(result) {
  if (result.error) throw new Error(`expected a value, received ${JSON.stringify(result.error)}`);
  return result.value;
}

/**
 * Adds `drugs` (`{ name, defaultUnit?, defaultRateUnit? }`) and, to the active layout, `buttons`
 * (a label, or `{ label, drugName?, ...EventButton fields }`).
 */
export function seedConfig(stores, { drugs = [], buttons = [] }) {
  const getConfig = stores.config.getState;
  const drugFields = drugs.map((drug) => ({ defaultUnit: 'mg', defaultRateUnit: null, ...drug }));
  requireValue(getConfig().addDrugs(drugFields));

  const buttonFields = buttons.map((button) => createButtonFields(button, getConfig().drugs));
  requireValue(getConfig().addButtons(getActiveLayout(getConfig()).id, buttonFields));
}

function createButtonFields(button, drugs) {
  if (typeof button === 'string') return { label: button };
  const { drugName, ...fields } = button;
  const drug = drugs.find(({ name }) => name === drugName);
  return drug ? { category: 'medication', drugId: drug.id, ...fields } : fields;
}
