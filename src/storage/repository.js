import { accept, reject } from '../domain/result';
import { createCallIndex, EMPTY_METADATA } from './callIndex';
import { createDatabase } from './database';
import { StorageReadError } from './errors';
import { compareByStartedAt, getListedEntry, isNeededAtLaunch, readCall } from './indexEntries';
import { readIndexPages } from './indexReader';
import { CONFIG_KEY, getCallKey, METADATA_KEY, SYNC_KEY } from './keys';
import { serializeRecord } from './serializeRecord';
import { readStartupData, restoreCallIndex } from './startup';

/**
 * Returns the stores' interface to stored data. Each change queues its writes synchronously, in
 * an order that launch can repair after a kill between any two (docs/storage.md).
 * onHistoryChange() is called when the result of getHistory() may have changed.
 */
export function createRepository({ storage, writeQueue, onHistoryChange }) {
  const database = createDatabase({ storage, writeQueue });
  let callIndex = null;
  let pageLoadPromise = null;

  function setEntry(callId, entry) {
    callIndex.setEntry(callId, entry);
    onHistoryChange();
  }

  async function readRemainingPages() {
    const index = callIndex;
    const pages = await readIndexPages(database, index.listUnloadedPages(), {
      isIndexed: (callId) => index.getEntry(callId) !== null,
    });
    // deleteAllData replaces callIndex, which makes the pages read before it stale.
    if (index !== callIndex || pages.length === 0) return;
    callIndex.addPages(pages);
    onHistoryChange();
  }

  // One load at a time: a second could replace a page that has changed since the first.
  function loadAllPages() {
    pageLoadPromise ??= readRemainingPages().finally(() => {
      pageLoadPromise = null;
    });
    return pageLoadPromise;
  }

  async function readRecord(callId) {
    const { record, entry } = await readCall(database, callId);
    if (entry && !callIndex.getEntry(callId)) await loadAllPages();
    if (record) return accept(record);
    return reject(entry || callIndex.getEntry(callId) ? 'callUnreadable' : 'callNotFound');
  }

  return {
    /** Rejects with NewerSchemaError or StorageReadError, in which case nothing is written. */
    async load(skippedKeys) {
      const data = await readStartupData(database, skippedKeys);
      callIndex = restoreCallIndex(database, data);
      onHistoryChange();
      return {
        config: data.config,
        syncState: data.syncState,
        dirtyRecords: data.dirtyCalls.map(({ record }) => record).filter(Boolean),
        isResetPending: data.metadata.isResetPending,
      };
    },

    /** Returns the loaded entries of ended calls, newest first, and whether that is all of them. */
    getHistory() {
      const entries = callIndex.listEntries().filter((entry) => entry.status === 'ended');
      return {
        entries: entries.sort(compareByStartedAt).reverse(),
        isComplete: callIndex.listUnloadedPages().length === 0,
      };
    },

    getEntry: (callId) => callIndex.getEntry(callId),

    loadAllEntries: () => catchReadError(loadAllPages().then(accept), 'historyUnreadable'),

    /** Resolves to a Result. Also loads the call's index page, which saveRecord needs. */
    readRecord: (callId) => catchReadError(readRecord(callId), 'callUnreadable'),

    /** Queues one write when the call is already dirty, as the active call always is. */
    saveRecord(record) {
      const { id, status } = record.call;
      callIndex.markDirty(id);
      database.writeValue(getCallKey(id), record, serializeRecord);
      // Nothing displays the active call's entry, so a tap does not recompute it.
      const isStillActive = status === 'active' && callIndex.getEntry(id)?.status === 'active';
      if (!isStillActive) setEntry(id, getListedEntry(record));
    },

    /** Stores the index entry of a saved record, if it is dirty and launch does not need it. */
    flushEntry(record) {
      if (!isNeededAtLaunch(record)) callIndex.markClean(record.call.id);
    },

    deleteRecord(callId) {
      callIndex.markDirty(callId);
      database.removeValue(getCallKey(callId));
      setEntry(callId, null);
      callIndex.markClean(callId);
    },

    saveConfig: (config) => database.writeValue(CONFIG_KEY, config),

    /** Resolves once syncState, and therefore every write queued before it, is stored. */
    saveSyncState: (syncState) => database.writeValue(SYNC_KEY, syncState),

    /** Replaces everything, pending writes included, with `config` and `syncState`. */
    deleteAllData({ config, syncState }) {
      writeQueue.discardPending();
      database.writeValue(METADATA_KEY, { ...EMPTY_METADATA, isResetPending: true });
      database.writeValue(SYNC_KEY, syncState);
      database.removeMatchingValues((key) => key !== METADATA_KEY && key !== SYNC_KEY);
      database.writeValue(CONFIG_KEY, config);
      database.writeValue(METADATA_KEY, EMPTY_METADATA);
      callIndex = createCallIndex(database, EMPTY_METADATA);
      onHistoryChange();
    },
  };
}

async function catchReadError(resultPromise, errorCode) {
  try {
    return await resultPromise;
  } catch (error) {
    if (error instanceof StorageReadError) return reject(errorCode, { isReadError: true });
    throw error;
  }
}
