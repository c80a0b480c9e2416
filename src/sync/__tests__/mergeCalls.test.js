import { getCallKey } from '../../storage/keys';
import { advanceTime, getTimestamp, reconnectLink } from './createDevicePair';
import { startParallelCalls } from './startParallelCalls';

test('a merge moves the watch events to the call of the phone', async () => {
  const { phone, phoneCallId, watchCallId } = await startParallelCalls();

  await phone.mergeCalls(watchCallId, phoneCallId);

  expect(phone.readLabels()).toEqual([['Lift off', 'Intubation'], []]);
});

test('a merge removes the parallelCall notice', async () => {
  const { phone, phoneCallId, watchCallId } = await startParallelCalls();

  await phone.mergeCalls(watchCallId, phoneCallId);

  expect(phone.getNotices()).toEqual([]);
});

test('after a merge the watch shows the call of the phone', async () => {
  const { phone, watch, phoneCallId, watchCallId } = await startParallelCalls();

  await phone.mergeCalls(watchCallId, phoneCallId);

  expect(watch.getDisplay().call.id).toBe(phoneCallId);
});

test('a merge of two running CPR timers leaves one series of cycle ends', async () => {
  const { phone, watch, phoneCallId, watchCallId } = await startParallelCalls();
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
  const { phone, watch, link, phoneCallId, watchCallId } = await startParallelCalls();
  link.setReachable(false);
  await watch.undoLastTap();
  await watch.logButton('IO access');
  await phone.mergeCalls(watchCallId, phoneCallId);

  await reconnectLink(link);

  expect(phone.readLabels()).toEqual([['Lift off', 'IO access'], []]);
});

// The first write only marks the source as dirty.
test.each([2, 3, 4, 5])(
  'launch finishes a merge that was killed after %i writes',
  async (count) => {
    const { phone, phoneCallId, watchCallId } = await startParallelCalls();
    phone.storage.killAfterWrites(count);
    await phone.mergeCalls(watchCallId, phoneCallId);

    await phone.launch();

    expect(phone.readLabels()).toEqual([['Lift off', 'Intubation'], []]);
    expect(phone.stores.history.getState().entries).toEqual([]);
    expect(phone.getNotices()).toEqual([]);
  },
);

test('launch cancels an interrupted merge whose target is absent', async () => {
  const { phone, phoneCallId, watchCallId } = await startParallelCalls();
  phone.storage.killAfterWrites(2);
  await phone.mergeCalls(watchCallId, phoneCallId);
  phone.storage.values.delete(getCallKey(phoneCallId));

  await phone.launch();

  expect(phone.readRecords()).toMatchObject([
    { call: { mergedIntoCallId: null }, events: [{ label: 'Intubation' }] },
  ]);
});
