import { CONFIG_KEY, getCallKey, getIndexKey, METADATA_KEY, SYNC_KEY } from '../keys';
import {
  flushPromises,
  getActiveLabels,
  installFakeTimers,
  launchApp,
  loadHistoryIds,
  logEndedCalls,
  logText,
} from './launchApp';

const TRUNCATED_JSON = '{"call":{"id":';

beforeEach(installFakeTimers);

/** Returns an app with endedCount ended calls and an active call with the event "IO access". */
async function launchWithCalls(endedCount = 2) {
  const app = await launchApp();
  const endedIds = await logEndedCalls(app, endedCount);
  const activeId = app.calls.startCall();
  logText(app, 'IO access');
  await flushPromises();
  return { app, endedIds, activeId };
}

function editStoredValue({ storage }, key, edit) {
  const value = JSON.parse(storage.values.get(key));
  edit(value);
  storage.values.set(key, JSON.stringify(value));
}

describe('a failed read', () => {
  test.each([METADATA_KEY, CONFIG_KEY, SYNC_KEY, getIndexKey(0)])(
    'of %s stops launch before any write',
    async (key) => {
      const { app } = await launchWithCalls();

      const nextApp = await app.restart((storage) => storage.unreadableKeys.add(key));

      expect(nextApp.lifecycle).toMatchObject({ status: 'readFailed', unreadableKey: key });
      expect(nextApp.storage.writtenKeys).toEqual([]);
    },
  );

  test.each([METADATA_KEY, SYNC_KEY, getIndexKey(0)])('of %s can be repaired', async (key) => {
    const { app, endedIds } = await launchWithCalls();
    const nextApp = await app.restart((storage) => storage.unreadableKeys.add(key));

    await nextApp.lifecycle.launchWithoutUnreadableKey();

    expect(await loadHistoryIds(nextApp)).toEqual(endedIds);
    expect(getActiveLabels(nextApp)).toEqual(['IO access']);
  });

  test('of config does not replace it when it is readable again', async () => {
    const app = await launchApp();
    app.config.updateSettings({ cycleSeconds: 90 });
    await flushPromises();
    const nextApp = await app.restart((storage) => storage.unreadableKeys.add(CONFIG_KEY));
    nextApp.storage.unreadableKeys.clear();

    await nextApp.lifecycle.launchWithoutUnreadableKey();

    expect(nextApp.config.settings.cycleSeconds).toBe(90);
  });

  test('of an older index page is reported, and succeeds on retry', async () => {
    const { app, endedIds } = await launchWithCalls(160);
    const nextApp = await app.restart((storage) => storage.unreadableKeys.add(getIndexKey(0)));
    expect((await nextApp.history.loadAllEntries()).error.code).toBe('historyUnreadable');

    nextApp.storage.unreadableKeys.clear();

    expect(await loadHistoryIds(nextApp)).toEqual(endedIds);
  });

  test('of an active call over 2 MB can be skipped', async () => {
    const { app, activeId } = await launchWithCalls();
    logText(app, 'x'.repeat(2_100_000));
    await flushPromises();
    const nextApp = await app.restart();

    await nextApp.lifecycle.launchWithoutUnreadableKey();

    expect(nextApp.history.entries[0]).toMatchObject({ id: activeId, isUnreadable: true });
  });

  test('of the active call, once skipped, lets it open later as an ended call', async () => {
    const { app, activeId } = await launchWithCalls();
    const nextApp = await app.restart((storage) =>
      storage.unreadableKeys.add(getCallKey(activeId)),
    );
    await nextApp.lifecycle.launchWithoutUnreadableKey();
    nextApp.storage.unreadableKeys.clear();

    await nextApp.calls.openCall(activeId);

    expect(nextApp.history.entries[0]).toMatchObject({ id: activeId, eventCount: 1 });
  });
});

describe('the index', () => {
  const DAMAGE_CASES = [
    ['truncated metadata', (values) => values.set(METADATA_KEY, TRUNCATED_JSON)],
    ['absent metadata', (values) => values.delete(METADATA_KEY)],
    ['a truncated oldest page', (values) => values.set(getIndexKey(0), TRUNCATED_JSON)],
    ['an absent newest page', (values) => values.delete(getIndexKey(2))],
    ['two pages of the wrong shape', (values) => values.set('index:0', '[1]').set('index:2', '{}')],
  ];

  test.each(DAMAGE_CASES)('is rebuilt after %s', async (_, damage) => {
    const { app, endedIds } = await launchWithCalls(260);

    const nextApp = await app.restart((storage) => damage(storage.values));

    expect(await loadHistoryIds(nextApp)).toEqual(endedIds);
    expect(getActiveLabels(nextApp)).toEqual(['IO access']);
  });

  test.each(DAMAGE_CASES)(
    'is rebuilt after %s, when a kill interrupts the rebuild',
    async (_, damage) => {
      const { app, endedIds } = await launchWithCalls(260);
      damage(app.storage.values);
      const killedApp = await app.restart((storage) => storage.killAfterWrites(1));
      await loadHistoryIds(killedApp);
      await flushPromises();

      expect(await loadHistoryIds(await killedApp.restart())).toEqual(endedIds);
    },
  );

  test('is stored once rebuilt', async () => {
    const { app, endedIds } = await launchWithCalls();
    const repairedApp = await app.restart((storage) => storage.values.delete(METADATA_KEY));

    const nextApp = await repairedApp.restart();

    expect(nextApp.storage.readKeys).not.toContain(getCallKey(endedIds[0]));
  });

  test('keeps only the newest call active when a rebuild finds two', async () => {
    const { app, endedIds, activeId } = await launchWithCalls();
    editStoredValue(app, getCallKey(endedIds[0]), ({ call }) =>
      Object.assign(call, { status: 'active', endedAt: null }),
    );

    const nextApp = await app.restart((storage) => storage.values.delete(METADATA_KEY));

    expect(nextApp.calls.activeCallId).toBe(activeId);
    expect(await loadHistoryIds(nextApp)).toEqual(endedIds);
  });
});

describe('a damaged active call', () => {
  async function restartWithDamagedCall() {
    const { app, endedIds, activeId } = await launchWithCalls();
    app.storage.values.set(getCallKey(activeId), TRUNCATED_JSON);
    return { app: await app.restart(), endedIds, activeId };
  }

  test('is listed first, as unreadable', async () => {
    const { app, activeId } = await restartWithDamagedCall();

    expect(app.history.entries[0]).toMatchObject({ id: activeId, isUnreadable: true });
  });

  test('leaves the other calls usable', async () => {
    const { app, endedIds } = await restartWithDamagedCall();

    expect((await app.calls.openCall(endedIds[0])).value.events).toHaveLength(1);
  });

  test('keeps its stored value through later use', async () => {
    const { app, activeId } = await restartWithDamagedCall();

    await app.calls.openCall(activeId);
    await logEndedCalls(app, 1);

    expect(app.storage.values.get(getCallKey(activeId))).toBe(TRUNCATED_JSON);
  });
});

test('a listed call whose value is absent is unreadable, not deleted', async () => {
  const { app, endedIds } = await launchWithCalls();

  app.storage.values.delete(getCallKey(endedIds[0]));

  expect((await app.calls.openCall(endedIds[0])).error.code).toBe('callUnreadable');
});

test.each([
  ['an over-long label', { label: 'x'.repeat(500) }],
  ['a blank label', { label: '' }],
  ['an unknown color', { color: 'rebeccapurple' }],
  ['an unknown field', { crewRole: 'nurse' }],
])('an event with %s opens unchanged', async (_, fields) => {
  const { app, activeId } = await launchWithCalls();
  editStoredValue(app, getCallKey(activeId), ({ events }) => Object.assign(events[0], fields));

  const nextApp = await app.restart();

  expect(nextApp.calls.records[activeId].events).toMatchObject([fields]);
});

test.each([
  ['no active layout', { isActive: false }],
  ['a layout that lists a missing button', { buttonIds: ['missing'] }],
])('a config with %s counts as damaged', async (_, fields) => {
  const app = await launchApp();
  editStoredValue(app, CONFIG_KEY, ({ layouts }) => Object.assign(layouts[0], fields));

  const nextApp = await app.restart();

  expect(nextApp.lifecycle).toMatchObject({ status: 'readFailed', unreadableKey: CONFIG_KEY });
});
