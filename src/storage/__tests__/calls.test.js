import { flushPromises } from '../../../dev/testing/flushPromises';
import { createCall, createCallRecord } from '../../domain/calls';
import { isCallKey } from '../keys';
import {
  getActiveLabels,
  installFakeTimers,
  launchApp,
  loadHistoryIds,
  logEndedCalls,
  logText,
  START_TIME_MS,
} from './launchApp';

beforeEach(installFakeTimers);

async function launchWithHistory(callCount) {
  const firstApp = await launchApp();
  const callIds = await logEndedCalls(firstApp, callCount);
  return { app: await firstApp.restart(), callIds };
}

/** Resolves to the key and length of each write caused by the first tap of a new call. */
async function measureTap(historyCount) {
  const { app } = await launchWithHistory(historyCount);
  app.calls.startCall();
  await flushPromises();
  const { writtenKeys, values } = app.storage;
  writtenKeys.length = 0;

  logText(app, 'IO access');
  await flushPromises();
  return writtenKeys.map((key) => ({ isCall: isCallKey(key), length: values.get(key).length }));
}

describe('the active call', () => {
  test('a tap is one write, of its own call', async () => {
    expect(await measureTap(0)).toMatchObject([{ isCall: true }]);
  });

  test('the write size of a tap does not depend on history', async () => {
    expect(await measureTap(250)).toEqual(await measureTap(0));
  });

  test('a restart returns to it', async () => {
    const app = await launchApp();
    app.calls.startCall();
    logText(app, 'Intubation');
    await flushPromises();

    expect(getActiveLabels(await app.restart())).toEqual(['Intubation']);
  });

  test('a second startCall returns the running call', async () => {
    const app = await launchApp();

    expect(app.calls.startCall()).toBe(app.calls.startCall());
  });

  test('a second active call cannot be inserted', async () => {
    const app = await launchApp();
    app.calls.startCall();
    const call = createCall({ id: 'other', startedAtMs: START_TIME_MS, utcOffsetMinutes: 0 });

    expect(app.calls.insertRecord(createCallRecord(call)).error.code).toBe('callAlreadyActive');
  });

  test('a clock tick with no cycle end writes nothing', async () => {
    const app = await launchApp();
    app.calls.startCall();
    await flushPromises();
    app.storage.writtenKeys.length = 0;

    app.calls.logDueCycleEnds();
    await flushPromises();

    expect(app.storage.writtenKeys).toEqual([]);
  });
});

describe('launch', () => {
  test('reads no ended call', async () => {
    const { app } = await launchWithHistory(5);

    expect(app.storage.readKeys.filter(isCallKey)).toEqual([]);
  });

  test('reads as many keys at 1,060 calls as at 60', async () => {
    const { app: smallApp } = await launchWithHistory(60);
    const { app: largeApp } = await launchWithHistory(1060);

    expect(largeApp.storage.readKeys).toHaveLength(smallApp.storage.readKeys.length);
  });

  test('writes nothing when there is nothing to repair', async () => {
    const { app } = await launchWithHistory(5);

    expect(app.storage.writtenKeys).toEqual([]);
  });

  test('lists the five newest calls when they span two index pages', async () => {
    const { app, callIds } = await launchWithHistory(102);

    const listedIds = app.history.entries.slice(0, 5).map((entry) => entry.id);
    expect(listedIds).toEqual(callIds.slice(-5).reverse());
  });
});

test('history.isComplete is false until all index pages are loaded', async () => {
  const { app } = await launchWithHistory(260);
  expect(app.history.isComplete).toBe(false);

  await app.history.loadAllEntries();

  expect(app.history.isComplete).toBe(true);
});

describe('an ended call', () => {
  test('is listed once all index pages are loaded', async () => {
    const { app, callIds } = await launchWithHistory(260);

    expect(await loadHistoryIds(app)).toEqual(callIds);
  });

  test('shows an edit in History while it is still open', async () => {
    const { app, callIds } = await launchWithHistory(1);
    await app.calls.openCall(callIds[0]);

    app.calls.renameCall(callIds[0], 'Scene flight');

    expect(app.history.entries).toMatchObject([{ label: 'Scene flight' }]);
  });

  test('keeps one index entry when it is edited before its page is loaded', async () => {
    const { app, callIds } = await launchWithHistory(260);

    await app.calls.openCall(callIds[0]);
    app.calls.renameCall(callIds[0], 'Scene flight');
    app.calls.closeCall(callIds[0]);
    await flushPromises();

    expect(await loadHistoryIds(await app.restart())).toEqual(callIds);
  });

  test('opens with an edit whose write is still queued', async () => {
    const { app, callIds } = await launchWithHistory(1);
    app.storage.pauseWrites();
    await app.calls.openCall(callIds[0]);
    app.calls.renameCall(callIds[0], 'Scene flight');
    app.calls.closeCall(callIds[0]);

    const { value: record } = await app.calls.openCall(callIds[0]);

    expect(record.call.label).toBe('Scene flight');
  });

  test('stays in memory until its last closeCall', async () => {
    const { app, callIds } = await launchWithHistory(1);
    await Promise.all([app.calls.openCall(callIds[0]), app.calls.openCall(callIds[0])]);

    app.calls.closeCall(callIds[0]);
    expect(Object.keys(app.calls.records)).toEqual(callIds);
    app.calls.closeCall(callIds[0]);
    expect(app.calls.records).toEqual({});
  });

  test('is not loaded when it is deleted during its read', async () => {
    const { app, callIds } = await launchWithHistory(1);

    const openPromise = app.calls.openCall(callIds[0]);
    app.calls.deleteCall(callIds[0]);

    expect((await openPromise).error.code).toBe('callNotFound');
    expect(app.calls.records).toEqual({});
  });

  test('with an unknown id is rejected with callNotFound', async () => {
    const app = await launchApp();

    expect((await app.calls.openCall('unknown')).error.code).toBe('callNotFound');
  });
});
