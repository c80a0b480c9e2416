import { endCallAtLastEvent } from '../../domain/calls';
import { removeEvent } from '../../domain/eventChanges';
import { extendCallTimes } from '../../domain/merge/mergeSteps';
import { accept } from '../../domain/result';
import { addNotice, findParallelNotice, removeNoticeEntry, separateParallelCall } from './notices';
import { findDestination, loadRoute } from './routing';
import { createRecoveredRecord, createWatchCallRecord, createWatchEvent } from './watchRecords';
import { withOpenCalls } from './withOpenCalls';

/** A handler returns the next notices, or null when the operation must wait for a retry. */
const HANDLERS = { start: applyStart, log: applyLog, undo: applyUndo };

/**
 * Applies a validated outbox operation to the calls, then calls onApplied(nextNotices). It does
 * neither when storage cannot be read. `context` is `{ services, config, calls, history, getNotices }`.
 *
 * Every read precedes the handler, which is synchronous, so no user action falls between deciding
 * and writing. Handlers are idempotent: after a kill between the call's write and the sync state's
 * write, the watch sends the operation again.
 */
export function applyOperation(envelope, context, onApplied) {
  const { operation, callId, call } = envelope.payload;
  return withOpenCalls(context.calls, async (openCall) => {
    const route = await loadRoute(callId ?? call.id, openCall);
    const nextNotices = route && HANDLERS[operation](envelope, route, context);
    if (nextNotices) onApplied(nextNotices);
  });
}

function applyStart({ payload: { call } }, route, { config, calls, history, getNotices }) {
  const { activeCallId, records, insertRecord } = calls.getState();
  if (route.errors.some((error) => error.isReadError)) return null;
  const isStored = route.errors.length > 0 || (records[call.id] && !isEmptyCall(records[call.id]));
  if (isStored) return getNotices();

  const record = createWatchCallRecord(call, config.getState());
  const notices = separateParallelCall(getNotices());
  if (activeCallId !== null) {
    insertRecord(endCallAtLastEvent(record));
    return addNotice(notices, { type: 'parallelCall', callId: call.id, phoneCallId: activeCallId });
  }

  insertRecord(record);
  const overlapsEndedCall = history
    .getState()
    .entries.some(({ endedAt }) => endedAt > call.startedAt);
  return overlapsEndedCall
    ? addNotice(notices, { type: 'separateCall', callId: call.id })
    : notices;
}

/** Identifies a parallel call that was stored without its notice. Replacing it loses nothing. */
function isEmptyCall({ call, events }) {
  return call.endedAt === call.startedAt && !call.mergedIntoCallId && events.length === 0;
}

function applyLog(envelope, route, context) {
  const { eventId, occurredAt } = envelope.payload;
  const { activeCallId, records } = context.calls.getState();
  const notices = context.getNotices();
  const parallelCallId = findParallelNotice(notices)?.callId;
  const destination = findDestination(route, { records, parallelCallId, occurredAt });
  const { id: callId, isRecovered } = destination;

  const containingCallIds = findCallIdsWithEvent(route, records, eventId);
  if (containingCallIds.length === 0) {
    addEvent(envelope, { callId, spansEvents: isRecovered || callId === parallelCallId }, context);
  } else if (!containingCallIds.includes(callId)) {
    return notices;
  }

  if (callId === activeCallId || callId === parallelCallId) return notices;
  const type = isRecovered ? 'recoveredCall' : 'lateEvents';
  return addNotice(notices, { type, callId, entryId: eventId });
}

/** The limit on events in a call does not apply: the watch has already confirmed the tap. */
function addEvent(envelope, { callId, spansEvents }, { services: { clock }, config, calls }) {
  const { records, insertRecord, updateRecord } = calls.getState();
  const event = createWatchEvent(envelope, { callId, nowMs: clock.getNowMs() });
  const appendToRecord = (record) => ({
    ...record,
    call: spansEvents ? extendCallTimes(record.call, event.occurredAt) : record.call,
    events: [...record.events, event],
  });

  if (records[callId]) {
    updateRecord(callId, (record) => accept(appendToRecord(record)));
  } else {
    const utcOffsetMinutes = clock.getUtcOffsetMinutes();
    const watchCall = { id: callId, startedAt: event.occurredAt, utcOffsetMinutes };
    insertRecord(appendToRecord(createRecoveredRecord(watchCall, config.getState())));
  }
}

function applyUndo({ payload: { eventId } }, route, { calls, getNotices }) {
  const { records, updateRecord, deleteCall } = calls.getState();
  const containingCallIds = findCallIdsWithEvent(route, records, eventId);
  if (containingCallIds.length === 0 && route.errors.length > 0) {
    return addNotice(getNotices(), { type: 'invalidEntry', entryId: eventId });
  }

  const recoveredCallId = route.candidates.at(-1).id;
  for (const callId of containingCallIds) {
    const { value: nextRecord } = updateRecord(callId, (record) => removeEvent(record, eventId));
    if (callId === recoveredCallId && nextRecord.events.length === 0) deleteCall(callId);
  }
  return removeNoticeEntry(getNotices(), eventId);
}

function findCallIdsWithEvent({ openIds }, records, eventId) {
  return [...new Set(openIds)].filter((callId) =>
    records[callId]?.events.some((event) => event.id === eventId),
  );
}
