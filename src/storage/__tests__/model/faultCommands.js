import * as fc from 'fast-check';

import { flushPromises } from '../../../../dev/testing/flushPromises';
import { createIndexEntry } from '../../../domain/calls';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { getListedEntry } from '../../indexEntries';
import { getCallIdFromKey, getIndexKey, isCallKey, METADATA_KEY } from '../../keys';
import { projectConfig, projectRecord } from './createModel';
import { defineCommand, repeatArbitrary } from './defineCommand';

const WRITE_FAULTS = {
  none: () => {},
  slow: (storage) => storage.pauseWrites(),
  failing: (storage) => storage.setWritesFailing(true),
  partial: (storage) => storage.failNextWritePartially(),
};

const writeFault = fc.constantFrom(...Object.keys(WRITE_FAULTS));
const writeCount = fc.nat({ max: 12 });
const clockShiftMs = fc.constantFrom(6000, 3 * MINUTE_MS, -HOUR_MS, 365 * DAY_MS);

/** Reads the app's whole state, and checks that its active call and History agree with it. */
export async function readVerifiedState(app) {
  await app.history.loadAllEntries();
  const callIds = [...app.storage.values.keys()].filter(isCallKey).map(getCallIdFromKey);
  const results = await Promise.all(callIds.map((callId) => app.history.readRecord(callId)));
  const records = results
    .map((result) => result.value)
    .filter((record) => record && getListedEntry(record));
  const activeRecords = records.filter(({ call }) => call.status === 'active');
  const endedRecords = records.filter(({ call }) => call.status === 'ended');

  expect(activeRecords).toEqual(Object.values(app.calls.records));
  expect(activeRecords.map(({ call }) => call.id)).toEqual(
    [app.calls.activeCallId].filter(Boolean),
  );
  expect(sortById(app.history.entries)).toEqual(sortById(endedRecords.map(createIndexEntry)));

  return {
    config: projectConfig(app.config),
    calls: Object.fromEntries(records.map((record) => [record.call.id, projectRecord(record)])),
  };
}

export async function restartAndVerify({ model, system }, prepareStorage) {
  system.app = await system.app.restart(prepareStorage);
  system.openCallId = null;
  expect(system.app.lifecycle.status).toBe('ready');

  const state = await readVerifiedState(system.app);
  expect(model.getCandidateStates()).toContainEqual(state);
  model.confirmState(state);
}

/** Lets the queue run. If it empties without an error, the user was told that all is saved. */
async function runWrites({ model, app }) {
  const isIdle = await Promise.race([
    app.lifecycle.waitForWrites().then(() => true),
    flushPromises(),
  ]);
  if (isIdle && !app.lifecycle.hasSaveError) model.confirmState(model.getState());
}

export async function recoverWrites({ model, app }) {
  app.storage.resumeWrites();
  app.storage.setWritesFailing(false);
  do {
    await app.lifecycle.retrySave();
  } while (app.lifecycle.hasSaveError);
  model.confirmState(model.getState());
}

async function killProcess(app, remainingWriteCount) {
  app.storage.killAfterWrites(remainingWriteCount);
  app.storage.resumeWrites();
  await flushPromises();
}

function sortById(items) {
  return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}

const injectFault = defineCommand('injectFault', [writeFault], ({ app }, fault) =>
  WRITE_FAULTS[fault](app.storage),
);

const killAndRestart = defineCommand(
  'killAndRestart',
  [writeCount, writeFault],
  async (context, count, fault) => {
    await killProcess(context.app, count);
    await restartAndVerify(context, WRITE_FAULTS[fault]);
  },
);

export const FAULT_COMMANDS = [
  ...repeatArbitrary(3, killAndRestart),
  ...repeatArbitrary(3, injectFault),
  ...repeatArbitrary(3, defineCommand('runWrites', [], runWrites)),
  defineCommand('recoverWrites', [], recoverWrites),

  defineCommand('shiftClock', [clockShiftMs], ({ app }, shiftMs) => {
    app.services.clock.shiftTime(shiftMs);
    app.calls.logDueCycleEnds();
  }),

  defineCommand('restartWithFailedRead', [], async ({ model, system, app }) => {
    system.app = await app.restart((storage) => storage.setReadsFailing(true));
    expect(system.app.lifecycle.status).toBe('readFailed');
    expect(system.app.storage.writtenKeys).toEqual([]);
    await restartAndVerify({ model, system });
  }),

  defineCommand(
    'restartWithCorruptKey',
    [fc.constantFrom(METADATA_KEY, getIndexKey(0)), writeFault],
    async (context, key, fault) => {
      await recoverWrites(context);
      context.app.storage.values.set(key, '{');
      await restartAndVerify(context, WRITE_FAULTS[fault]);
    },
  ),
];
