import { flushPromises } from '../../../dev/testing/flushPromises';
import { CONFIG_KEY, getCallKey, getIndexKey, METADATA_KEY, SYNC_KEY } from '../keys';
import {
  getActiveLabels,
  installFakeTimers,
  launchApp,
  loadHistoryIds,
  logText,
} from './launchApp';
import { launchWithCalls } from './recoveryFixtures';

beforeEach(installFakeTimers);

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
