import { getActiveLayout } from '../../src/domain/config';
import { createCprDraft } from '../../src/domain/cpr/drafts';
import { createButtonDraft, createFreeTextDraft, getTimeline } from '../../src/domain/events';
import { createMedicationDraft } from '../../src/domain/medications/drafts';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '../../src/domain/time';
import { SAMPLE_CALLS } from './sampleCalls';
import { SAMPLE_BUTTONS, SAMPLE_DRUGS } from './sampleConfig';
import { requireValue, seedConfig } from './seedConfig';
import { seedStorage } from './seedStorage';

const CALL_COUNT = 22;
const CALLS_PER_SHIFT = 2;
const SHIFT_INTERVAL_MS = 3 * DAY_MS;

// The newest calls are still being charted; the older ones are complete.
const DOCUMENTED_FRACTIONS = [0.7, 0];

/** Replaces the stored data with a month of shifts, entered through the real stores. */
export function writeSampleData(services) {
  const nowMs = services.clock.getNowMs();
  const clock = createManualClock(services.clock);

  return seedStorage({ ...services, clock }, async (stores) => {
    stores.lifecycle.getState().deleteAllData();
    seedSampleConfig(stores, nowMs);
    for (let index = CALL_COUNT - 1; index >= 0; index -= 1) {
      const call = SAMPLE_CALLS[index % SAMPLE_CALLS.length];
      const callId = replayCall(stores, clock, call, getStartTimeMs(index, nowMs));
      markDocumented(stores, callId, DOCUMENTED_FRACTIONS[index] ?? 1);
      clock.setNowMs(clock.getNowMs() + 2 * MINUTE_MS);
      stores.calls.getState().endCall();
    }
  });
}

/** Returns a clock that stands still until setNowMs, in the zone of `deviceClock`. */
export function createManualClock(deviceClock) {
  let nowMs = deviceClock.getNowMs();
  return {
    getUtcOffsetMinutes: deviceClock.getUtcOffsetMinutes,
    getNowMs: () => nowMs,
    setNowMs(timeMs) {
      nowMs = Math.round(timeMs);
    },
  };
}

export function seedSampleConfig(stores, nowMs) {
  seedConfig(stores, { drugs: SAMPLE_DRUGS, buttons: SAMPLE_BUTTONS });
  const config = stores.config.getState();
  const layoutId = getActiveLayout(config).id;
  config.updateSettings({ disclaimerAcceptedAt: toIsoString(nowMs) });
  config.duplicateLayout(layoutId, 'Interfacility');
  config.renameLayout(layoutId, 'Scene flight');
  config.setLayoutColumns(layoutId, 3);
}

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

function markDocumented(stores, callId, fraction) {
  const { records, setDocumented } = stores.calls.getState();
  const eventIds = getTimeline(records[callId].events).map((event) => event.id);
  setDocumented(callId, eventIds.slice(0, Math.round(eventIds.length * fraction)), true);
}

/** `index` counts back from the newest call. The remainder spreads starts over the hours. */
function getStartTimeMs(index, nowMs) {
  const shiftAgeMs = Math.floor(index / CALLS_PER_SHIFT) * SHIFT_INTERVAL_MS;
  const ageInShiftMs = (2 + 5 * (index % CALLS_PER_SHIFT)) * HOUR_MS;
  return nowMs - shiftAgeMs - ageInShiftMs - ((index * 37) % 100) * MINUTE_MS;
}
