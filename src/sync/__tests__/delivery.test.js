import { advanceTime, createDevicePair, getTimestamp, reconnectLink } from './createDevicePair';

/** Logs a tap whose acknowledgement is lost, so that the watch sends it again after 1 s. */
async function logUnacknowledgedTap({ phone, watch, link }) {
  link.setFaults({ isHolding: true });
  const { value: operation } = await watch.logButton('Intubation');
  link.setFaults({ isDropping: true });
  link.releaseHeldMessages();
  await advanceTime();
  link.setFaults({});
  return { ...operation, calls: phone.stores.calls.getState() };
}

test('taps made while unreachable arrive after reconnect, in order and at their own times', async () => {
  const { phone, watch, link } = await createDevicePair();
  link.setReachable(false);
  await watch.logButton('Intubation');
  await advanceTime(7000);
  await watch.logButton('IO access');
  await advanceTime(60_000);

  await reconnectLink(link);

  expect(phone.readRecords()[0].events).toMatchObject([
    { label: 'Intubation', occurredAt: getTimestamp(0), source: 'watch' },
    { label: 'IO access', occurredAt: getTimestamp(7), source: 'watch' },
  ]);
});

test.each([
  ['refused', { isRefusing: true }],
  ['dropped', { isDropping: true }],
  ['duplicated', { isDuplicating: true }],
  ['delayed', { delayMs: 4000 }],
  ['reordered', { isHolding: true }],
])('%s taps are stored once and in order', async (_, faults) => {
  const { phone, watch, link } = await createDevicePair();
  link.setFaults(faults);
  await watch.logButton('Intubation');
  await watch.logButton('IO access');

  link.setFaults({});
  link.releaseHeldMessages((deliveries) => deliveries.reverse());
  await advanceTime(5000);

  expect(phone.readLabels()).toEqual([['Intubation', 'IO access']]);
  expect(watch.getDisplay().pendingCount).toBe(0);
});

test('taps are applied in memory while the phone cannot write', async () => {
  const { phone, watch } = await createDevicePair();
  phone.storage.setWritesFailing(true);

  await watch.logButton('Intubation');
  await watch.logButton('IO access');

  expect(phone.stores.calls.getState().records[phone.getActiveCallId()].events).toHaveLength(2);
});

test('taps are not acknowledged while the phone cannot write', async () => {
  const { phone, watch } = await createDevicePair();
  phone.storage.setWritesFailing(true);

  await watch.logButton('Intubation');
  await watch.logButton('IO access');

  expect(watch.getDisplay().pendingCount).toBe(2);
});

test('a tap is acknowledged once the failed write is retried', async () => {
  const { phone, watch } = await createDevicePair();
  phone.storage.setWritesFailing(true);
  await watch.logButton('Intubation');

  await phone.retrySave();

  expect(watch.getDisplay().pendingCount).toBe(0);
});

test.each([0, 1, 2])(
  'a tap is stored once when the phone is killed after %i writes',
  async (count) => {
    const { phone, watch } = await createDevicePair();
    phone.storage.killAfterWrites(count);
    await watch.logButton('Intubation');

    await phone.launch();
    await advanceTime(1000);

    expect(phone.readLabels()).toEqual([['Intubation']]);
    expect(watch.getDisplay().pendingCount).toBe(0);
  },
);

test('a retry does not overwrite an edit', async () => {
  const pair = await createDevicePair();
  const { calls, callId, eventId } = await logUnacknowledgedTap(pair);

  calls.editEvent(callId, eventId, { note: 'Second attempt' });
  await pair.watch.refresh();

  expect(pair.phone.readRecords()[0].events).toMatchObject([{ note: 'Second attempt' }]);
});

test('a retry does not restore an event after Delete all data', async () => {
  const pair = await createDevicePair();
  await logUnacknowledgedTap(pair);
  pair.link.setReachable(false);
  await pair.phone.deleteAllData();
  await pair.phone.launch();

  pair.link.setReachable(true);
  await advanceTime(1000);

  expect(pair.phone.readRecords()).toEqual([]);
  expect(pair.watch.getDisplay().pendingCount).toBe(0);
});

test('a reinstalled phone accepts an outbox that starts above 1', async () => {
  const { phone, watch, link } = await createDevicePair();
  await watch.logButton('Intubation');
  link.setReachable(false);
  await watch.logButton('IO access');
  phone.storage.values.clear();
  await phone.launch();

  await reconnectLink(link);

  expect(phone.readLabels()).toEqual([['IO access']]);
});

test('a reinstalled watch starts its own sequence', async () => {
  const { phone, watch } = await createDevicePair();
  await watch.logButton('Intubation');

  await watch.reinstall();
  await watch.logButton('IO access');

  expect(phone.readLabels()).toEqual([['Intubation', 'IO access']]);
});

test('a watch that cannot read its storage keeps its outbox for the next launch', async () => {
  const { phone, watch, link } = await createDevicePair();
  link.setReachable(false);
  await watch.logButton('Intubation');
  watch.storage.setReadsFailing(true);
  await expect(watch.launch()).rejects.toThrow('read failure');
  link.setReachable(true);

  watch.storage.setReadsFailing(false);
  await watch.launch();

  expect(phone.readLabels()).toEqual([['Intubation']]);
});
