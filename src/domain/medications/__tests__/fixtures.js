import { createCall, createCallRecord } from '../../calls';
import { createCprDraft } from '../../cpr/drafts';
import { reconcileCpr } from '../../cpr/reconcile';
import { createEvent } from '../../events';
import { MINUTE_MS } from '../../time';
import { createMedicationDraft } from '../drafts';

const CALL_START_MS = Date.parse('2026-01-08T14:00:00Z');

export const FENTANYL = createDrug('Fentanyl', 'mcg', 'mcg/hr');
export const EPINEPHRINE = createDrug('Epinephrine', 'mg', 'mcg/min');
export const NOREPINEPHRINE = createDrug('Norepinephrine', 'mcg', 'mcg/min');
export const PROPOFOL = createDrug('Propofol', 'mg', 'mcg/kg/min');

let idCount = 0;

export function createDrug(name, defaultUnit = 'mg', defaultRateUnit = null) {
  return { id: name.toLowerCase(), name, defaultUnit, defaultRateUnit };
}

export function getTimeMs(offsetMinutes) {
  return CALL_START_MS + offsetMinutes * MINUTE_MS;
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
  const call = createCall({
    id: 'call',
    startedAtMs: CALL_START_MS,
    utcOffsetMinutes: 0,
    layoutId: 'layout',
  });
  return reconcileCpr({ ...createCallRecord(call), events }, { nowMs: getTimeMs(60), generateId });
}

function createEventAt(offsetMinutes, draft) {
  const timeMs = getTimeMs(offsetMinutes);
  return createEvent(draft, {
    id: generateId(),
    callId: 'call',
    occurredAtMs: timeMs,
    loggedAtMs: timeMs,
  });
}

function generateId() {
  idCount += 1;
  return `event-${idCount}`;
}
