import { createStore } from 'zustand/vanilla';

import { createDefaultConfig } from '../domain/config';
import { runBestEffort } from '../services/runBestEffort';
import { NewerSchemaError, StorageReadError } from '../storage/errors';
import { CONFIG_KEY, isCallKey } from '../storage/keys';

/** Selects what launch could not read: 'config', 'call', 'rebuildable', or null for no one key. */
export function selectUnreadableKind({ unreadableKey }) {
  if (unreadableKey === null) return null;
  if (unreadableKey === CONFIG_KEY) return 'config';
  return isCallKey(unreadableKey) ? 'call' : 'rebuildable';
}

/** Holds the state of launch and of the write queue, and the actions that span every store. */
export function createLifecycleStore({ services, repository, writeQueue, config, calls, sync }) {
  const skippedKeys = [];
  let launchPromise = null;

  function clearPrintCache() {
    runBestEffort(() => services.printer.clearCache());
  }

  function deleteAllData() {
    const defaultConfig = createDefaultConfig(services.generateId());
    repository.deleteAllData({ config: defaultConfig, syncState: sync.getState().reset() });
    calls.getState().reset();
    config.getState().reset(defaultConfig);
    clearPrintCache();
  }

  async function restoreStores() {
    const data = await repository.load(skippedKeys);
    const restoredConfig = data.config ?? createDefaultConfig(services.generateId());
    if (!data.config) repository.saveConfig(restoredConfig);

    config.getState().restore(restoredConfig);
    calls.getState().restore(data.dirtyRecords);
    await sync.getState().restore(data.syncState, data.dirtyRecords);
    if (data.isResetPending) deleteAllData();
  }

  return createStore((set, get) => {
    async function runLaunch() {
      set({ status: 'loading', unreadableKey: null });
      clearPrintCache();
      try {
        await restoreStores();
        set({ status: 'ready' });
      } catch (error) {
        launchPromise = null;
        set({
          status: error instanceof NewerSchemaError ? 'newerData' : 'readFailed',
          unreadableKey: error instanceof StorageReadError ? error.key : null,
          launchFailureCount: get().launchFailureCount + 1,
        });
        // Any other error is a defect. The user gets the Retry screen, and the caller the error.
        if (!(error instanceof NewerSchemaError || error instanceof StorageReadError)) throw error;
      }
    }

    return {
      /** 'loading', 'ready', 'readFailed' or 'newerData'. */
      status: 'loading',
      /** The storage key that caused 'readFailed', if it was one key. */
      unreadableKey: null,
      launchFailureCount: 0,
      hasSaveError: false,
      /** Consecutive failures of the write at the head of the queue. */
      saveFailureCount: 0,

      /** Loads stored data into every store. Runs again only after a failure. */
      launch() {
        launchPromise ??= runLaunch();
        return launchPromise;
      },

      /**
       * If unreadableKey fails again, treats it as corrupt: a call is listed as unreadable, the
       * index is rebuilt, and config or sync state returns to its default.
       */
      launchWithoutUnreadableKey() {
        skippedKeys.push(get().unreadableKey);
        return get().launch();
      },

      setSaveError(hasSaveError) {
        set({ hasSaveError, saveFailureCount: hasSaveError ? get().saveFailureCount + 1 : 0 });
      },

      retrySave() {
        writeQueue.retry();
        return writeQueue.waitUntilIdle();
      },

      /** Resolves when every queued write is stored, or the queue has stopped at a failure. */
      waitForWrites: () => writeQueue.waitUntilIdle(),

      deleteAllData,
    };
  });
}
