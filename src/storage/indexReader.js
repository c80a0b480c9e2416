import { compareByStartedAt, INDEX_PAGE_SIZE, isNeededAtLaunch, readCall } from './indexEntries';
import { getCallIdFromKey, getIndexKey, isCallKey } from './keys';
import { indexPageSchema } from './schemas';

/**
 * Reads `pages` in descending order until canStop(lastReadPage, entryCount). If one is corrupt,
 * reads them all and rebuilds the corrupt ones from the calls that are listed nowhere else;
 * isIndexed(callId) identifies the calls that the caller accounts for outside `pages`.
 * Resolves to a list of `{ page, entries, isRebuilt }` and writes nothing.
 */
export async function readIndexPages(database, pages, { isIndexed, canStop = () => false }) {
  const intactPages = [];
  const corruptPages = [];
  const listedIds = new Set();

  for (const page of [...pages].reverse()) {
    const { value: entries } = await database.readValue(getIndexKey(page), indexPageSchema);
    if (entries) {
      intactPages.push({ page, entries, isRebuilt: false });
      entries.forEach((entry) => listedIds.add(entry.id));
    } else {
      corruptPages.unshift(page);
    }
    if (corruptPages.length === 0 && canStop(page, listedIds.size)) break;
  }
  if (corruptPages.length === 0) return intactPages;

  const { entries } = await scanCalls(database, (id) => !listedIds.has(id) && !isIndexed(id));
  return [...intactPages, ...distributeEntries(entries, corruptPages)];
}

/**
 * Reads every stored call for which shouldRead(callId) holds, keeping one record in memory at a
 * time. Resolves to their entries, oldest first, and the ids of those that must be dirty.
 */
export async function scanCalls(database, shouldRead = () => true) {
  const keys = await database.listStoredKeys();
  const entries = [];
  const dirtyIds = [];

  for (const id of keys.filter(isCallKey).map(getCallIdFromKey).filter(shouldRead)) {
    const { record, entry } = await readCall(database, id);
    if (entry) entries.push(entry);
    if (record && isNeededAtLaunch(record)) dirtyIds.push(id);
  }
  return { entries: entries.sort(compareByStartedAt), dirtyIds };
}

/** Fills `pages` in order. The last page takes every remaining entry. */
export function distributeEntries(entries, pages) {
  return pages.map((page, index) => {
    const startIndex = index * INDEX_PAGE_SIZE;
    const endIndex = index === pages.length - 1 ? entries.length : startIndex + INDEX_PAGE_SIZE;
    return { page, entries: entries.slice(startIndex, endIndex), isRebuilt: true };
  });
}
