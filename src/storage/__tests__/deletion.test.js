import { flushPromises } from '../../../dev/testing/flushPromises';
import { METADATA_KEY, SYNC_KEY } from '../keys';
import {
  getActiveLabels,
  getStoredText,
  installFakeTimers,
  launchApp,
  loadHistoryIds,
  logEndedCalls,
  logText,
} from './launchApp';

const ACCEPTED_AT = '2026-03-01T08:00:00.000Z';
const STORED_SYNC_STATE = { lastAppliedSequenceNumbers: { watch: 7 }, notices: [] };

beforeEach(installFakeTimers);

/** Returns an app in which every kind of user text contains "Private". */
async function launchWithPrivateText() {
  const firstApp = await launchApp();
  const app = await firstApp.restart(({ values }) =>
    values.set(SYNC_KEY, JSON.stringify(STORED_SYNC_STATE)),
  );
  app.config.updateSettings({ disclaimerAcceptedAt: ACCEPTED_AT });
  app.config.addDrug({ name: 'Private drug', defaultUnit: 'mg', defaultRateUnit: null });
  app.config.addButtons(app.config.layouts[0].id, [{ label: 'Private button' }]);
  await logPrivateCall(app);
  app.calls.startCall();
  logText(app, 'Private running event');
  await flushPromises();
  return app;
}

async function logPrivateCall(app) {
  const [callId] = await logEndedCalls(app, 1, 'Private event');
  app.calls.renameCall(callId, 'Private call');
  await flushPromises();
  return callId;
}

describe('Delete call', () => {
  test('leaves none of its text in storage', async () => {
    const app = await launchApp();
    const callId = await logPrivateCall(app);

    app.calls.deleteCall(callId);
    await flushPromises();

    expect(getStoredText(app)).not.toContain('Private');
  });

  test.each([
    [0, 'kept'],
    [1, 'kept'],
    [2, 'deleted'],
    [3, 'deleted'],
  ])(
    'killed after %i of its 4 writes, leaves the call completely %s',
    async (writeCount, outcome) => {
      const app = await launchApp();
      const callId = await logPrivateCall(app);
      app.storage.killAfterWrites(writeCount);
      app.calls.deleteCall(callId);
      await flushPromises();

      const nextApp = await app.restart();

      expect(await loadHistoryIds(nextApp)).toEqual(outcome === 'kept' ? [callId] : []);
      expect(getStoredText(nextApp).includes('Private')).toBe(outcome === 'kept');
    },
  );

  test('is rejected for the active call', async () => {
    const app = await launchApp();
    const callId = app.calls.startCall();

    expect(app.calls.deleteCall(callId).error.code).toBe('callIsActive');
  });
});

describe('Delete all data', () => {
  const WRITE_COUNT = 8;

  async function deleteAllData(app) {
    app.lifecycle.deleteAllData();
    await flushPromises();
  }

  test('leaves no user text in storage', async () => {
    const app = await launchWithPrivateText();

    await deleteAllData(app);

    expect(getStoredText(app)).not.toContain('Private');
  });

  test('leaves no user text in the stores', async () => {
    const app = await launchWithPrivateText();

    await deleteAllData(app);

    expect(JSON.stringify([app.calls, app.config, app.history])).not.toContain('Private');
  });

  test(`is complete after ${WRITE_COUNT} writes of this data`, async () => {
    const app = await launchWithPrivateText();
    app.storage.killAfterWrites(WRITE_COUNT);

    await deleteAllData(app);

    expect(JSON.parse(app.storage.values.get(METADATA_KEY)).isResetPending).toBe(false);
  });

  describe.each(Array.from({ length: WRITE_COUNT }, (_, index) => index + 1))(
    'killed after write %i',
    (writeCount) => {
      async function restartAfterKill() {
        const app = await launchWithPrivateText();
        app.storage.killAfterWrites(writeCount);
        await deleteAllData(app);
        return app.restart();
      }

      test('finishes at the next launch', async () => {
        const app = await restartAfterKill();

        expect([...app.storage.values.keys()].sort()).toEqual(['config', 'metadata', 'sync']);
        expect(getStoredText(app)).not.toMatch(/Private|"isResetPending":true/);
      });

      test('keeps the watch sequence numbers, so that a resend restores nothing', async () => {
        const app = await restartAfterKill();

        expect(JSON.parse(app.storage.values.get(SYNC_KEY))).toMatchObject(STORED_SYNC_STATE);
      });
    },
  );

  describe('after a failed write', () => {
    async function deleteAfterFailedWrite() {
      const app = await launchWithPrivateText();
      app.storage.failNextWritePartially();
      logText(app, 'Private unsaved event');
      await flushPromises();
      await deleteAllData(app);
      return app;
    }

    test('discards the unsaved event', async () => {
      expect(getStoredText(await deleteAfterFailedWrite())).not.toContain('Private');
    });

    test('clears hasSaveError', async () => {
      expect((await deleteAfterFailedWrite()).lifecycle.hasSaveError).toBe(false);
    });
  });

  test('keeps a call that starts before the deletion is stored', async () => {
    const app = await launchWithPrivateText();

    app.lifecycle.deleteAllData();
    app.calls.startCall();
    logText(app, 'Intubation');
    await flushPromises();

    expect(getActiveLabels(await app.restart())).toEqual(['Intubation']);
  });

  test('drops the index pages that History was still loading', async () => {
    const firstApp = await launchApp();
    await logEndedCalls(firstApp, 160);
    const app = await firstApp.restart();

    app.history.loadAllEntries();
    app.lifecycle.deleteAllData();
    const newIds = await logEndedCalls(app, 1);

    expect(await loadHistoryIds(app)).toEqual(newIds);
  });

  test('does not show the disclaimer in the running app', async () => {
    const app = await launchWithPrivateText();

    await deleteAllData(app);

    expect(app.config.settings.disclaimerAcceptedAt).toBe(ACCEPTED_AT);
  });

  test('shows the disclaimer at the next launch, also after a settings change', async () => {
    const app = await launchWithPrivateText();

    await deleteAllData(app);
    app.config.updateSettings({ use24h: false });
    await flushPromises();

    const { settings } = (await app.restart()).config;
    expect(settings).toMatchObject({ use24h: false, disclaimerAcceptedAt: null });
  });
});

test.each([
  ['launch', (app) => app.restart()],
  ['Delete call', (app, callId) => app.calls.deleteCall(callId)],
  ['Delete all data', (app) => app.lifecycle.deleteAllData()],
])('%s removes cached PDFs', async (_, runAction) => {
  const app = await launchApp();
  const callId = await logPrivateCall(app);
  const clearCache = jest.spyOn(app.services.printer, 'clearCache');

  await runAction(app, callId);

  expect(clearCache).toHaveBeenCalledTimes(1);
});
