import * as v from 'valibot';

import { createFakeStorage } from '../../../dev/fakes/storage';
import { createDatabase } from '../database';
import { createWriteQueue } from '../writeQueue';

function setUpQueue() {
  const storage = createFakeStorage();
  const onFailureChange = jest.fn();
  const writeQueue = createWriteQueue({ onFailureChange });
  const database = createDatabase({ storage, writeQueue });
  const readValue = async (key) => (await database.readValue(key, v.any())).value;
  return { storage, writeQueue, database, readValue, onFailureChange };
}

/** Returns a queue that has stopped at its write of key `first`, over a storage that works again. */
async function setUpStoppedQueue() {
  const context = setUpQueue();
  const onStored = jest.fn();
  context.storage.setWritesFailing(true);
  context.database.writeValue('first', 1).then(onStored);
  await context.writeQueue.waitUntilIdle();
  context.storage.setWritesFailing(false);
  return { ...context, onStored };
}

test('runs every write in order, without merging writes of one key', async () => {
  const { storage, database } = setUpQueue();

  database.writeValue('call', 1);
  database.writeValue('sync', 1);
  await database.writeValue('call', 2);

  expect(storage.writtenKeys).toEqual(['call', 'sync', 'call']);
});

test('a later write stays queued behind a failed one', async () => {
  const { storage, writeQueue, database } = await setUpStoppedQueue();

  database.writeValue('second', 2);
  await writeQueue.waitUntilIdle();

  expect(storage.writtenKeys).toEqual([]);
});

test('retry continues from the failed write', async () => {
  const { storage, writeQueue, database } = await setUpStoppedQueue();
  database.writeValue('second', 2);

  writeQueue.retry();
  await writeQueue.waitUntilIdle();

  expect(storage.writtenKeys).toEqual(['first', 'second']);
});

test('a second retry during the first does not repeat the write', async () => {
  const { storage, writeQueue } = await setUpStoppedQueue();

  writeQueue.retry();
  writeQueue.retry();
  await writeQueue.waitUntilIdle();

  expect(storage.writtenKeys).toEqual(['first']);
});

test('reports the failure and then the recovery', async () => {
  const { writeQueue, onFailureChange } = await setUpStoppedQueue();

  writeQueue.retry();
  await writeQueue.waitUntilIdle();

  expect(onFailureChange.mock.calls).toEqual([[true], [false]]);
});

test('the promise of a write resolves only once it is stored', async () => {
  const { writeQueue, onStored } = await setUpStoppedQueue();
  expect(onStored).not.toHaveBeenCalled();

  writeQueue.retry();
  await writeQueue.waitUntilIdle();

  expect(onStored).toHaveBeenCalled();
});

test('a discarded write never runs, and resolves with the write that replaces it', async () => {
  const { storage, writeQueue, database, onStored } = await setUpStoppedQueue();

  writeQueue.discardPending();
  await database.writeValue('second', 2);

  expect(storage.writtenKeys).toEqual(['second']);
  expect(onStored).toHaveBeenCalled();
});

test('the failure of a write that was discarded while running does not stop the queue', async () => {
  const { storage, writeQueue, database, onFailureChange } = setUpQueue();
  storage.failNextWritePartially();
  database.writeValue('first', 1);

  writeQueue.discardPending();
  await database.writeValue('second', 2);

  expect(onFailureChange).not.toHaveBeenCalled();
});

test.each([
  ['write', (database) => database.writeValue('key', 'queued'), 'queued'],
  ['removal', (database) => database.removeValue('key'), null],
  ['removal of every key', (database) => database.removeMatchingValues(() => true), null],
  ['removal of other keys', (database) => database.removeMatchingValues(() => false), 'stored'],
])('a read sees a queued %s', async (_, queueChange, expected) => {
  const { storage, database, readValue } = setUpQueue();
  await database.writeValue('key', 'stored');
  storage.pauseWrites();

  queueChange(database);

  expect(await readValue('key')).toBe(expected);
});
