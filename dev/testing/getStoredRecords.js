import { isCallKey } from '../../src/storage/keys';

/** Returns every CallRecord in a fake `storage`, in the order of creation. */
export function getStoredRecords(storage) {
  return [...storage.values].filter(([key]) => isCallKey(key)).map(([, json]) => JSON.parse(json));
}
