/**
 * Runs write operations one at a time, in order. After a failure it keeps every operation and
 * stays stopped until retry(). An operation is `{ run(), ... }`; run must be safe to repeat.
 * onFailureChange(hasFailed) reports each failure, and the first success after one.
 */
export function createWriteQueue({ onFailureChange }) {
  let items = [];
  let discardedResolvers = [];
  let drainPromise = null;
  let hasFailed = false;

  function setFailed(value) {
    if (!hasFailed && !value) return;
    hasFailed = value;
    onFailureChange(value);
  }

  async function drainItems() {
    while (items.length > 0) {
      const [item] = items;
      const isStored = await tryOperation(item.operation);
      if (item !== items[0]) continue; // Discarded while it was running.
      if (!isStored) break;
      items.shift();
      setFailed(false);
      item.resolvers.forEach((resolve) => resolve());
    }
    drainPromise = null;
    setFailed(items.length > 0);
  }

  function startDraining() {
    if (items.length > 0) drainPromise ??= drainItems();
  }

  return {
    /** Resolves once `operation` has succeeded, after any number of retries. Never rejects. */
    enqueue(operation) {
      return new Promise((resolve) => {
        items.push({ operation, resolvers: [...discardedResolvers, resolve] });
        discardedResolvers = [];
        if (!hasFailed) startDraining();
      });
    },

    retry: startDraining,

    /** Drops every pending operation. Their promises resolve with the next enqueued operation. */
    discardPending() {
      discardedResolvers.push(...items.flatMap((item) => item.resolvers));
      items = [];
      setFailed(false);
    },

    /** Returns the operations that are not known to be stored, oldest first. */
    getPendingOperations: () => items.map((item) => item.operation),

    /** Resolves when the queue is empty or has stopped at a failure. */
    async waitUntilIdle() {
      while (drainPromise) await drainPromise;
    },
  };
}

async function tryOperation(operation) {
  try {
    await operation.run();
    return true;
  } catch {
    return false;
  }
}
