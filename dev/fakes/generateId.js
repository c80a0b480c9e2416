/** Returns a generateId function with sequential uuids. Each `deviceIndex` has its own series. */
export function createFakeIdGenerator(deviceIndex = 0) {
  const prefix = String(deviceIndex).padStart(8, '0');
  let idCount = 0;
  return () => {
    idCount += 1;
    return `${prefix}-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}
