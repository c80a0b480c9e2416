import { getCprStatus } from '../../domain/cpr/session';
import { advanceTime, createDevicePair, getTimestamp } from './createDevicePair';
import { startParallelCalls } from './startParallelCalls';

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

test('the call of the watch is stored as ended beside the active call', async () => {
  const { phone, phoneCallId, watchCallId } = await startParallelCalls();

  expect(phone.readRecords()).toMatchObject([
    { call: { id: phoneCallId, status: 'active' } },
    { call: { id: watchCallId, status: 'ended', endedAt: getTimestamp(20) } },
  ]);
});

test('a parallel call creates a parallelCall notice', async () => {
  const { phone, phoneCallId, watchCallId } = await startParallelCalls();

  expect(phone.getNotices()).toMatchObject([
    { type: 'parallelCall', callId: watchCallId, phoneCallId },
  ]);
});

test('the watch keeps logging in its own call, also after the phone restarts', async () => {
  const { phone, watch } = await startParallelCalls();
  await phone.launch();
  await advanceTime(60_000);

  await watch.logButton('IO access');

  expect(phone.readLabels()).toEqual([['Lift off'], ['Intubation', 'IO access']]);
});

test('the watch keeps timing CPR in its own call', async () => {
  const { watch } = await startParallelCalls();
  await watch.logCpr('start');

  await advanceTime(130_000);
  await watch.refresh();

  const status = getCprStatus(watch.getDisplay().cprSession, Date.now());
  expect(status).toMatchObject({ state: 'running', cycleNumber: 2, totalMs: 130_000 });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'a kill after %i writes of the reconnect loses no notice',
  async (count) => {
    const { phone } = await startParallelCalls({
      beforeReconnect: (pair) => pair.phone.storage.killAfterWrites(count),
    });

    await phone.launch();
    await advanceTime(1000);

    expect(phone.readLabels()).toEqual([['Lift off'], ['Intubation']]);
    expect(phone.getNotices()).toMatchObject([{ type: 'parallelCall' }]);
  },
);

test('the watch follows an edit of its own call on the phone', async () => {
  const { phone, watch, watchCallId } = await startParallelCalls();
  const { openCall, deleteEvent } = phone.stores.calls.getState();
  const { value: record } = await openCall(watchCallId);
  await advanceTime();

  deleteEvent(watchCallId, record.events[0].id);
  await advanceTime();

  expect(watch.getDisplay().recentEvents).toEqual([]);
});

test('an activated watch call logs its due cycleEnd events', async () => {
  const { phone, watch, watchCallId } = await startParallelCalls();
  await watch.logCpr('start');
  await advanceTime(130_000);
  await phone.endCall();

  await phone.activateWatchCall();

  expect(phone.getActiveCallId()).toBe(watchCallId);
  expect(phone.readLabels()[1]).toEqual(['Intubation', 'CPR started', 'Cycle ended']);
});

test('the watch call is not activated while another call is active', async () => {
  const { phone } = await startParallelCalls();

  const { error } = await phone.activateWatchCall();

  expect(error.code).toBe('watchCallUnavailable');
  expect(phone.getNotices()).toMatchObject([{ type: 'parallelCall' }]);
});

test('the watch stays in its call when the call of the phone ends', async () => {
  const { phone, watch, watchCallId } = await startParallelCalls();

  await phone.endCall();

  expect(watch.getDisplay().call.id).toBe(watchCallId);
});

test('the watch follows the next call of the phone', async () => {
  const { phone, watch } = await startParallelCalls();
  await phone.endCall();

  const nextCallId = await phone.startCall();

  expect(watch.getDisplay().call.id).toBe(nextCallId);
});

test('the next call of the phone changes the notice to separateCall', async () => {
  const { phone, watchCallId } = await startParallelCalls();
  await phone.endCall();

  await phone.startCall();

  expect(phone.getNotices()).toMatchObject([{ type: 'separateCall', callId: watchCallId }]);
});

test('a watch call that overlaps an ended call becomes active', async () => {
  const { phone, watchCallId } = await startParallelCalls({
    beforeReconnect: (pair) => pair.phone.endCall(),
  });

  expect(phone.getActiveCallId()).toBe(watchCallId);
});

test('a watch call that overlaps an ended call creates a separateCall notice', async () => {
  const { phone, watchCallId } = await startParallelCalls({
    beforeReconnect: (pair) => pair.phone.endCall(),
  });

  expect(phone.getNotices()).toMatchObject([{ type: 'separateCall', callId: watchCallId }]);
});
