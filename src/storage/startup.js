import { createCallIndex, EMPTY_METADATA } from './callIndex';
import { NewerSchemaError, StorageReadError } from './errors';
import { INDEX_PAGE_SIZE, isNeededAtLaunch, listPages, readCall } from './indexEntries';
import { distributeEntries, readIndexPages, scanCalls } from './indexReader';
import { CONFIG_KEY, getIndexKey, isIndexKey, METADATA_KEY, SYNC_KEY } from './keys';
import { configSchema, metadataSchema, SCHEMA_VERSION } from './schemas';
import { syncStateSchema } from './syncStateSchema';

/** Covers Home, the first screen of History, and prefill from an earlier call. */
const MIN_STARTUP_ENTRY_COUNT = 50;

/**
 * Reads everything that launch needs and writes nothing. Rejects with NewerSchemaError or
 * StorageReadError. `skippedKeys` lists the keys that the user chose to continue without.
 */
export async function readStartupData(fullDatabase, skippedKeys) {
  const database = skipKeys(fullDatabase, skippedKeys);
  const { value: metadata } = await database.readValue(METADATA_KEY, metadataSchema);
  if (metadata?.schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(metadata.schemaVersion);

  const { value: syncState } = await database.readValue(SYNC_KEY, syncStateSchema);
  if (metadata?.isResetPending) {
    return { metadata, pages: [], dirtyCalls: [], config: null, syncState };
  }

  const { value: config, isInvalid } = await database.readValue(CONFIG_KEY, configSchema);
  if (isInvalid && !skippedKeys.includes(CONFIG_KEY)) throw new StorageReadError(CONFIG_KEY);

  const index = metadata ? await readIndex(database, metadata) : await rebuildIndex(database);
  const dirtyCalls = await Promise.all(
    index.metadata.dirtyCalls.map(({ id }) => readCall(database, id)),
  );
  return { ...index, dirtyCalls, config, syncState };
}

/** Returns the call index for the result of readStartupData, and queues its repairs. */
export function restoreCallIndex(database, { metadata, isMetadataRebuilt, pages, dirtyCalls }) {
  const callIndex = createCallIndex(database, metadata);
  callIndex.addPages(pages);

  if (isMetadataRebuilt) {
    const indexKeys = pages.map(({ page }) => getIndexKey(page));
    database.removeMatchingValues((key) => isIndexKey(key) && !indexKeys.includes(key));
  }
  if (isMetadataRebuilt || metadata.schemaVersion < SCHEMA_VERSION) callIndex.writeMetadata();

  for (const { id, record, entry } of dirtyCalls) {
    callIndex.setEntry(id, entry);
    if (!record || !isNeededAtLaunch(record)) callIndex.markClean(id);
  }
  return callIndex;
}

async function readIndex(database, metadata) {
  const { indexPageCount, dirtyCalls } = metadata;
  const pages = await readIndexPages(database, listPages(indexPageCount), {
    isIndexed: (callId) => dirtyCalls.some(({ id }) => id === callId),
    canStop: (lastReadPage, entryCount) =>
      entryCount >= MIN_STARTUP_ENTRY_COUNT && dirtyCalls.every(({ page }) => page >= lastReadPage),
  });
  return { metadata, pages };
}

/** For absent or corrupt metadata. A fresh install is the case with no calls. */
async function rebuildIndex(database) {
  const { entries, dirtyIds } = await scanCalls(database);
  const indexPageCount = Math.ceil(entries.length / INDEX_PAGE_SIZE);
  const dirtyCalls = dirtyIds.map((id) => {
    const entryIndex = entries.findIndex((entry) => entry.id === id);
    return { id, page: Math.floor(entryIndex / INDEX_PAGE_SIZE) };
  });
  return {
    metadata: { ...EMPTY_METADATA, indexPageCount, dirtyCalls },
    isMetadataRebuilt: true,
    pages: distributeEntries(entries, listPages(indexPageCount)),
  };
}

/** Returns a view of `database` in which a failed read of a skipped key gives an invalid value. */
function skipKeys(database, skippedKeys) {
  async function readValue(key, schema) {
    try {
      return await database.readValue(key, schema);
    } catch (error) {
      if (skippedKeys.includes(key)) return { value: null, isInvalid: true };
      throw error;
    }
  }
  return { ...database, readValue };
}
