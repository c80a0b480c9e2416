import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, RelativeTime, Snackbar, Touchable } from '../../../components';
import { BORDER_WIDTH, RADIUS, SPACING, TARGET_SIZE } from '../../../constants';
import { areDuplicates, isPossibleDuplicate } from '../../../domain/duplicates';
import { getTimeline, isEnteredEvent } from '../../../domain/events';
import { formatClockTime } from '../../../domain/time';
import useOverlays from '../../../hooks/useOverlays';
import useServices from '../../../hooks/useServices';
import { useCallStore } from '../../../hooks/useStores';
import useStyleSheet from '../../../hooks/useStyleSheet';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { formatError, MESSAGES } from '../../../i18n';
import { formatEventTitle, formatEventValue } from '../../../i18n/eventDisplay';
import { selectActiveEvents } from '../../../store/selectors';
import EventSheet from '../../eventEntry/EventSheet';
import useEditEvent from '../../eventEntry/useEditEvent';
import WatchNoticeStrip from '../../watch/WatchNoticeStrip';

/** Free text, beside a slot for the Undo toast or, without one, a watch notice or a hint. */
export default function CallFooter({ call, isEventsTab }) {
  const styles = useStyleSheet(createStyles);
  const { openSheet } = useOverlays();
  const hint = isEventsTab ? <HoldHint /> : <LastEventHint />;

  function openFreeText(tapTimeMs) {
    openSheet(EventSheet, { target: { mode: 'log', callId: call.id, tapTimeMs } });
  }

  return (
    <View style={styles.footer}>
      <Touchable
        aria-label={MESSAGES.eventEntry.freeText}
        onPress={openFreeText}
        style={styles.freeText}
      >
        <Icon name="create-outline" size={22} />
        <AppText variant="captionStrong" isFixedSlot>
          {MESSAGES.eventEntry.freeText}
        </AppText>
      </Touchable>
      <View style={styles.slot}>
        <UndoToast call={call} fallback={<WatchNoticeStrip fallback={hint} />} />
      </View>
    </View>
  );
}

function UndoToast({ call, fallback }) {
  const styles = useStyleSheet(createStyles);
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

function HoldHint() {
  return <FooterHint>{MESSAGES.activeCall.holdHint}</FooterHint>;
}

function LastEventHint() {
  const styles = useStyleSheet(createStyles);
  const events = useCallStore(selectActiveEvents);
  const editEvent = useEditEvent();
  const event = events.findLast(isEnteredEvent);
  if (!event) return null;

  return (
    <Touchable
      accessibilityHint={MESSAGES.activeCall.editHint}
      onPress={() => editEvent(event)}
      style={styles.lastEvent}
    >
      <FooterHint>
        {`${MESSAGES.activeCall.formatLastEvent(formatEventTitle(events, event))} · `}
        <RelativeTime time={event.occurredAt} />
      </FooterHint>
      <Icon name="chevron-forward" size={18} color="onSurfaceMuted" />
    </Touchable>
  );
}

function FooterHint({ children }) {
  const styles = useStyleSheet(createStyles);

  return (
    <AppText color="onSurfaceMuted" numberOfLines={2} isFixedSlot style={styles.hint}>
      {children}
    </AppText>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    footer: { height: TARGET_SIZE.gloved, flexDirection: 'row', gap: SPACING.small },
    freeText: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 10,
      borderRadius: RADIUS.button,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    slot: { flex: 1, justifyContent: 'center' },
    toast: { flex: 1 },
    lastEvent: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    hint: {
      flexShrink: 1,
      paddingLeft: SPACING.small,
      fontSize: 14,
      lineHeight: 18,
    },
  });
