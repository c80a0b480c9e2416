import { createCprDraft } from '../../src/domain/cpr/drafts';
import { createMedicationDraft } from '../../src/domain/medications/drafts';
import { findDrugByName } from '../../src/domain/medications/drugs';

// Each export returns a function of the stores, to run in the `arrange` option of renderApp.

export function seedDose(drugName, amount, unit, fields) {
  return seedMedication(drugName, { kind: 'dose', amount, unit }, fields);
}

export function seedStart(drugName, rate, rateUnit = 'mcg/min') {
  return seedMedication(drugName, { kind: 'infusionStart', rate, rateUnit });
}

export function seedTitration(drugName, rate, rateUnit = 'mcg/min') {
  return seedMedication(drugName, { kind: 'titrate', rate, rateUnit });
}

export function seedStop(drugName) {
  return seedMedication(drugName, { kind: 'infusionStop' });
}

export function seedCpr(action) {
  return ({ calls }) =>
    calls.getState().logEvent(createCprDraft(action, { cycleSeconds: 120 }), Date.now());
}

export function seedNextCall() {
  return ({ calls }) => {
    calls.getState().endCall();
    calls.getState().startCall(Date.now());
  };
}

export function seedRename(drugName, name) {
  return ({ config }) => config.getState().updateDrug(findDrug(config, drugName).id, { name });
}

export function seedDrugDeletion(drugName) {
  return ({ config }) => config.getState().deleteDrug(findDrug(config, drugName).id);
}

function seedMedication(drugName, values, fields) {
  return ({ calls, config }) => {
    const draft = createMedicationDraft(findDrug(config, drugName), values);
    calls.getState().logEvent({ ...draft, ...fields }, Date.now());
  };
}

function findDrug(config, drugName) {
  return findDrugByName(config.getState().drugs, drugName);
}
