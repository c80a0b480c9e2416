import { flushPromises } from '../../../dev/testing/flushPromises';
import { getCallKey, getIndexKey, METADATA_KEY } from '../keys';
import { getActiveLabels, installFakeTimers, loadHistoryIds } from './launchApp';
import { editStoredValue, launchWithCalls, TRUNCATED_JSON } from './recoveryFixtures';

beforeEach(installFakeTimers);

describe('the index', () => {
  const CORRUPTION_CASES = [
    ['truncated metadata', (values) => values.set(METADATA_KEY, TRUNCATED_JSON)],
    ['absent metadata', (values) => values.delete(METADATA_KEY)],
    ['a truncated oldest page', (values) => values.set(getIndexKey(0), TRUNCATED_JSON)],
    ['an absent newest page', (values) => values.delete(getIndexKey(2))],
    ['two pages of the wrong shape', (values) => values.set('index:0', '[1]').set('index:2', '{}')],
  ];

  test.each(CORRUPTION_CASES)('is rebuilt after %s', async (_, corruptValues) => {
    const { app, endedIds } = await launchWithCalls(260);

    const nextApp = await app.restart((storage) => corruptValues(storage.values));

    expect(await loadHistoryIds(nextApp)).toEqual(endedIds);
    expect(getActiveLabels(nextApp)).toEqual(['IO access']);
  });

  test.each(CORRUPTION_CASES)(
    'is rebuilt after %s, when a kill interrupts the rebuild',
    async (_, corruptValues) => {
      const { app, endedIds } = await launchWithCalls(260);
      corruptValues(app.storage.values);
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
