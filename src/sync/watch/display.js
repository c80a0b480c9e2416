import { createCprDraft } from '../../domain/cpr/drafts';
import { applyCprEvent, createIdleSession } from '../../domain/cpr/session';
import { memoizeByReference } from '../../domain/memoize';
import { RECENT_EVENT_COUNT } from '../envelopes';
import { getEventTitle } from '../eventTitles';

const NO_CALL_VIEW = { call: null, cprSession: null, lastCprEventAt: null, recentEvents: [] };

/** Returns what the watch shows: the phone's snapshots with the outbox applied over them. */
export const getWatchDisplay = memoizeByReference((state) => {
  const { config, callState, outbox, lastTap } = state;
  const { call, cprSession, lastCprEventAt, recentEvents } = getUnappliedOperations(state).reduce(
    applyOperation,
    callState?.payload ?? NO_CALL_VIEW,
  );

  return {
    isConfigured: config !== null,
    buttons: config?.payload.buttons ?? [],
    settings: config?.payload.settings ?? null,
    call,
    cprSession,
    lastCprEventAt,
    recentEvents: recentEvents.slice(0, RECENT_EVENT_COUNT),
    pendingCount: countPendingTaps(outbox),
    lastTap: call && lastTap?.callId === call.id ? lastTap : null,
  };
});

/** Returns the title of the event of a `log` operation. */
export function getOperationTitle({ kind, payload }) {
  if (kind === 'cpr') return getEventTitle(createCprDraft(payload.action, payload));
  return payload.button.title;
}

/** The phone applies an operation before it has stored and acknowledged it. */
function getUnappliedOperations({ installationId, callState, outbox }) {
  if (callState?.payload.installationId !== installationId) return outbox;
  const { appliedSequenceNumber } = callState.payload;
  return outbox.filter(({ payload }) => payload.sequenceNumber > appliedSequenceNumber);
}

function applyOperation(view, operation) {
  const { payload } = operation;
  if (payload.operation === 'start') return applyStart(view, payload.call);
  if (payload.callId !== view.call?.id) return view;
  return payload.operation === 'undo' ? applyUndo(view, operation) : applyLog(view, operation);
}

function applyStart(view, call) {
  if (view.call?.id === call.id) return view;
  return { ...NO_CALL_VIEW, call, cprSession: createIdleSession(call.id) };
}

function applyLog(view, operation) {
  const { eventId, occurredAt } = operation.payload;
  const recentEvents = [
    { id: eventId, title: getOperationTitle(operation), occurredAt },
    ...view.recentEvents.filter(({ id }) => id !== eventId),
  ];
  if (operation.kind !== 'cpr') return { ...view, recentEvents };

  const cprSession = applyCprEvent(view.cprSession, operation.payload);
  return { ...view, recentEvents, cprSession, lastCprEventAt: occurredAt };
}

function applyUndo(view, { payload, previousCprSession }) {
  return {
    ...view,
    recentEvents: view.recentEvents.filter(({ id }) => id !== payload.eventId),
    cprSession: previousCprSession ?? view.cprSession,
  };
}

/** A `log` and its `undo` count as one tap. */
function countPendingTaps(outbox) {
  return new Set(outbox.map(({ payload }) => payload.eventId ?? payload.call.id)).size;
}
