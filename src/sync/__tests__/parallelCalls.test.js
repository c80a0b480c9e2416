import { getCprStatus } from '../../domain/cpr/session';
import { getCallKey } from '../../storage/keys';
import { advanceTime, createDevicePair, getTimestamp } from './createDevicePair';

/** Each device starts a call out of reach, 10 s apart, and logs one event at 20 s. */
async function startCallsApart({ beforeReconnect } = {}) {
  const pair = await createDevicePair({ hasActiveCall: false });
  const { phone, watch, link } = pair;
  link.setReachable(false);
  for (const device of [phone, watch]) {
    await device.startCall();
    await advanceTime(10_000);
  }
  await phone.logText('Lift off');
  await watch.logButton('Intubation');
  const callIds = { phoneCallId: phone.getActiveCallId(), watchCallId: watch.getDisplay().call.id };
  await beforeReconnect?.(pair);
  link.setReachable(true);
  await advanceTime();
  return { ...pair, ...callIds };
}

test('a call started on the watch becomes the active call of an idle phone', async () => {
  const { phone, watch } = await createDevicePair({ hasActiveCall: false });

  await watch.startCall();

  expect(phone.readRecords()).toMatchObject([
    {
      call: {
        id: watch.getDisplay().call.id,
        label: 'Call 10:00',
        status: 'active',
        createdOn: 'watch',
      },
    },
  ]);
  expect(phone.getNotices()).toEqual([]);
});

test('a start waits for its retry after a failed read', async () => {
  const { phone, watch } = await createDevicePair({ hasActiveCall: false });
  jest.spyOn(phone.storage, 'readValue').mockRejectedValueOnce(new Error('read failed'));
  const { value: operation } = await watch.startCall();

  await advanceTime(1000);

  expect(phone.getActiveCallId()).toBe(operation.call.id);
});

test('the call of the phone stays active and that of the watch ends at its last event', async () => {
  const { phone, phoneCallId, watchCallId } = await startCallsApart();

  expect(phone.readRecords()).toMatchObject([
    { call: { id: phoneCallId, status: 'active' } },
    { call: { id: watchCallId, status: 'ended', endedAt: getTimestamp(20) } },
  ]);
  expect(phone.getNotices()).toMatchObject([
    { type: 'parallelCall', callId: watchCallId, phoneCallId },
  ]);
});

test('the watch keeps logging in its own call, also after the phone restarts', async () => {
  const { phone, watch } = await startCallsApart();
  await phone.launch();
  await advanceTime(60_000);

  await watch.logButton('IO access');

  expect(phone.readLabels()).toEqual([['Lift off'], ['Intubation', 'IO access']]);
});

test('the watch keeps timing CPR in its own call', async () => {
  const { watch } = await startCallsApart();
  await watch.logCpr('start');

  await advanceTime(130_000);
  await watch.refresh();

  const status = getCprStatus(watch.getDisplay().cprSession, Date.now());
  expect(status).toMatchObject({ state: 'running', cycleNumber: 2, totalMs: 130_000 });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a kill after %i writes of the reconnect loses no notice',
  async (count) => {
    const { phone } = await startCallsApart({
      beforeReconnect: (pair) => pair.phone.storage.killAfterWrites(count),
    });

    await phone.launch();
    await advanceTime(1000);

    expect(phone.readLabels()).toEqual([['Lift off'], ['Intubation']]);
    expect(phone.getNotices()).toMatchObject([{ type: 'parallelCall' }]);
  },
);

test('the watch follows an edit of its own call on the phone', async () => {
  const { phone, watch, watchCallId } = await startCallsApart();
  const { openCall, deleteEvent } = phone.stores.calls.getState();
  const { value: record } = await openCall(watchCallId);
  await advanceTime();

  deleteEvent(watchCallId, record.events[0].id);
  await advanceTime();

  expect(watch.getDisplay().recentEvents).toEqual([]);
});

test('after a merge both devices are in the call of the phone', async () => {
  const { phone, watch, phoneCallId, watchCallId } = await startCallsApart();

  await phone.mergeCalls(watchCallId, phoneCallId);

  expect(phone.readLabels()).toEqual([['Lift off', 'Intubation'], []]);
  expect(phone.getNotices()).toEqual([]);
  expect(watch.getDisplay().call.id).toBe(phoneCallId);
});

test('a merge of two running CPR timers leaves one series of cycle ends', async () => {
  const { phone, watch, phoneCallId, watchCallId } = await startCallsApart();
  await watch.logCpr('start');
  await advanceTime(4000);
  await phone.logCpr('start');
  await advanceTime(130_000);
  await watch.logCpr('shock');
  await phone.logText('Landed');

  const { value: record } = await phone.mergeCalls(watchCallId, phoneCallId);

  const cycleEnds = record.events.filter(({ action }) => action === 'cycleEnd');
  expect(cycleEnds).toMatchObject([{ occurredAt: getTimestamp(140) }]);
});

test('an undo and a tap that were queued during a merge follow it', async () => {
  const { phone, watch, link, phoneCallId, watchCallId } = await startCallsApart();
  link.setReachable(false);
  await watch.undoLastTap();
  await watch.logButton('IO access');
  await phone.mergeCalls(watchCallId, phoneCallId);

  link.setReachable(true);
  await advanceTime();

  expect(phone.readLabels()).toEqual([['Lift off', 'IO access'], []]);
});

// The first write only marks the source as dirty.
test.each([2, 3, 4, 5])(
  'launch finishes a merge that was killed after %i writes',
  async (count) => {
    const { phone, phoneCallId, watchCallId } = await startCallsApart();
    phone.storage.killAfterWrites(count);
    await phone.mergeCalls(watchCallId, phoneCallId);

    await phone.launch();

    expect(phone.readLabels()).toEqual([['Lift off', 'Intubation'], []]);
    expect(phone.stores.history.getState().entries).toEqual([]);
    expect(phone.getNotices()).toEqual([]);
  },
);

test('launch cancels an interrupted merge whose target is gone', async () => {
  const { phone, phoneCallId, watchCallId } = await startCallsApart();
  phone.storage.killAfterWrites(2);
  await phone.mergeCalls(watchCallId, phoneCallId);
  phone.storage.values.delete(getCallKey(phoneCallId));

  await phone.launch();

  expect(phone.readRecords()).toMatchObject([
    { call: { mergedIntoCallId: null }, events: [{ label: 'Intubation' }] },
  ]);
});

test('an activated watch call catches up on its CPR cycles', async () => {
  const { phone, watch, watchCallId } = await startCallsApart();
  await watch.logCpr('start');
  await advanceTime(130_000);
  await phone.endCall();

  await phone.activateWatchCall();

  expect(phone.getActiveCallId()).toBe(watchCallId);
  expect(phone.readLabels()[1]).toEqual(['Intubation', 'CPR started', 'Cycle ended']);
});

test('the watch call is not activated while another call is active', async () => {
  const { phone } = await startCallsApart();

  const { error } = await phone.activateWatchCall();

  expect(error.code).toBe('watchCallUnavailable');
  expect(phone.getNotices()).toMatchObject([{ type: 'parallelCall' }]);
});

test('the watch stays in its call when the call of the phone ends', async () => {
  const { phone, watch, watchCallId } = await startCallsApart();

  await phone.endCall();

  expect(watch.getDisplay().call.id).toBe(watchCallId);
});

test('the watch follows the next call of the phone, and its own can still be merged', async () => {
  const { phone, watch, watchCallId } = await startCallsApart();
  await phone.endCall();

  const nextCallId = await phone.startCall();

  expect(watch.getDisplay().call.id).toBe(nextCallId);
  expect(phone.getNotices()).toMatchObject([{ type: 'separateCall', callId: watchCallId }]);
});

test('a watch call that overlaps an ended call becomes active, with a notice', async () => {
  const { phone, watchCallId } = await startCallsApart({
    beforeReconnect: (pair) => pair.phone.endCall(),
  });

  expect(phone.getActiveCallId()).toBe(watchCallId);
  expect(phone.getNotices()).toMatchObject([{ type: 'separateCall', callId: watchCallId }]);
});
