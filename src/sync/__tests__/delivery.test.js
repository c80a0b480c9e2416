import { LIMITS } from '../../domain/limits';
import { accept } from '../../domain/result';
import { getCallKey } from '../../storage/keys';
import { advanceTime, createDevicePair, getTimestamp } from './createDevicePair';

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

test('taps made out of reach arrive after reconnect, in order and at their own times', async () => {
  const { phone, watch, link } = await createDevicePair();
  link.setReachable(false);
  await watch.logButton('Intubation');
  await advanceTime(7000);
  await watch.logButton('IO access');
  await advanceTime(60_000);

  link.setReachable(true);
  await advanceTime();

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

test('taps are applied but not acknowledged while the phone cannot write', async () => {
  const { phone, watch } = await createDevicePair();
  phone.storage.setWritesFailing(true);

  await watch.logButton('Intubation');
  await watch.logButton('IO access');

  expect(phone.stores.calls.getState().records[phone.getActiveCallId()].events).toHaveLength(2);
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

  link.setReachable(true);
  await advanceTime();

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

test('Undo on the watch removes the event from storage', async () => {
  const { phone, watch } = await createDevicePair();
  await watch.logButton('Intubation');

  await watch.undoLastTap();

  expect(phone.readLabels()).toEqual([[]]);
});

test('a watch event does not take over the Undo toast of the phone', async () => {
  const { phone, watch } = await createDevicePair();
  await phone.logText('Lift off');

  await watch.logButton('Intubation');

  expect(phone.stores.calls.getState().lastEntry.event.label).toBe('Lift off');
});

test.each([
  [
    { amount: 0.5, unit: 'mg', route: 'IV' },
    { amount: 0.5, unit: 'mg', route: 'IV' },
  ],
  [null, { amount: null, unit: null, route: null }],
])('a medication shortcut with the preset %j logs a dose', async (dosePreset, expectedDose) => {
  const { phone, watch } = await createDevicePair({
    drugs: [{ name: 'Atropine' }],
    buttons: [{ label: 'Atro', category: 'medication', drugName: 'Atropine', dosePreset }],
  });

  await watch.logButton('Atro');

  expect(phone.readRecords()[0].events).toMatchObject([
    { type: 'medication', kind: 'dose', label: 'Atropine', ...expectedDose },
  ]);
});

test('a full call still accepts a watch event', async () => {
  const { phone, watch } = await createDevicePair();
  const { value: event } = await phone.logText('Lift off');
  const events = Array.from({ length: LIMITS.eventsPerCall }, (_, index) => ({
    ...event,
    id: `${index}`,
  }));
  phone.stores.calls
    .getState()
    .updateRecord(event.callId, (record) => accept({ ...record, events }));

  await watch.logButton('Intubation');

  expect(phone.readLabels()[0].at(-1)).toBe('Intubation');
});

test('a phone tap is one storage write with a watch connected', async () => {
  const { phone, watch } = await createDevicePair();
  phone.storage.writtenKeys.length = 0;

  await phone.logText('Lift off');
  await advanceTime(60_000);

  expect(phone.storage.writtenKeys).toEqual([getCallKey(phone.getActiveCallId())]);
  expect(watch.getDisplay().recentEvents).toMatchObject([{ title: 'Lift off' }]);
});

test('phone taps are published together, in a later macrotask', async () => {
  const { phone, link } = await createDevicePair();
  const send = jest.spyOn(link.phone, 'send');
  const draft = { type: 'freeText', category: 'event', label: 'Lift off' };

  phone.stores.calls.getState().logEvent(draft, Date.now());
  phone.stores.calls.getState().logEvent(draft, Date.now());
  await new Promise(setImmediate);

  expect(send).not.toHaveBeenCalled();
  await advanceTime();
  expect(send).toHaveBeenCalledTimes(1);
});

test('CPR started on both devices is timed from the earlier start', async () => {
  const { phone, watch, link } = await createDevicePair();
  link.setReachable(false);
  await watch.logCpr('start');
  await advanceTime(4000);
  await phone.logCpr('start');

  link.setReachable(true);
  await advanceTime();

  const [{ cprSession }] = phone.readRecords();
  expect(cprSession).toMatchObject({ state: 'running', cycleStartedAt: getTimestamp(0) });
  expect(watch.getDisplay().cprSession).toEqual(cprSession);
});
