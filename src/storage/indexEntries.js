import { createIndexEntry } from '../domain/calls';
import { isMergePending } from '../domain/merge/mergeSteps';
import { getCallKey } from './keys';
import { callRecordSchema } from './schemas';

export const INDEX_PAGE_SIZE = 100;

export function listPages(pageCount) {
  return Array.from({ length: pageCount }, (_, page) => page);
}

/** Returns the IndexEntry of `record`, or null once a merge has moved its events elsewhere. */
export function getListedEntry(record) {
  const isRedirect = record.call.mergedIntoCallId && record.events.length === 0;
  return isRedirect ? null : createIndexEntry(record);
}

/** The active call and the source of an unfinished merge stay dirty, so that launch reads them. */
export function isNeededAtLaunch(record) {
  return record.call.status === 'active' || isMergePending(record);
}

/**
 * Resolves to `{ id, record, entry }`. For an invalid value, record is null and entry is marked
 * isUnreadable; for an absent value both are null.
 */
export async function readCall(database, id) {
  const { value: record, isInvalid } = await database.readValue(getCallKey(id), callRecordSchema);
  if (isInvalid) return { id, record: null, entry: createUnreadableEntry(id) };
  return { id, record, entry: record && getListedEntry(record) };
}

/** Sorts by startedAt ascending. An unreadable call has none and counts as the newest. */
export function compareByStartedAt(first, second) {
  if (first.startedAt === second.startedAt) return 0;
  if (first.startedAt === null) return 1;
  return second.startedAt === null || first.startedAt < second.startedAt ? -1 : 1;
}

function createUnreadableEntry(id) {
  return {
    id,
    isUnreadable: true,
    label: '',
    startedAt: null,
    endedAt: null,
    status: 'ended',
    utcOffsetMinutes: 0,
    eventCount: 0,
    documentedCount: 0,
    drugIds: [],
  };
}
