import { useState } from 'react';

import { getCallBounds } from '../domain/calls';
import { LIMITS } from '../domain/limits';
import { parseOptionalText } from '../domain/text';
import { formatClockTime, formatShortTime } from '../domain/time';
import { validateTimeInBounds } from '../domain/timeInput';
import { formatError, MESSAGES } from '../i18n';
import { formatEventTitle } from '../i18n/eventDisplay';
import { joinDetails } from '../i18n/grammar';
import useOverlays from './useOverlays';
import useServices from './useServices';
import { useStores } from './useStores';
import useTimeFormat from './useTimeFormat';
import useTimeInput from './useTimeInput';

const NOTE_RULE = { field: 'note', maxLength: LIMITS.noteLength };

/**
 * Holds the fields that every event sheet shares, and saves the event. `target` is
 * `{ mode: 'log', callId, tapTimeMs }`, `{ mode: 'add', callId }` or `{ mode: 'edit', callId, event }`.
 */
export default function useEventForm(target) {
  const { mode, callId, event } = target;
  const { clock } = useServices();
  const { calls } = useStores();
  const { closeSheet, showDialog, showMessage } = useOverlays();

  const [initialRecord] = useState(() => calls.getState().records[callId]);
  const { call } = initialRecord;
  const getRecord = () => calls.getState().records[callId] ?? initialRecord;
  const getBounds = () => getCallBounds(getRecord().call, clock.getNowMs());
  const [initialMs] = useState(() => getInitialTimeMs(target, getBounds()));
  const timeFormat = useTimeFormat(call);
  const validateTime = (timeMs) => validateTimeInBounds(timeMs, getBounds());
  const time = useTimeInput({ initialMs, getBounds, timeFormat, validateTime });

  const initialNote = event?.note ?? '';
  const [note, setNote] = useState(initialNote);
  const [isPriorToCare, setIsPriorToCare] = useState(event?.isPriorToCare ?? false);
  const [saveError, setSaveError] = useState(null);
  const parsedNote = parseOptionalText(note, NOTE_RULE);
  const noteError = parsedNote.error ? formatError(parsedNote.error) : null;

  function writeEvent(draft, timeMs) {
    const { logEvent, addEvent, editEvent } = calls.getState();
    if (mode === 'log') return logEvent(draft, target.tapTimeMs, timeMs);
    if (mode === 'add') return addEvent(callId, draft, timeMs);
    return editEvent(callId, event.id, { ...draft, occurredAtMs: timeMs });
  }

  function reportOutcome(savedValue) {
    if (mode === 'add') {
      const clockTime = formatClockTime(savedValue.occurredAt, timeFormat);
      const title = formatEventTitle(getRecord().events, savedValue);
      showMessage(MESSAGES.eventEntry.formatAdded(title, clockTime), 'success');
    } else if (mode === 'edit' && event.documented) {
      const editedEvent = savedValue.events.find(({ id }) => id === event.id);
      if (!editedEvent.documented) showMessage(MESSAGES.eventEntry.documentedCleared);
    }
  }

  /** Saves `draft` with the shared fields and closes the sheet. Returns false if rejected. */
  function saveDraft(draft) {
    const committedTime = time.commitTime();
    if (committedTime.error || parsedNote.error) return false;

    const completeDraft = { ...draft, note: draft.note ?? parsedNote.value, isPriorToCare };
    const result = writeEvent(completeDraft, committedTime.value);
    setSaveError(result.error ?? null);
    if (result.error) return false;

    closeSheet();
    reportOutcome(result.value);
    return true;
  }

  /** Keeps a time from before the call in the note, and returns the event to a valid time. */
  function moveTimeToNote() {
    const timeNote = MESSAGES.eventEntry.formatTimeNote(formatShortTime(time.timeMs, timeFormat));
    const validTimeMs = mode === 'add' ? getBounds().minMs : initialMs;
    setNote(joinDetails(timeNote, note.trim()));
    setIsPriorToCare(true);
    time.commitTime(validTimeMs - time.timeMs);
  }

  /** Returns 'start' or 'end' if moving that bound of the call would admit the rejected time. */
  function getExceededBound() {
    if (!time.isOutOfRange || time.timeMs > clock.getNowMs()) return null;
    const { minMs, maxMs } = getBounds();
    if (time.timeMs < minMs) return 'start';
    return time.timeMs > maxMs ? 'end' : null;
  }

  function extendCall() {
    const { minMs, maxMs } = getBounds();
    const times = {
      startedAtMs: Math.min(minMs, time.timeMs),
      endedAtMs: Math.max(maxMs, time.timeMs),
    };
    setSaveError(calls.getState().setCallTimes(callId, times).error ?? null);
    time.commitTime();
  }

  function confirmDeletion() {
    showDialog({
      icon: 'trash-outline',
      title: MESSAGES.eventEntry.deleteTitle,
      message: MESSAGES.eventEntry.formatDeleteMessage(
        formatEventTitle(getRecord().events, event),
        formatClockTime(event.occurredAt, timeFormat),
      ),
      confirmLabel: MESSAGES.common.delete,
      isDestructive: true,
      onConfirm() {
        calls.getState().deleteEvent(callId, event.id);
        closeSheet();
      },
    });
  }

  return {
    target,
    call,
    timeFormat,
    time,
    timeShiftMs: time.timeMs - initialMs,
    exceededBound: getExceededBound(),
    moveTimeToNote,
    extendCall,
    note,
    setNote,
    noteError,
    isPriorToCare,
    setIsPriorToCare,
    isDirty: time.isDirty || note !== initialNote,
    /** The time or note error, for a sheet that shows those fields in a separate pane. */
    detailsError: time.error ?? noteError,
    /** The store's error for the last saveDraft. */
    error: saveError && formatError(saveError, timeFormat),
    saveDraft,
    confirmDeletion: mode === 'edit' ? confirmDeletion : undefined,
  };
}

function getInitialTimeMs({ mode, tapTimeMs, event }, bounds) {
  if (mode === 'log') return tapTimeMs;
  return mode === 'edit' ? Date.parse(event.occurredAt) : bounds.maxMs;
}
