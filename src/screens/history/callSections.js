import { memoizeByReference } from '../../domain/memoize';
import { foldText } from '../../domain/text';
import { MINUTE_MS } from '../../domain/time';

const getFoldedLabel = memoizeByReference((entry) => foldText(entry.label));

/** Returns the entries whose label contains `query` literally, ignoring case and accents. */
export function searchEntries(entries, query) {
  const foldedQuery = foldText(query);
  if (!foldedQuery) return entries;
  return entries.filter((entry) => getFoldedLabel(entry).includes(foldedQuery));
}

/**
 * Groups `entries` into sections, in order of first occurrence.
 * A section's key is 'active', 'unreadable', or the month in the call's own UTC offset.
 */
export function groupEntries(entries) {
  const sectionsByKey = new Map();
  for (const entry of entries) {
    const key = getSectionKey(entry);
    if (!sectionsByKey.has(key)) sectionsByKey.set(key, { key, data: [] });
    sectionsByKey.get(key).data.push(entry);
  }
  return [...sectionsByKey.values()];
}

/**
 * Returns the items of the list: `{ key, section }` for a header, and `{ key, entry, isFirst,
 * isLast }` for a row. A row's key is its index among the rows, not its call's id, so a search
 * reuses the mounted rows and their swipe gestures.
 */
export function createListItems(entries) {
  const items = [];
  let rowCount = 0;
  for (const section of groupEntries(entries)) {
    items.push({ key: section.key, section });
    section.data.forEach((entry, index, { length }) => {
      items.push({
        key: `row:${rowCount}`,
        entry,
        isFirst: index === 0,
        isLast: index === length - 1,
      });
      rowCount += 1;
    });
  }
  return items;
}

const getSectionKey = memoizeByReference(
  ({ isUnreadable, status, startedAt, utcOffsetMinutes }) => {
    if (isUnreadable) return 'unreadable';
    if (status === 'active') return 'active';
    const date = new Date(Date.parse(startedAt) + utcOffsetMinutes * MINUTE_MS);
    return `${date.getUTCFullYear()}-${date.getUTCMonth() + 1}`;
  },
);
