import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { BORDER_WIDTH, RADIUS, SPACING, TARGET_SIZE } from '../../../constants';
import useOverlays from '../../../hooks/useOverlays';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';
import EventSheet from '../../eventEntry/EventSheet';
import WatchNoticeStrip from '../../watch/WatchNoticeStrip';
import FooterHint from './FooterHint';
import UndoToast from './UndoToast';

/** Free text, beside a slot for the Undo toast or, without one, a watch notice or a hint. */
export default function CallFooter({ call, isEventsTab }) {
  const styles = useStyleSheet(createStyles);
  const { openSheet } = useOverlays();
  const hint = <FooterHint isEventsTab={isEventsTab} />;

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
  });
