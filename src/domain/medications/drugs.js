import { getShortcutLabel } from '../layouts/buttonForm';
import { LIMITS } from '../limits';
import { memoizeByReference } from '../memoize';
import { accept, reject } from '../result';
import { foldText, normalizeText, parseRequiredText } from '../text';
import { DRUG_ALIASES } from './aliases';
import { parseChoice } from './units';

// Cached, because the picker sorts and searches up to 200 drugs on each keystroke.
const getFoldedName = memoizeByReference((drug) => foldText(drug.name));
const getDrugNameKey = memoizeByReference((drug) => getNameKey(drug.name));

/** Adds every drug of newDrugs to config, or none if one is invalid. */
export function addDrugs(config, newDrugs) {
  if (config.drugs.length + newDrugs.length > LIMITS.drugCount) {
    return reject('drugLimitReached', { maxCount: LIMITS.drugCount });
  }
  let { drugs } = config;
  for (const newDrug of newDrugs) {
    const result = parseDrug(newDrug, drugs);
    if (result.error) return result;
    drugs = [...drugs, result.value];
  }
  return accept({ ...config, drugs });
}

/** A shortcut whose label names the drug is renamed with it, so that it shows what it logs. */
export function updateDrug(config, drugId, changes) {
  const drug = config.drugs.find(({ id }) => id === drugId);
  if (!drug) return reject('drugNotFound');

  const otherDrugs = config.drugs.filter(({ id }) => id !== drugId);
  const result = parseDrug({ ...drug, ...changes }, otherDrugs);
  if (result.error) return result;

  const { name } = result.value;
  const drugs = config.drugs.map((item) => (item === drug ? result.value : item));
  const buttons = config.buttons.map((button) =>
    button.drugId === drugId && name !== drug.name
      ? { ...button, label: getShortcutLabel(button.label, drug.name, name) }
      : button,
  );
  return accept({ ...config, drugs, buttons });
}

/** Removes the drug and every reference to it in config. Logged events are not affected. */
export function deleteDrug(config, drugId) {
  const { settings } = config;
  return accept({
    ...config,
    drugs: config.drugs.filter(({ id }) => id !== drugId),
    buttons: config.buttons.map((button) =>
      button.drugId === drugId ? { ...button, drugId: null, dosePreset: null } : button,
    ),
    settings:
      settings.epinephrineDrugId === drugId ? { ...settings, epinephrineDrugId: null } : settings,
  });
}

/** Returns the drug with drugId or, if it was deleted, a substitute named drugName. */
export function resolveDrug(drugs, { drugId, drugName }) {
  const substitute = { id: drugId, name: drugName, defaultUnit: null, defaultRateUnit: null };
  return drugs.find(({ id }) => id === drugId) ?? substitute;
}

/** Returns the drugs that have a non-deleted event in events, in the order first logged. */
export function getCallDrugs(drugs, events) {
  const medicationEvents = events.filter((event) => event.type === 'medication' && !event.deleted);
  const namesByDrugId = new Map(medicationEvents.map((event) => [event.drugId, event.label]));
  return [...namesByDrugId].map(([drugId, drugName]) => resolveDrug(drugs, { drugId, drugName }));
}

/** Returns a copy of `drugs` ordered by name, ignoring case and accents. */
export function sortDrugs(drugs) {
  return [...drugs].sort((first, second) =>
    getFoldedName(first) < getFoldedName(second) ? -1 : 1,
  );
}

/** Matches query anywhere in a name or at the start of an alias, ignoring case and accents. */
export function searchDrugs(drugs, query) {
  const foldedQuery = foldText(query);
  return drugs.filter((drug) => {
    const name = getFoldedName(drug);
    const aliases = DRUG_ALIASES.get(name) ?? [];
    return name.includes(foldedQuery) || aliases.some((alias) => alias.startsWith(foldedQuery));
  });
}

/** Returns the drug with this name, ignoring case and outer spaces, or null. */
export function findDrugByName(drugs, name) {
  const nameKey = getNameKey(name);
  return drugs.find((drug) => getDrugNameKey(drug) === nameKey) ?? null;
}

/** Returns the form of `name` in which two names of one drug are equal. */
export function getNameKey(name) {
  return normalizeText(name).toLowerCase();
}

function parseDrug(drug, otherDrugs) {
  const name = parseRequiredText(drug.name, { field: 'name', maxLength: LIMITS.drugNameLength });
  if (name.error) return name;
  const duplicate = findDrugByName(otherDrugs, name.value);
  if (duplicate) return reject('drugNameTaken', { field: 'name', name: duplicate.name });

  const unit = parseChoice(drug.defaultUnit ?? '', 'unit');
  if (unit.error) return unit;
  const rateUnit = drug.defaultRateUnit
    ? parseChoice(drug.defaultRateUnit, 'rateUnit')
    : accept(null);
  if (rateUnit.error) return rateUnit;

  return accept({
    id: drug.id,
    name: name.value,
    defaultUnit: unit.value,
    defaultRateUnit: rateUnit.value,
  });
}
