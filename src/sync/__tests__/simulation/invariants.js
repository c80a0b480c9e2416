import { getActiveLayout, getLayoutButtons } from '../../../domain/config';

/** Asserts what must hold once every fault has ended and the devices have exchanged everything. */
export function assertInvariants(run) {
  const records = run.phone.readRecords();
  for (const tap of run.model.taps) assertTapStored(tap, records, run.model);
  for (const record of records) assertOnlyTapsInOrder(record, run.model);
  assertWatchMatchesPhone(run);
}

function assertTapStored(tap, records, model) {
  const copies = records.flatMap(({ call, events }) =>
    events.filter(({ id }) => id === tap.eventId).map((event) => ({ call, event })),
  );
  if (tap.isOptional && copies.length === 0) return;
  expect(copies).toHaveLength(tap.isUndone ? 0 : 1);
  if (tap.isUndone) return;

  const [{ call, event }] = copies;
  expect([event.occurredAt, event.source, event.callId]).toEqual([
    tap.occurredAt,
    tap.source,
    call.id,
  ]);
  expect(isPermittedCall(tap.callId, call.id, model.merges)).toBe(true);
  expect(call.endedAt === null || event.occurredAt <= call.endedAt).toBe(true);

  // A tap leaves a call that took part in no merge only if it came after that call's end.
  const tappedCall = records.find((record) => record.call.id === tap.callId)?.call;
  if (tappedCall && tappedCall !== call && !isMergedCall(tap.callId, model.merges)) {
    expect(tap.occurredAt > tappedCall.endedAt).toBe(true);
  }
}

/** Permits the tapped call, its recovered calls, and what the user merged either into. */
function isPermittedCall(tappedCallId, callId, merges) {
  if (callId === tappedCallId || callId.startsWith(`${tappedCallId}-recovered-`)) return true;
  return merges.some(
    ({ sourceId, targetId }, index) =>
      targetId === callId && isPermittedCall(tappedCallId, sourceId, merges.slice(0, index)),
  );
}

function isMergedCall(callId, merges) {
  return merges.some(({ sourceId, targetId }) => callId === sourceId || callId === targetId);
}

function assertOnlyTapsInOrder({ call, events }, { taps, merges }) {
  const findTapIndex = (event) => taps.findIndex((tap) => tap.eventId === event.id);
  const tappedEvents = events.filter((event) => event.action !== 'cycleEnd');
  expect(tappedEvents.map(findTapIndex)).not.toContain(-1);

  // A merge appends one call's events to another's, where only their times order them.
  if (isMergedCall(call.id, merges)) return;
  const tapIndexes = tappedEvents.filter((event) => event.source === 'watch').map(findTapIndex);
  expect(tapIndexes).toEqual([...tapIndexes].sort((first, second) => first - second));
}

function assertWatchMatchesPhone({ phone, watch }) {
  const config = phone.stores.config.getState();
  const expectedTitles = getLayoutButtons(config, getActiveLayout(config))
    .filter((button) => button.showOnWatch)
    .map((button) => button.label);
  const parallelNotice = phone.getNotices().find((notice) => notice.type === 'parallelCall');

  expect(watch.getButtonTitles()).toEqual(expectedTitles);
  expect(watch.getDisplay().call?.id ?? null).toBe(
    parallelNotice?.callId ?? phone.getActiveCallId(),
  );
  expect(watch.getDisplay().pendingCount).toBe(0);
  expect(phone.stores.sync.getState().isConfigAcknowledged).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
}
