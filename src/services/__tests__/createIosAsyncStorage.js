const INLINE_VALUE_THRESHOLD = 1024;

/**
 * Returns a model of AsyncStorage 2.2 on iOS, which keeps short values in a manifest and long ones
 * in files, marked by null in the manifest. `disk` is what survives restart().
 */
export function createIosAsyncStorage() {
  const disk = { manifest: new Map(), files: new Map() };
  const faults = { isManifestWriteFailing: false, isFileReadFailing: false, isLocked: false };
  let manifest = new Map();

  function writeManifest() {
    if (faults.isManifestWriteFailing) throw new Error('Failed to write manifest file.');
    disk.manifest = new Map(manifest);
  }

  /** Returns whether the manifest must be written. */
  function writeEntry([key, value]) {
    const isInline = value.length <= INLINE_VALUE_THRESHOLD;
    const hadFile = manifest.get(key) === null;
    if (!isInline) disk.files.set(key, value);
    else if (hadFile) disk.files.delete(key);
    manifest.set(key, isInline ? value : null);
    return isInline || !hadFile;
  }

  const api = {
    async getItem(key) {
      if (faults.isLocked) throw createReadError('manifest.json');
      if (manifest.get(key) !== null) return manifest.get(key) ?? null;
      if (faults.isFileReadFailing) {
        manifest.delete(key);
        throw createReadError(key);
      }
      return disk.files.get(key) ?? null;
    },

    async multiSet(entries) {
      if (entries.map(writeEntry).includes(true)) writeManifest();
    },

    async multiRemove(keys) {
      const listedKeys = keys.filter((key) => manifest.has(key));
      for (const key of listedKeys) {
        disk.files.delete(key);
        manifest.delete(key);
      }
      if (listedKeys.length > 0) writeManifest();
    },

    getAllKeys: async () => [...manifest.keys()],
  };

  function restart() {
    manifest = new Map(disk.manifest);
  }

  return { api, disk, faults, restart };
}

function createReadError(key) {
  return Object.assign(new Error('Failed to read storage file.'), { key });
}
