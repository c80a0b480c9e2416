import { isDoseEvent } from './drafts';
import { getNameKey } from './drugs';

const EPINEPHRINE_NAMES = ['epinephrine', 'adrenaline'];

// epinephrineDrugId is the current setting. call.epinephrineDrugIds holds its past values.

/** Returns the drug with epinephrineDrugId, else the one named epinephrine, else null. */
export function findEpinephrineDrug(drugs, epinephrineDrugId) {
  const selectedDrug = drugs.find(({ id }) => id === epinephrineDrugId);
  return selectedDrug ?? drugs.find(({ name }) => isEpinephrineName(name)) ?? null;
}

/** Classifies an `event` of `call`. epinephrineDrugId applies only while the call is active. */
export function isEpinephrineDose(event, call, epinephrineDrugId) {
  if (!isDoseEvent(event)) return false;
  if (call.status === 'active' && event.drugId === epinephrineDrugId) return true;
  return call.epinephrineDrugIds.includes(event.drugId) || isEpinephrineName(event.label);
}

/**
 * Adds epinephrineDrugId to the call if the change from previousRecord, which is null for a new
 * call, ends the call or adds a dose of that drug. Otherwise returns `record` itself.
 */
export function recordEpinephrineDrug(previousRecord, record, epinephrineDrugId) {
  const { call } = record;
  if (!epinephrineDrugId || call.epinephrineDrugIds.includes(epinephrineDrugId)) return record;

  const countDoses = (events) =>
    events.filter((event) => isDoseEvent(event) && event.drugId === epinephrineDrugId).length;
  const hasNewDose = countDoses(record.events) > countDoses(previousRecord?.events ?? []);
  const isEnding = previousRecord?.call.status === 'active' && call.status === 'ended';
  if (!hasNewDose && !isEnding) return record;

  const epinephrineDrugIds = [...call.epinephrineDrugIds, epinephrineDrugId];
  return { ...record, call: { ...call, epinephrineDrugIds } };
}

// The whole name must match: "Norepinephrine" contains "epinephrine".
function isEpinephrineName(name) {
  return EPINEPHRINE_NAMES.includes(getNameKey(name));
}
