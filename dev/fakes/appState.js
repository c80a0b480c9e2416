export function createFakeAppState() {
  const listeners = new Set();
  let isInForeground = true;

  return {
    isActive: () => isInForeground,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setIsActive(isActive) {
      isInForeground = isActive;
      listeners.forEach((listener) => listener(isActive));
    },
  };
}
