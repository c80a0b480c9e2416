import { getCallBounds } from '../domain/calls';
import * as eventChanges from '../domain/eventChanges';
import { createEvent } from '../domain/events';
import { UNDO_TIMEOUT_MS } from '../domain/limits';
import { accept, reject } from '../domain/result';
import { validateTimeInBounds } from '../domain/timeInput';
import { selectActiveRecord } from './selectors';

/** Returns the call store's actions on events. Each returns a Result. */
export function createEventActions({ set, get, services }) {
  const { clock, generateId } = services;

  function appendDraft(callId, draft, occurredAtMs) {
    const loggedAtMs = clock.getNowMs();
    const event = createEvent(draft, { id: generateId(), callId, occurredAtMs, loggedAtMs });
    const result = get().updateRecord(callId, (record) => eventChanges.appendEvent(record, event));
    return result.error ? result : accept(event);
  }

  function appendDraftAtChosenTime({ call }, draft, timeMs) {
    const time = validateTimeInBounds(timeMs, getCallBounds(call, clock.getNowMs()));
    return time.error ? time : appendDraft(call.id, draft, time.value);
  }

  function appendDraftAtTapTime({ call, events }, draft, tapTimeMs) {
    const times = { tapTimeMs, nowMs: clock.getNowMs() };
    return appendDraft(call.id, draft, eventChanges.getLiveEventTimeMs(events, draft, times));
  }

  function setLastEntry(status, event) {
    set({ lastEntry: { status, event, deadlineMs: clock.getNowMs() + UNDO_TIMEOUT_MS } });
  }

  return {
    /** The newest event tapped on this device: `{ status: 'logged'|'undone', event, deadlineMs }`. */
    lastEntry: null,

    /** Logs `draft` in the active call at tapTimeMs, or at editedTimeMs if the user changed it. */
    logEvent(draft, tapTimeMs, editedTimeMs = tapTimeMs) {
      const record = selectActiveRecord(get());
      if (!record) return reject('noActiveCall');
      const result =
        editedTimeMs === tapTimeMs
          ? appendDraftAtTapTime(record, draft, tapTimeMs)
          : appendDraftAtChosenTime(record, { ...draft, isTimeEdited: true }, editedTimeMs);
      if (!result.error) setLastEntry('logged', result.value);
      return result;
    },

    /** Compares with the deadline, because the toast's timer stops in the background. */
    undoLastEvent(tapTimeMs = clock.getNowMs()) {
      const { lastEntry, activeCallId, updateRecord } = get();
      const isUndoable =
        lastEntry?.status === 'logged' &&
        lastEntry.event.callId === activeCallId &&
        tapTimeMs <= lastEntry.deadlineMs;
      if (!isUndoable) return reject('undoExpired');

      const { event } = lastEntry;
      setLastEntry('undone', event);
      return updateRecord(event.callId, (record) => eventChanges.removeEvent(record, event.id));
    },

    clearLastEntry() {
      set({ lastEntry: null });
    },

    addEvent(callId, draft, occurredAtMs) {
      const record = get().records[callId];
      if (!record) return reject('callNotFound');
      return appendDraftAtChosenTime(record, { ...draft, isAddedLater: true }, occurredAtMs);
    },

    editEvent(callId, eventId, changes) {
      return get().updateRecord(callId, (record) =>
        eventChanges.editEvent(record, eventId, changes, clock.getNowMs()),
      );
    },

    deleteEvent(callId, eventId) {
      return get().updateRecord(callId, (record) => eventChanges.deleteEvent(record, eventId));
    },

    setDocumented(callId, eventIds, documented) {
      return get().updateRecord(callId, (record) =>
        eventChanges.setDocumented(record, eventIds, documented),
      );
    },
  };
}
