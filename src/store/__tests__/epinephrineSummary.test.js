import { flushPromises } from '../../../dev/testing/flushPromises';
import { createCprDraft } from '../../domain/cpr/drafts';
import { createMedicationDraft } from '../../domain/medications/drafts';
import { summarizeCall } from '../../domain/review/summary';
import { installFakeTimers, launchApp } from '../../storage/__tests__/launchApp';

beforeEach(installFakeTimers);

const createDoseDraft = (drug) =>
  createMedicationDraft(drug, { kind: 'dose', amount: 1, unit: 'mg' });

/** Starts an arrest. Neither drug is epinephrine by its name. */
async function startArrest() {
  const app = await launchApp();
  app.config.addDrugs(['Cardiac epi', 'Epi syringe'].map((name) => ({ name, defaultUnit: 'mg' })));
  const [drug, otherDrug] = app.config.drugs;
  const callId = app.calls.startCall();
  app.calls.logEvent(createCprDraft('start', { cycleSeconds: 120 }), Date.now());
  return { app, callId, drug, otherDrug };
}

/** Like the CPR panel's picker, sets epinephrineDrugId after the dose is logged. */
async function startArrestWithDose() {
  const arrest = await startArrest();
  arrest.app.calls.logEvent(createDoseDraft(arrest.drug), Date.now());
  arrest.app.config.updateSettings({ epinephrineDrugId: arrest.drug.id });
  return arrest;
}

async function readFirstEpinephrineLabel(app, callId) {
  await flushPromises();
  const { calls, config } = await app.restart();
  const { value: record } = await calls.openCall(callId);
  const { epinephrineDrugId } = config.settings;
  const [arrest] = summarizeCall(record, { nowMs: Date.now(), epinephrineDrugId }).arrests;
  return arrest.firstEpinephrineDose?.label ?? null;
}

test('in an active call, the drug with epinephrineDrugId counts under any name', async () => {
  const { app, callId } = await startArrestWithDose();

  expect(await readFirstEpinephrineLabel(app, callId)).toBe('Cardiac epi');
});

test('an ended call keeps its first epinephrine after the drug is deleted', async () => {
  const { app, callId, drug } = await startArrestWithDose();
  app.calls.endCall();

  app.config.deleteDrug(drug.id);

  expect(await readFirstEpinephrineLabel(app, callId)).toBe('Cardiac epi');
});

test('an ended call keeps its first epinephrine after epinephrineDrugId changes', async () => {
  const { app, callId, otherDrug } = await startArrestWithDose();
  app.calls.endCall();

  app.config.updateSettings({ epinephrineDrugId: otherDrug.id });

  expect(await readFirstEpinephrineLabel(app, callId)).toBe('Cardiac epi');
});

test('a dose still counts after its drug is deleted during the call', async () => {
  const { app, callId, drug } = await startArrest();
  app.config.updateSettings({ epinephrineDrugId: drug.id });
  app.calls.logEvent(createDoseDraft(drug), Date.now());

  app.config.deleteDrug(drug.id);

  expect(await readFirstEpinephrineLabel(app, callId)).toBe('Cardiac epi');
});

test('an edit of an ended call does not apply a later epinephrineDrugId', async () => {
  const { app, callId, drug } = await startArrest();
  app.calls.logEvent(createDoseDraft(drug), Date.now());
  app.calls.endCall();
  app.config.updateSettings({ epinephrineDrugId: drug.id });

  app.calls.renameCall(callId, 'Scene arrest');

  expect(await readFirstEpinephrineLabel(app, callId)).toBeNull();
});

test('a dose added to an ended call counts by the epinephrineDrugId of that time', async () => {
  const { app, callId, drug } = await startArrest();
  app.calls.endCall();
  app.config.updateSettings({ epinephrineDrugId: drug.id });

  app.calls.addEvent(callId, createDoseDraft(drug), Date.now());

  expect(await readFirstEpinephrineLabel(app, callId)).toBe('Cardiac epi');
});

test('a merge keeps the first epinephrine of its source', async () => {
  const { app, callId, drug } = await startArrestWithDose();
  app.calls.endCall();
  app.config.deleteDrug(drug.id);
  const targetId = app.calls.startCall();

  await app.sync.mergeCalls(callId, targetId);

  expect(await readFirstEpinephrineLabel(app, targetId)).toBe('Cardiac epi');
});
