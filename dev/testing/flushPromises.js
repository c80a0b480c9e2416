/** Resolves when nothing can run without a timer. setImmediate must not be faked. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
