import { getCallKey, SYNC_KEY } from '../../storage/keys';
import { advanceTime, createDevicePair, getTimestamp, reconnectLink } from './createDevicePair';

/** The phone ends its call at 10 s while the watch is unreachable. Resolves at 20 s. */
async function endCallWhileUnreachable({ beforeEnd } = {}) {
  const pair = await createDevicePair();
  const callId = pair.phone.getActiveCallId();
  pair.link.setReachable(false);
  await beforeEnd?.(pair);
  await advanceTime(10_000);
  await pair.phone.endCall();
  await advanceTime(10_000);
  return { ...pair, callId };
}

/** Delivers the watch's messages only, so it keeps showing the ended call. */
function reconnectOneWay(link) {
  jest.spyOn(link.phone, 'send').mockResolvedValue();
  return reconnectLink(link);
}

const logIntubation = ({ watch }) => watch.logButton('Intubation');

test('an event from before its call ended is added to that call', async () => {
  const { phone, link } = await endCallWhileUnreachable({ beforeEnd: logIntubation });

  await reconnectLink(link);

  expect(phone.readRecords()).toMatchObject([
    { call: { endedAt: getTimestamp(10) }, events: [{ label: 'Intubation', documented: false }] },
  ]);
});

test('an event added to an ended call creates a lateEvents notice', async () => {
  const { phone, link, callId } = await endCallWhileUnreachable({ beforeEnd: logIntubation });

  await reconnectLink(link);

  expect(phone.getNotices()).toMatchObject([{ type: 'lateEvents', callId }]);
});

test('events from after their call ended are added to one recovered call', async () => {
  const { phone, watch, link } = await endCallWhileUnreachable();
  await watch.logButton('Intubation');
  await advanceTime(30_000);
  await watch.logButton('IO access');

  await reconnectLink(link);

  expect(phone.readLabels()).toEqual([[], ['Intubation', 'IO access']]);
});

test('a recovered call spans its events', async () => {
  const { phone, watch, link } = await endCallWhileUnreachable();
  await watch.logButton('Intubation');
  await advanceTime(30_000);
  await watch.logButton('IO access');

  await reconnectLink(link);

  expect(phone.readRecords()[1].call).toMatchObject({
    label: 'Recovered from watch',
    status: 'ended',
    startedAt: getTimestamp(20),
    endedAt: getTimestamp(50),
  });
});

test('an event for an ended call is not added to the next call', async () => {
  const { phone, watch, link } = await endCallWhileUnreachable();
  await phone.startCall();
  await watch.logButton('Intubation');

  await reconnectLink(link);

  expect(phone.readLabels()).toEqual([[], [], ['Intubation']]);
  expect(phone.getNotices()).toMatchObject([{ type: 'recoveredCall' }]);
});

test.each([
  ['deleted', (phone, callId) => phone.deleteCall(callId)],
  ['corrupt', (phone, callId) => phone.storage.values.set(getCallKey(callId), '{"events":[]}')],
])('an event for a %s call is recovered', async (_, removeCall) => {
  const { phone, link, callId } = await endCallWhileUnreachable({ beforeEnd: logIntubation });
  await removeCall(phone, callId);
  await phone.launch();

  await reconnectLink(link);

  expect(phone.readRecords().at(-1)).toMatchObject({
    call: { label: 'Recovered from watch' },
    events: [{ label: 'Intubation' }],
  });
});

test('an event stays in the outbox while the phone cannot read its storage', async () => {
  const { phone, link } = await endCallWhileUnreachable({ beforeEnd: logIntubation });
  await phone.launch();
  phone.storage.setReadsFailing(true);
  await reconnectLink(link);

  phone.storage.setReadsFailing(false);
  await advanceTime(1000);

  expect(phone.readLabels()).toEqual([['Intubation']]);
});

test('an undone event leaves neither a recovered call nor a notice', async () => {
  const { phone, watch, link } = await endCallWhileUnreachable();
  await watch.logButton('Intubation');
  await watch.undoLastTap();

  await reconnectLink(link);

  expect(phone.readLabels()).toEqual([[]]);
  expect(phone.getNotices()).toEqual([]);
});

test('an undo in an unreadable call is reported and blocks nothing', async () => {
  const { phone, watch, link } = await createDevicePair();
  const { value: operation } = await watch.logButton('Intubation');
  link.setReachable(false);
  await watch.undoLastTap();
  await phone.endCall();
  await phone.launch();
  phone.storage.unreadableKeys.add(getCallKey(operation.callId));

  await reconnectLink(link);

  expect(phone.getNotices()).toMatchObject([{ type: 'invalidEntry' }]);
  expect(watch.getDisplay().pendingCount).toBe(0);
});

test('later events follow a recovered call that was merged into the active call', async () => {
  const { phone, watch, link } = await endCallWhileUnreachable();
  const nextCallId = await phone.startCall();
  await reconnectOneWay(link);
  await watch.logButton('Intubation');
  await phone.mergeCalls(phone.getNotices()[0].callId, nextCallId);

  await watch.logButton('IO access');

  expect(phone.readLabels()).toEqual([[], ['Intubation', 'IO access'], []]);
});

test('an event after the end of a merge target goes to a new recovered call', async () => {
  const { phone, watch, link, callId } = await endCallWhileUnreachable();
  await reconnectOneWay(link);
  await watch.logButton('Intubation');
  await phone.mergeCalls(phone.getNotices()[0].callId, callId);
  await advanceTime(60_000);

  await watch.logButton('IO access');

  expect(phone.readLabels()).toEqual([['Intubation'], [], ['IO access']]);
});

test('a notice survives a restart', async () => {
  const { phone, link } = await endCallWhileUnreachable({ beforeEnd: logIntubation });
  await reconnectLink(link);

  await phone.launch();

  expect(phone.getNotices()).toMatchObject([{ type: 'lateEvents' }]);
});

test('the sync state holds no text of a call', async () => {
  const { phone, watch, link } = await endCallWhileUnreachable({ beforeEnd: logIntubation });
  await watch.logButton('IO access');

  await reconnectLink(link);

  expect(phone.getNotices()).toHaveLength(2);
  expect(phone.storage.values.get(SYNC_KEY)).not.toMatch(/Intubation|IO access|Call 10/);
});

test('deleting a call removes it from the sync state', async () => {
  const { phone, link, callId } = await endCallWhileUnreachable({ beforeEnd: logIntubation });
  await reconnectLink(link);

  await phone.deleteCall(callId);

  expect(phone.getNotices()).toEqual([]);
  expect(phone.storage.values.get(SYNC_KEY)).not.toContain(callId);
});
