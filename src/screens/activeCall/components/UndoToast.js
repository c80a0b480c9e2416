import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from '../../../components';
import { areDuplicates, isPossibleDuplicate } from '../../../domain/duplicates';
import { getTimeline } from '../../../domain/events';
import { formatClockTime } from '../../../domain/time';
import useOverlays from '../../../hooks/useOverlays';
import useServices from '../../../hooks/useServices';
import { useCallStore } from '../../../hooks/useStores';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { formatError, MESSAGES } from '../../../i18n';
import { formatEventValue } from '../../../i18n/eventDisplay';
import { selectActiveEvents } from '../../../store/selectors';

/** Reports the last entry of `call` and offers Undo until its deadline, then renders `fallback`. */
export default function UndoToast({ call, fallback }) {
  const { clock } = useServices();
  const { showMessage } = useOverlays();
  const timeFormat = useTimeFormat(call);
  const events = useCallStore(selectActiveEvents);
  const lastEntry = useCallStore((state) => state.lastEntry);
  const undoLastEvent = useCallStore((state) => state.undoLastEvent);
  const clearLastEntry = useCallStore((state) => state.clearLastEntry);

  useEffect(() => {
    if (!lastEntry) return undefined;
    const timeoutId = setTimeout(clearLastEntry, lastEntry.deadlineMs - clock.getNowMs());
    return () => clearTimeout(timeoutId);
  }, [lastEntry, clearLastEntry, clock]);

  if (lastEntry?.event.callId !== call.id) return fallback;

  if (lastEntry.status === 'undone') {
    const wasDuplicate = getTimeline(events).some((other) => areDuplicates(other, lastEntry.event));
    return (
      <Snackbar
        severity="info"
        title={lastEntry.event.label}
        value={formatEventValue(events, lastEntry.event)}
        detail={wasDuplicate ? MESSAGES.activeCall.duplicateRemoved : MESSAGES.activeCall.removed}
        style={styles.toast}
      />
    );
  }

  // The stored event, since joules or an edit may have changed it after the tap.
  const event = events.findLast(({ id }) => id === lastEntry.event.id);
  if (!event || event.deleted) return fallback;

  function undoEvent(tapTimeMs) {
    const { error } = undoLastEvent(tapTimeMs);
    if (error) showMessage(formatError(error), 'error');
  }

  const isDuplicate = isPossibleDuplicate(events, event);
  const loggedText = MESSAGES.activeCall.formatLogged(
    formatClockTime(event.occurredAt, timeFormat),
  );

  return (
    <Snackbar
      severity={isDuplicate ? 'error' : 'success'}
      title={event.label}
      value={formatEventValue(events, event)}
      detail={isDuplicate ? MESSAGES.review.marks.possibleDuplicate : loggedText}
      actionLabel={MESSAGES.activeCall.undo}
      onAction={undoEvent}
      style={styles.toast}
    />
  );
}

const styles = StyleSheet.create({
  toast: { flex: 1 },
});
