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
 * Groups `entries` into the sections of a SectionList, in order of first occurrence.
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

const getSectionKey = memoizeByReference(
  ({ isUnreadable, status, startedAt, utcOffsetMinutes }) => {
    if (isUnreadable) return 'unreadable';
    if (status === 'active') return 'active';
    const date = new Date(Date.parse(startedAt) + utcOffsetMinutes * MINUTE_MS);
    return `${date.getUTCFullYear()}-${date.getUTCMonth() + 1}`;
  },
);
