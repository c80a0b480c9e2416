import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createStorageService } from '../storage';
import { createIosAsyncStorage } from './createIosAsyncStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ __esModule: true, default: {} }));

const KEY = 'call:1';

function setUpStorage() {
  const { api, disk, faults, restart } = createIosAsyncStorage();
  Object.assign(AsyncStorage, api);

  async function readAfterRestart(key) {
    restart();
    return JSON.parse(await createStorageService().readValue(key));
  }
  return { storage: createStorageService(), disk, faults, readAfterRestart };
}

async function setUpFailedRead() {
  const context = setUpStorage();
  await context.storage.writeValue(KEY, '"Intubation"');
  context.faults.isFileReadFailing = true;
  await expect(context.storage.readValue(KEY)).rejects.toThrow('Failed to read');
  context.faults.isFileReadFailing = false;
  return context;
}

afterEach(() => jest.restoreAllMocks());

test('a written value parses to the same JSON after a restart', async () => {
  const { storage, readAfterRestart } = setUpStorage();

  await storage.writeValue(KEY, '{"label":"IO access"}');

  expect(await readAfterRestart(KEY)).toEqual({ label: 'IO access' });
});

test('an absent key reads as null', async () => {
  const { storage } = setUpStorage();

  expect(await storage.readValue(KEY)).toBeNull();
});

test('a value that shrinks does not depend on a manifest write', async () => {
  const { storage, faults, readAfterRestart } = setUpStorage();
  await storage.writeValue(KEY, JSON.stringify('x'.repeat(2000)));
  faults.isManifestWriteFailing = true;

  await storage.writeValue(KEY, '"short"');

  expect(await readAfterRestart(KEY)).toBe('short');
});

test('a retry after a failed manifest write stores the new key durably', async () => {
  const { storage, faults, readAfterRestart } = setUpStorage();
  faults.isManifestWriteFailing = true;
  await expect(storage.writeValue(KEY, '1')).rejects.toThrow('manifest');
  faults.isManifestWriteFailing = false;

  await storage.writeValue(KEY, '1');

  expect(await readAfterRestart(KEY)).toBe(1);
});

test('a retry fails for as long as the manifest cannot be written', async () => {
  const { storage, faults } = setUpStorage();
  faults.isManifestWriteFailing = true;
  await expect(storage.writeValue(KEY, '1')).rejects.toThrow('manifest');

  await expect(storage.writeValue(KEY, '1')).rejects.toThrow('manifest');
});

test('a key whose read failed is not reported as absent', async () => {
  const { storage } = await setUpFailedRead();

  await expect(storage.readValue(KEY)).rejects.toThrow('unavailable after a failed read');
});

test('a key whose read failed is still listed', async () => {
  const { storage } = await setUpFailedRead();

  expect(await storage.listKeys()).toEqual([KEY]);
});

test('removing a key whose read failed deletes its file', async () => {
  const { storage, disk } = await setUpFailedRead();

  await storage.removeValues([KEY]);

  expect(disk.files.size).toBe(0);
  expect(await storage.readValue(KEY)).toBeNull();
});

test('an absent key reads as null once a locked device is unlocked', async () => {
  const { storage, faults } = setUpStorage();
  faults.isLocked = true;
  await expect(storage.readValue(KEY)).rejects.toThrow('Failed to read');

  faults.isLocked = false;

  expect(await storage.readValue(KEY)).toBeNull();
});

describe('a value of 2.1 MB in UTF-8', () => {
  const largeText = '気'.repeat(700_000);

  test('is rejected on Android, which keeps the readable earlier value', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { storage, readAfterRestart } = setUpStorage();
    await storage.writeValue(KEY, '"earlier"');

    await expect(storage.writeValue(KEY, JSON.stringify(largeText))).rejects.toThrow(RangeError);

    expect(await readAfterRestart(KEY)).toBe('earlier');
  });

  test('is stored on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { storage, readAfterRestart } = setUpStorage();

    await storage.writeValue(KEY, JSON.stringify(largeText));

    expect(await readAfterRestart(KEY)).toHaveLength(largeText.length);
  });
});
