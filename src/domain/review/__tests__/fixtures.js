import { createFakeIdGenerator } from '../../../../dev/fakes/generateId';
import { createCall, createCallRecord, endCall } from '../../calls';
import { createCprDraft } from '../../cpr/drafts';
import { reconcileCpr } from '../../cpr/reconcile';
import { createEvent } from '../../events';
import { createMedicationDraft } from '../../medications/drafts';
import { SECOND_MS } from '../../time';

// Distinct from the ids of the fake phone and watch, whose stores can receive these records.
const FIXTURE_DEVICE_INDEX = 2;

// An entry is an event draft plus `seconds`, its offset from the start of the call.

export function createButtonEntry(seconds, label, fields) {
  return { seconds, type: 'button', category: 'procedure', label, ...fields };
}

export function createDoseEntry(seconds, name, amount, { unit = 'mg', ...fields } = {}) {
  const draft = createMedicationDraft({ id: name, name }, { kind: 'dose', amount, unit });
  return { seconds, ...draft, ...fields };
}

export function createInfusionEntry(seconds, kind, rate, fields) {
  const drug = { id: 'Norepinephrine', name: 'Norepinephrine' };
  const draft = createMedicationDraft(drug, { kind, rate, rateUnit: 'mcg/min' });
  return { seconds, ...draft, ...fields };
}

export function createCprEntry(seconds, action, values) {
  return { seconds, ...createCprDraft(action, { cycleSeconds: 120, ...values }) };
}

/** By default the call runs from 09:00 to 10:00 at UTC−6. durationSeconds null leaves it active. */
export function createRecord(entries, options = {}) {
  const {
    startedAt = '2026-01-08T15:00:00.000Z',
    utcOffsetMinutes = -360,
    durationSeconds = 3600,
    label = 'Scene trauma',
  } = options;
  const startedAtMs = Date.parse(startedAt);
  const call = createCall({ id: 'call-1', startedAtMs, utcOffsetMinutes, layoutId: 'layout-1' });
  const events = entries.map(({ seconds, source, ...draft }, index) => {
    const timeMs = startedAtMs + seconds * SECOND_MS;
    const times = { occurredAtMs: timeMs, loggedAtMs: timeMs };
    return createEvent(draft, { id: `event-${index}`, callId: call.id, source, ...times });
  });

  const record = { ...createCallRecord({ ...call, label }), events };
  const nowMs = startedAtMs + (durationSeconds ?? 0) * SECOND_MS;
  const generateId = createFakeIdGenerator(FIXTURE_DEVICE_INDEX);
  return reconcileCpr(durationSeconds === null ? record : endCall(record, nowMs), {
    nowMs,
    generateId,
  });
}
