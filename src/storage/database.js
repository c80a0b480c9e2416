import * as v from 'valibot';

import { StorageReadError } from './errors';

/**
 * Returns JSON values by key over the storage service. Writes go through writeQueue, and a read
 * sees every write queued before it. Written values must not be mutated, since they are
 * serialized when their operation runs.
 */
export function createDatabase({ storage, writeQueue }) {
  // Each operation states the keys that it affects and the JSON that they hold afterwards.
  async function readJson(key) {
    const pending = writeQueue.getPendingOperations().findLast(({ affectsKey }) => affectsKey(key));
    try {
      return pending ? pending.getJson() : await storage.readValue(key);
    } catch (error) {
      throw new StorageReadError(key, error);
    }
  }

  return {
    /**
     * Resolves to `{ value, isInvalid }`; value is null when the key is absent or its value does
     * not match `schema`. Rejects with StorageReadError when the storage service fails.
     */
    async readValue(key, schema) {
      const json = await readJson(key);
      if (json === null) return { value: null, isInvalid: false };
      try {
        return { value: v.parse(schema, JSON.parse(json)), isInvalid: false };
      } catch {
        return { value: null, isInvalid: true };
      }
    },

    /** Lists the keys in storage, without the effect of queued writes. */
    async listStoredKeys() {
      try {
        return await storage.listKeys();
      } catch (error) {
        throw new StorageReadError(null, error);
      }
    },

    /** Resolves once the value is stored. */
    writeValue(key, value, serializeValue = JSON.stringify) {
      const getJson = () => serializeValue(value);
      return writeQueue.enqueue({
        affectsKey: (otherKey) => otherKey === key,
        getJson,
        run: () => storage.writeValue(key, getJson()),
      });
    },

    removeValue(key) {
      writeQueue.enqueue({
        affectsKey: (otherKey) => otherKey === key,
        getJson: () => null,
        run: () => storage.removeValues([key]),
      });
    },

    removeMatchingValues(matchesKey) {
      writeQueue.enqueue({
        affectsKey: matchesKey,
        getJson: () => null,
        run: async () => storage.removeValues((await storage.listKeys()).filter(matchesKey)),
      });
    },
  };
}
