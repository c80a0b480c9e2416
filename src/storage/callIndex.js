import { INDEX_PAGE_SIZE, listPages } from './indexEntries';
import { getIndexKey, METADATA_KEY } from './keys';
import { SCHEMA_VERSION } from './schemas';

export const EMPTY_METADATA = {
  schemaVersion: SCHEMA_VERSION,
  indexPageCount: 0,
  dirtyCalls: [],
  isResetPending: false,
};

/**
 * Holds `metadata` and the loaded index pages in memory and queues their writes.
 * A call is dirty while its stored index entry may differ from its stored record.
 * The last page must be loaded before a call is added.
 */
export function createCallIndex(database, metadata) {
  const entriesByPage = new Map();
  const pagesByDirtyId = new Map(metadata.dirtyCalls.map(({ id, page }) => [id, page]));
  let pageCount = metadata.indexPageCount;

  function setPage(page, entries) {
    entriesByPage.set(page, new Map(entries.map((entry) => [entry.id, entry])));
  }

  function writePage(page) {
    database.writeValue(getIndexKey(page), [...entriesByPage.get(page).values()]);
  }

  function writeMetadata() {
    database.writeValue(METADATA_KEY, {
      ...metadata,
      schemaVersion: SCHEMA_VERSION,
      indexPageCount: pageCount,
      dirtyCalls: [...pagesByDirtyId].map(([id, page]) => ({ id, page })),
    });
  }

  function findPage(callId) {
    return (
      pagesByDirtyId.get(callId) ??
      listPages(pageCount).find((page) => entriesByPage.get(page)?.has(callId))
    );
  }

  // A new page is stored before metadata counts it, so an absent page always means corruption.
  function allocatePage() {
    if (pageCount === 0 || entriesByPage.get(pageCount - 1).size >= INDEX_PAGE_SIZE) {
      setPage(pageCount, []);
      writePage(pageCount);
      pageCount += 1;
    }
    return pageCount - 1;
  }

  return {
    writeMetadata,
    listUnloadedPages: () => listPages(pageCount).filter((page) => !entriesByPage.has(page)),
    listEntries: () =>
      listPages(pageCount).flatMap((page) => [...(entriesByPage.get(page)?.values() ?? [])]),
    getEntry: (callId) => entriesByPage.get(findPage(callId))?.get(callId) ?? null,

    /** Adds the result of readIndexPages and stores the pages that it rebuilt. */
    addPages(pages) {
      for (const { page, entries, isRebuilt } of pages) {
        setPage(page, entries);
        if (isRebuilt) writePage(page);
      }
    },

    markDirty(callId) {
      if (pagesByDirtyId.has(callId)) return;
      pagesByDirtyId.set(callId, findPage(callId) ?? allocatePage());
      writeMetadata();
    },

    /** Changes a dirty call's entry in memory. A null `entry` removes it. */
    setEntry(callId, entry) {
      const entries = entriesByPage.get(pagesByDirtyId.get(callId));
      if (entry) entries.set(callId, entry);
      else entries.delete(callId);
    },

    /** Stores the call's index page, then removes the call from dirtyCalls. */
    markClean(callId) {
      if (!pagesByDirtyId.has(callId)) return;
      writePage(pagesByDirtyId.get(callId));
      pagesByDirtyId.delete(callId);
      writeMetadata();
    },
  };
}
