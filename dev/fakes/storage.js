/** Android stores a larger value but cannot read it back. */
const MAX_READABLE_BYTES = 2_000_000;

/**
 * Returns an in-memory storage service with the failure modes of AsyncStorage.
 * Pass the `values` of an earlier instance to simulate a restart.
 */
export function createFakeStorage({ values = new Map() } = {}) {
  const readKeys = [];
  const writtenKeys = [];
  const unreadableKeys = new Set();
  let areReadsFailing = false;
  let areWritesFailing = false;
  let isNextWritePartial = false;
  let remainingWriteCount = Infinity;
  let pausePromise = null;
  let resolvePause = () => {};

  /** Like multiSet and multiRemove, applies `keys` in order and not atomically. */
  async function applyWrite(keys, applyToKey) {
    await pausePromise;
    if (areWritesFailing) throw new Error(`Simulated write failure for keys ${keys}`);

    for (const key of keys) {
      // A killed process observes neither success nor failure.
      if (remainingWriteCount === 0) await new Promise(() => {});
      remainingWriteCount -= 1;
      applyToKey(key);
      writtenKeys.push(key);
      if (isNextWritePartial) {
        isNextWritePartial = false;
        throw new Error(`Simulated write failure after key ${key}`);
      }
    }
  }

  return {
    async readValue(key) {
      readKeys.push(key);
      if (areReadsFailing || unreadableKeys.has(key)) {
        throw new Error(`Simulated read failure for key ${key}`);
      }
      const json = values.get(key) ?? null;
      if (json !== null && new TextEncoder().encode(json).length > MAX_READABLE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow for key ${key}`);
      }
      return json;
    },

    async listKeys() {
      if (areReadsFailing) throw new Error('Simulated read failure for the key list');
      return [...values.keys()];
    },

    writeValue: (key, json) => applyWrite([key], () => values.set(key, json)),
    removeValues: (keys) => applyWrite(keys, (key) => values.delete(key)),

    values,
    readKeys,
    writtenKeys,
    unreadableKeys,

    setReadsFailing(isFailing) {
      areReadsFailing = isFailing;
    },

    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },

    /** The next write or removal applies its first key, then rejects. */
    failNextWritePartially() {
      isNextWritePartial = true;
    },

    /** Simulates slow writes: keeps each one pending until resumeWrites. */
    pauseWrites() {
      pausePromise ??= new Promise((resolve) => {
        resolvePause = resolve;
      });
    },

    resumeWrites() {
      pausePromise = null;
      resolvePause();
    },

    /** Applies writeCount more keys; every later write stays pending forever. */
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
