import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../src/components/Icon';
import { SPACING } from '../../src/constants';
import useAnnouncement from '../../src/hooks/useAnnouncement';
import useServices from '../../src/hooks/useServices';
import { useClockStore } from '../../src/hooks/useStores';
import { canUndoTap } from '../../src/sync/watch/taps';
import { useEndpointStore, useTapStore } from '../hooks/useWatchStores';
import { WATCH_MESSAGES } from '../messages';
import GuardedTouchable from './GuardedTouchable';
import WatchText from './WatchText';

const UNDO_RESULT_TIMEOUT_MS = 2500;

const FEEDBACK_DISPLAYS = {
  logged: {
    heading: WATCH_MESSAGES.undo,
    headingColor: 'orange',
    icon: 'checkmark-circle',
    color: 'green',
  },
  removed: {
    heading: WATCH_MESSAGES.removed,
    headingColor: 'onSurface',
    icon: 'arrow-undo',
    color: 'slate',
  },
  notRemoved: {
    heading: WATCH_MESSAGES.notRemoved,
    headingColor: 'red',
    icon: 'alert-circle',
    color: 'red',
  },
};

/**
 * Replaces `children`, the screen's timer, with Undo after a tap and with its result after Undo.
 * `compactTimer` stays visible above both.
 */
export default function UndoSlot({ compactTimer, children }) {
  const undoableTap = useUndoableTap();
  const undoResult = useUndoResult();
  const undoTap = useTapStore((state) => state.undoTap);

  if (undoResult) {
    return (
      <>
        {compactTimer}
        <TapFeedback
          status={undoResult.isRemoved ? 'removed' : 'notRemoved'}
          title={undoResult.title}
        />
      </>
    );
  }
  if (!undoableTap) return children;
  return (
    <GuardedTouchable
      key={undoableTap.eventId}
      aria-label={`${WATCH_MESSAGES.undo} ${undoableTap.title}`}
      onPress={(tapTimeMs) => undoTap(undoableTap, tapTimeMs)}
      style={styles.undoButton}
    >
      {compactTimer}
      <TapFeedback status="logged" title={undoableTap.title} />
    </GuardedTouchable>
  );
}

/** Returns the last tap while it can be undone. Adds a clock tick at the moment it expires. */
function useUndoableTap() {
  const { clock } = useServices();
  const lastTap = useEndpointStore((state) => state.display.lastTap);
  const canUndo = useClockStore((state) => canUndoTap(lastTap, state.nowMs));
  const updateNow = useClockStore((state) => state.updateNow);

  useEffect(() => {
    if (!canUndo) return undefined;
    const timeoutId = setTimeout(updateNow, lastTap.expiresAtMs - clock.getNowMs());
    return () => clearTimeout(timeoutId);
  }, [canUndo, clock, lastTap, updateNow]);

  return canUndo ? lastTap : null;
}

function useUndoResult() {
  const undoResult = useTapStore((state) => state.undoResult);
  const clearUndoResult = useTapStore((state) => state.clearUndoResult);

  useEffect(() => {
    if (!undoResult) return undefined;
    const timeoutId = setTimeout(clearUndoResult, UNDO_RESULT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [clearUndoResult, undoResult]);

  return undoResult;
}

function TapFeedback({ status, title }) {
  const { heading, headingColor, icon, color } = FEEDBACK_DISPLAYS[status];
  useAnnouncement(`${title}, ${heading}`);

  return (
    <>
      <WatchText variant="title" color={headingColor} allowFontScaling={false}>
        {heading}
      </WatchText>
      <View style={styles.titleRow}>
        <Icon name={icon} size={14} color={color} />
        <WatchText
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </WatchText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  undoButton: { flex: 1, justifyContent: 'flex-end' },
  titleRow: {
    maxWidth: '74%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  title: { flexShrink: 1 },
});
