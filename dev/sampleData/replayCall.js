import { createCprDraft } from '../../src/domain/cpr/drafts';
import { createButtonDraft, createFreeTextDraft } from '../../src/domain/events';
import { createMedicationDraft } from '../../src/domain/medications/drafts';
import { MINUTE_MS } from '../../src/domain/time';
import { requireValue } from './seedConfig';

/** Starts a call at startedAtMs, logs its steps on a manual `clock`, and returns its id. */
export function replayCall(stores, clock, { label, steps }, startedAtMs) {
  const calls = stores.calls.getState();
  clock.setNowMs(startedAtMs);
  const callId = calls.startCall();
  calls.renameCall(callId, label);
  for (const [offsetMinutes, entry] of steps) {
    clock.setNowMs(startedAtMs + offsetMinutes * MINUTE_MS);
    calls.logDueCycleEnds();
    const { note = null, isPriorToCare = false } = entry;
    const draft = { ...createDraft(entry, stores.config.getState()), note, isPriorToCare };
    requireValue(calls.logEvent(draft, clock.getNowMs()));
  }
  return callId;
}

function createDraft(entry, { buttons, drugs, settings }) {
  if (entry.text) return requireValue(createFreeTextDraft(entry.text));
  if (entry.action) return createCprDraft(entry.action, { ...settings, ...entry });
  if (entry.button) return createButtonDraft(buttons.find(({ label }) => label === entry.button));
  const drug = drugs.find(({ name }) => name === entry.drug);
  const buttonId = buttons.find(({ drugId }) => drugId === drug.id)?.id;
  return createMedicationDraft(drug, { ...entry, buttonId });
}
