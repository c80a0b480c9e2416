const CALL_KEY_PREFIX = 'call:';
const INDEX_KEY_PREFIX = 'index:';

export const METADATA_KEY = 'metadata';
export const CONFIG_KEY = 'config';
export const SYNC_KEY = 'sync';

export function getCallKey(callId) {
  return `${CALL_KEY_PREFIX}${callId}`;
}

export function isCallKey(key) {
  return key.startsWith(CALL_KEY_PREFIX);
}

export function getCallIdFromKey(callKey) {
  return callKey.slice(CALL_KEY_PREFIX.length);
}

export function getIndexKey(page) {
  return `${INDEX_KEY_PREFIX}${page}`;
}

export function isIndexKey(key) {
  return key.startsWith(INDEX_KEY_PREFIX);
}
