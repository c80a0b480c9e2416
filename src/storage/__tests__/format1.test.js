import { createFakeIdGenerator } from '../../../dev/fakes/generateId';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { getActiveLayout, getLayoutButtons } from '../../domain/config';
import { getCprStatus } from '../../domain/cpr/session';
import { getTimeline } from '../../domain/events';
import storedValues from './fixtures/format-1.json';
import { installFakeTimers, launchApp } from './launchApp';

// The fixture is data as a release stored it. When a test here fails, add a migration
// (docs/storage.md); never edit the fixture.

const LAUNCH_MS = Date.parse('2026-03-14T15:17:10.000Z');

function launchFixture() {
  installFakeTimers();
  jest.setSystemTime(LAUNCH_MS);
  const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  const storage = createFakeStorage({ values: new Map(entries) });
  return launchApp({ storage, generateId: createFakeIdGenerator(2) });
}

async function openArrestCall() {
  const app = await launchFixture();
  const { id } = app.history.entries.find((entry) => entry.label === 'Scene arrest');
  return (await app.calls.openCall(id)).value;
}

test('settings keep their values', async () => {
  const { config } = await launchFixture();

  expect(config.settings).toMatchObject({
    cycleSeconds: 90,
    metronomeBpm: 104,
    metronomeOn: true,
    soundOn: false,
    use24h: false,
    colorScheme: 'dark',
    disclaimerAcceptedAt: '2026-03-14T14:00:00.000Z',
    epinephrineDrugId: config.drugs[0].id,
  });
});

test('layouts keep their columns and buttons', async () => {
  const { config } = await launchFixture();

  expect(config.layouts).toMatchObject([
    { name: 'My layout', columns: 2, buttonIds: [] },
    { name: 'Scene flight', columns: 3 },
  ]);
  expect(getLayoutButtons(config, getActiveLayout(config))).toMatchObject([
    { label: 'Intubation', category: 'procedure', color: '#1565C0', showOnWatch: true },
    { label: 'Tourniquet', category: 'intervention', showOnWatch: false },
    { label: 'Liftoff', category: 'event' },
    { label: 'Epi', category: 'medication', dosePreset: { amount: 1, unit: 'mg', route: 'IO' } },
    { label: 'Norepi push', drugId: config.drugs[1].id, dosePreset: null },
    { label: 'Pads on', category: 'cpr' },
  ]);
});

test('drugs keep their units', async () => {
  const { config } = await launchFixture();

  expect(config.drugs).toMatchObject([
    { name: 'Epinephrine', defaultUnit: 'mg', defaultRateUnit: null },
    { name: 'Norepinephrine', defaultUnit: 'mcg', defaultRateUnit: 'mcg/kg/min' },
  ]);
});

test('History lists the ended calls with their progress', async () => {
  const { history } = await launchFixture();

  expect(history.entries).toMatchObject([
    { label: 'Recovered from watch', eventCount: 1 },
    { label: 'Call 10:04', eventCount: 1 },
    { label: 'Scene arrest', eventCount: 19, documentedCount: 1, utcOffsetMinutes: -300 },
  ]);
});

test('the active call resumes with its CPR running', async () => {
  const { calls } = await launchFixture();

  const status = getCprStatus(calls.records[calls.activeCallId].cprSession, LAUNCH_MS);

  expect(status).toMatchObject({
    state: 'running',
    cycleNumber: 2,
    totalMs: 100_000,
    remainingMs: 80_000,
  });
});

test('an ended call keeps every type of event', async () => {
  const { events } = await openArrestCall();

  const rows = getTimeline(events).map((event) => [event.occurredAt.slice(11, 19), event]);
  expect(rows).toMatchObject([
    ['14:00:00', { label: 'Tourniquet', isAddedLater: true, isPriorToCare: true }],
    ['14:00:08', { label: 'Intubation', type: 'button', isTimeEdited: true, documented: true }],
    ['14:00:20', { label: 'SpO₂ <90% & “dusky”', note: 'Improved after suction' }],
    ['14:00:30', { action: 'start', cycleSeconds: 90 }],
    ['14:00:40', { label: 'Epinephrine', kind: 'dose', amount: 1, unit: 'mg', route: 'IO' }],
    ['14:02:00', { action: 'cycleEnd', cycleNumber: 1 }],
    ['14:02:10', { action: 'pulseCheck' }],
    ['14:02:20', { action: 'rhythm', rhythm: 'VF' }],
    ['14:02:30', { action: 'shock', joules: 200 }],
    ['14:02:40', { action: 'resume' }],
    ['14:02:50', { action: 'pause' }],
    ['14:03:00', { action: 'rosc' }],
    ['14:03:10', { action: 'resume', cycleNumber: 3 }],
    ['14:03:20', { action: 'stop' }],
    ['14:03:30', { label: 'Norepinephrine', kind: 'bolus', amount: 8, unit: 'mcg', route: 'IV' }],
    ['14:03:40', { kind: 'infusionStart', rate: 0.025, rateUnit: 'mcg/kg/min' }],
    ['14:03:50', { kind: 'titrate', rate: 0.05, rateUnit: 'mcg/kg/min' }],
    ['14:04:00', { kind: 'infusionStop' }],
    ['14:04:10', { kind: 'dose', amount: null, source: 'watch' }],
  ]);
});

test('an ended call keeps its epinephrine drug', async () => {
  const { call, events } = await openArrestCall();

  const { drugId } = events.find((event) => event.label === 'Epinephrine');

  expect(call.epinephrineDrugIds).toEqual([drugId]);
});

test('a deleted event stays deleted', async () => {
  const { events } = await openArrestCall();

  expect(events.filter((event) => event.deleted)).toMatchObject([{ label: 'Pads on' }]);
});

test('a merged watch call still points to its target', async () => {
  const app = await launchFixture();

  const { value: record } = await app.calls.openCall('00000001-0000-4000-8000-000000000003');

  expect(record.call.mergedIntoCallId).toBe(app.history.entries[1].id);
});

test('a watch notice still names its call', async () => {
  const { sync, history } = await launchFixture();

  expect(sync.notices).toMatchObject([{ type: 'recoveredCall', callId: history.entries[0].id }]);
});

test('the watch sequence number is restored', async () => {
  const { sync } = await launchFixture();

  expect(Object.values(sync.reset().lastAppliedSequenceNumbers)).toEqual([4]);
});
