import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

// iOS keeps values of up to 1,024 characters in its manifest and longer ones in atomic files. When
// a value shrinks across that threshold, its file is deleted before the manifest is written, so a
// kill in between would lose it. Trailing spaces, which JSON ignores, keep every value in a file.
const MIN_VALUE_LENGTH = 1025;

// Android stores a value that exceeds its 2 MiB cursor window, but can never read it again.
const MAX_ANDROID_VALUE_BYTES = 2_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

// After a failed manifest write, iOS reports success for a plain retry without writing the
// manifest. A short value is stored in the manifest, and so forces that write.
const MANIFEST_FLUSH_ENTRY = ['manifestFlush', '1'];

export function createStorageService() {
  // After a failed read, iOS drops the key from its in-memory manifest and keeps the file. Until
  // the app restarts, the key reads as null and is not listed, and its removal does nothing.
  const unreadableKeys = new Set();
  let needsManifestFlush = false;

  async function readValue(key) {
    try {
      const json = await AsyncStorage.getItem(key);
      if (json === null && unreadableKeys.has(key)) {
        throw new Error(`Storage key ${key} is unavailable after a failed read`);
      }
      unreadableKeys.delete(key);
      return json;
    } catch (error) {
      // An error without a key concerns the whole store, and says nothing about this key.
      if (error.key === key) unreadableKeys.add(key);
      throw error;
    }
  }

  async function writeValue(key, json) {
    assertReadableSize(key, json);
    const entry = [key, json.padEnd(MIN_VALUE_LENGTH)];
    try {
      await AsyncStorage.multiSet(needsManifestFlush ? [entry, MANIFEST_FLUSH_ENTRY] : [entry]);
    } catch (error) {
      needsManifestFlush = true;
      throw error;
    }
    needsManifestFlush = false;
    unreadableKeys.delete(key);
  }

  // Also serves Delete all data: clear() would drop the iCloud backup exclusion on iOS.
  async function removeValues(keys) {
    for (const key of keys) {
      if (unreadableKeys.has(key)) await writeValue(key, 'null');
    }
    await AsyncStorage.multiRemove(keys);
  }

  async function listKeys() {
    return [...new Set([...(await AsyncStorage.getAllKeys()), ...unreadableKeys])];
  }

  return { readValue, writeValue, removeValues, listKeys };
}

function assertReadableSize(key, json) {
  const mayExceedLimit = json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_ANDROID_VALUE_BYTES;
  if (Platform.OS !== 'android' || !mayExceedLimit) return;

  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_ANDROID_VALUE_BYTES) {
    throw new RangeError(
      `The value of ${key} must be at most ${MAX_ANDROID_VALUE_BYTES} bytes, received ${byteCount}`,
    );
  }
}
