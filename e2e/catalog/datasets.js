const { createFakeServices } = require('../../dev/fakes');
const { createManualClock } = require('../../dev/fakes/clock');
const { replayCall } = require('../../dev/sampleData/replayCall');
const {
  CARDIAC_ARREST,
  SCENE_TRAUMA,
  SEPSIS_TRANSFER,
} = require('../../dev/sampleData/sampleCalls');
const { seedConfig } = require('../../dev/sampleData/seedConfig');
const { seedStorage } = require('../../dev/sampleData/seedStorage');
const { writeSampleData } = require('../../dev/sampleData/writeSampleData');
const { getActiveLayout } = require('../../src/domain/config');
const { LIMITS } = require('../../src/domain/limits');
const { MINUTE_MS, toIsoString } = require('../../src/domain/time');

/** The time at which every scenario starts, in the time zone of playwright.config.js. */
const START_TIME_MS = Date.parse('2027-01-08T09:41:00-06:00');
const START_CLOCK = { getNowMs: () => START_TIME_MS, getUtcOffsetMinutes: () => -360 };

const LONG_DRUG_NAME = 'Methylprednisolone sodium succinate inj.';
const LARGEST_DOSE = { amount: LIMITS.maxQuantity, unit: 'units', route: 'Intranasal' };
const LARGEST_RATE = { rate: LIMITS.maxQuantity, rateUnit: 'mcg/kg/min' };

const LONG_CONFIG = {
  drugs: [{ name: LONG_DRUG_NAME, defaultRateUnit: 'mcg/kg/min' }, { name: 'Dexmedetomidine' }],
  buttons: [
    'Needle decompression (L)',
    'Cricothyroidotomy, open',
    'Pericardiocentesis',
    { label: 'Methylprednisolone bolus', drugName: LONG_DRUG_NAME, dosePreset: LARGEST_DOSE },
    { label: 'Transcutaneous pacing on', category: 'intervention' },
    { label: 'Report to receiving team', category: 'event' },
    { label: 'Mechanical compressions', category: 'cpr' },
    'IV',
  ],
};

const TEN_HOUR_CALL = {
  label: 'Long-range transfer by fixed wing, ICU 2',
  steps: [
    [2, { drug: LONG_DRUG_NAME, kind: 'infusionStart', ...LARGEST_RATE, rate: 0.025 }],
    [
      5,
      { text: 'Chest tube placed by the sending team, fifth space, 400 mL', isPriorToCare: true },
    ],
    [9, { button: 'Pericardiocentesis', note: 'Drained under ultrasound. '.repeat(7).trim() }],
    [40, { drug: LONG_DRUG_NAME, kind: 'bolus', ...LARGEST_DOSE }],
    ...createList(12, (index) => [60 + index * 30, { button: 'Needle decompression (L)' }]),
    [480, { drug: 'Dexmedetomidine', kind: 'infusionStart', rate: 0.5, rateUnit: 'mcg/kg/hr' }],
    [490, { drug: 'Dexmedetomidine', kind: 'infusionStop' }],
    [500, { drug: LONG_DRUG_NAME, kind: 'titrate', ...LARGEST_RATE }],
  ],
};

/** Each dataset writes to `services.storage` through the app's stores. */
const DATASETS = {
  freshInstall() {},
  pastCalls: writeSampleData,
  traumaCall: (services) => writeSampleCall(services, SCENE_TRAUMA, 46.2),
  transferCall: (services) => writeSampleCall(services, SEPSIS_TRANSFER, 98.4),
  arrestCall: (services) => writeSampleCall(services, CARDIAC_ARREST, 28.75),
  longestValues: (services) => writeActiveCall(services, TEN_HOUR_CALL, 612.4, seedLongConfig),
  limitsReached(services) {
    const steps = createList(LIMITS.eventsPerCall, (index) => [index / 10, { button: 'Button 1' }]);
    return writeActiveCall(services, { label: '', steps }, 151, seedFullConfig);
  },
};

/** Returns the [key, json] entries that the app stores for the dataset datasetName. */
async function createStorageEntries(datasetName) {
  const services = createFakeServices({ clock: START_CLOCK });
  await DATASETS[datasetName](services);
  return [...services.storage.values];
}

async function writeSampleCall(services, call, elapsedMinutes) {
  await writeSampleData(services);
  await writeActiveCall(services, call, elapsedMinutes);
}

/** Logs the first elapsedMinutes of `call`, after `seed(stores)`, and leaves it active. */
function writeActiveCall(services, call, elapsedMinutes, seed) {
  const clock = createManualClock(START_CLOCK);
  const steps = call.steps.filter(([offsetMinutes]) => offsetMinutes <= elapsedMinutes);

  return seedStorage({ ...services, clock }, (stores) => {
    stores.config.getState().updateSettings({ disclaimerAcceptedAt: toIsoString(START_TIME_MS) });
    seed?.(stores);
    replayCall(stores, clock, { ...call, steps }, START_TIME_MS - elapsedMinutes * MINUTE_MS);
  });
}

function seedLongConfig(stores) {
  const config = stores.config.getState();
  const layoutId = getActiveLayout(config).id;
  seedConfig(stores, LONG_CONFIG);
  config.renameLayout(layoutId, 'Pediatric interfacility flight');
  config.setLayoutColumns(layoutId, LIMITS.columns.max);
  config.updateSettings({ use24h: false });
}

function seedFullConfig(stores) {
  seedConfig(stores, {
    drugs: createList(LIMITS.drugCount, (index) => ({ name: `Drug ${index + 1}` })),
    buttons: createList(LIMITS.buttonsPerLayout, (index) => `Button ${index + 1}`),
  });
  for (let number = 2; number <= LIMITS.layoutCount; number += 1) {
    stores.config.getState().addLayout(`Layout ${number}`);
  }
}

function createList(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

module.exports = { createStorageEntries, START_TIME_MS };
