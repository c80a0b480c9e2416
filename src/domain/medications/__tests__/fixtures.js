import { createFakeIdGenerator } from '../../../../dev/fakes/generateId';
import { createActiveRecord, createTestEvent, START_TIME_MS } from '../../__tests__/recordFixtures';
import { createCprDraft } from '../../cpr/drafts';
import { reconcileCpr } from '../../cpr/reconcile';
import { HOUR_MS } from '../../time';
import { createMedicationDraft } from '../drafts';

export const FENTANYL = createDrug('Fentanyl', 'mcg', 'mcg/hr');
export const EPINEPHRINE = createDrug('Epinephrine', 'mg', 'mcg/min');
export const NOREPINEPHRINE = createDrug('Norepinephrine', 'mcg', 'mcg/min');
export const PROPOFOL = createDrug('Propofol', 'mg', 'mcg/kg/min');

const generateId = createFakeIdGenerator();

export function createDrug(name, defaultUnit = 'mg', defaultRateUnit = null) {
  return { id: name.toLowerCase(), name, defaultUnit, defaultRateUnit };
}

export function createDose(
  offsetMinutes,
  drug,
  amount,
  { unit = drug.defaultUnit, ...fields } = {},
) {
  const draft = createMedicationDraft(drug, { kind: 'dose', amount, unit });
  return createEventAt(offsetMinutes, { ...draft, ...fields });
}

export function createStart(offsetMinutes, drug, rate, rateUnit = drug.defaultRateUnit) {
  const draft = createMedicationDraft(drug, { kind: 'infusionStart', rate, rateUnit });
  return createEventAt(offsetMinutes, draft);
}

export function createTitration(offsetMinutes, drug, rate, rateUnit = drug.defaultRateUnit) {
  const draft = createMedicationDraft(drug, { kind: 'titrate', rate, rateUnit });
  return createEventAt(offsetMinutes, draft);
}

export function createStop(offsetMinutes, drug) {
  return createEventAt(offsetMinutes, createMedicationDraft(drug, { kind: 'infusionStop' }));
}

export function createCprEvent(offsetMinutes, action) {
  return createEventAt(offsetMinutes, createCprDraft(action, { cycleSeconds: 120 }));
}

/** Returns an active call that holds events, as read one hour after its start. */
export function createRecord(events) {
  return reconcileCpr(createActiveRecord(events), { nowMs: START_TIME_MS + HOUR_MS, generateId });
}

function createEventAt(offsetMinutes, draft) {
  return createTestEvent(generateId(), offsetMinutes * 60, draft);
}
