import { getActiveLayout } from '../../src/domain/config';
import { getTimeline } from '../../src/domain/events';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '../../src/domain/time';
import { createManualClock } from '../fakes/clock';
import { replayCall } from './replayCall';
import { SAMPLE_CALLS } from './sampleCalls';
import { SAMPLE_BUTTONS, SAMPLE_DRUGS } from './sampleConfig';
import { seedConfig } from './seedConfig';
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

export function seedSampleConfig(stores, nowMs) {
  seedConfig(stores, { drugs: SAMPLE_DRUGS, buttons: SAMPLE_BUTTONS });
  const config = stores.config.getState();
  const layoutId = getActiveLayout(config).id;
  config.updateSettings({ disclaimerAcceptedAt: toIsoString(nowMs) });
  config.duplicateLayout(layoutId, 'Interfacility');
  config.renameLayout(layoutId, 'Scene flight');
  config.setLayoutColumns(layoutId, 3);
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
