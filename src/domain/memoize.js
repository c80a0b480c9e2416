/** Caches `compute` by the identity of its one argument, which must be an immutable object. */
export function memoizeByReference(compute) {
  const cache = new WeakMap();
  return (argument) => {
    if (!cache.has(argument)) cache.set(argument, compute(argument));
    return cache.get(argument);
  };
}
