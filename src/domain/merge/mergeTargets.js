import { getElapsedMs } from '../time';

/** Returns the IndexEntries that can receive the events of `source`, nearest in time first. */
export function listMergeTargets(entries, source) {
  return entries
    .filter((entry) => entry.id !== source.id && !entry.isUnreadable)
    .map((entry) => ({ entry, gapMs: getGapAfterMs(entry, source) + getGapAfterMs(source, entry) }))
    .sort((first, second) => first.gapMs - second.gapMs)
    .map(({ entry }) => entry);
}

/** Returns 0 unless `second` starts after `first` has ended. */
function getGapAfterMs(first, second) {
  return first.endedAt === null ? 0 : getElapsedMs(first.endedAt, second.startedAt);
}
