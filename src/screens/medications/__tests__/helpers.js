import { screen } from '@testing-library/react-native';

import { advanceTime, renderActiveCall } from '../../../../dev/testing/renderApp';
import { createCprDraft } from '../../../domain/cpr/drafts';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../domain/limits';
import { createMedicationDraft } from '../../../domain/medications/drafts';
import { findDrugByName } from '../../../domain/medications/drugs';
import { MINUTE_MS } from '../../../domain/time';

export const DRUGS = [
  { name: 'Fentanyl', defaultUnit: 'mcg', defaultRateUnit: 'mcg/hr' },
  { name: 'Ketamine', defaultUnit: 'mg' },
  { name: 'Norepinephrine', defaultUnit: 'mcg', defaultRateUnit: 'mcg/min' },
  { name: 'Propofol', defaultUnit: 'mg', defaultRateUnit: 'mcg/kg/min' },
];

/**
 * Renders an active call, started at 14:02, on `tab`. Each of `seeds` is a function of the stores;
 * they run one minute apart from 14:03, and the app launches one minute after the last.
 */
export async function renderCall({ seeds = [], tab = /^Meds/, ...options } = {}) {
  async function arrange(stores) {
    for (const applySeed of seeds) {
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
      applySeed(stores);
    }
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }
  const app = addControls(await renderActiveCall({ drugs: DRUGS, arrange, ...options }));
  await app.pressControl(tab, 'tab');
  return app;
}

/** Extends the result of renderApp with functions that press controls by accessible name. */
export function addControls(app) {
  const pressControl = (name, role = 'button') => app.user.press(screen.getByRole(role, { name }));

  async function pressKeys(text) {
    for (const key of text) await pressControl(key === '.' ? 'Decimal point' : key);
  }

  /** Presses a button and waits out the double-tap interval, after which a sheet has closed. */
  async function pressAndWait(name) {
    await pressControl(name);
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  }

  async function openDrug(drugName) {
    await pressControl('Log medication');
    await pressControl(new RegExp(`^${drugName},`));
  }

  const pasteText = (label, text) => app.user.paste(screen.getByLabelText(label), text);
  return { ...app, pressControl, pressKeys, pressAndWait, openDrug, pasteText };
}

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
