import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, CallTimer, Icon, Touchable } from '../../../components';
import { BORDER_WIDTH, getTintStyle, RADIUS, SCREEN_NAMES, SPACING } from '../../../constants';
import { getTimeline } from '../../../domain/events';
import useOpenActiveCall from '../../../hooks/useOpenActiveCall';
import { useCallStore } from '../../../hooks/useStores';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';
import { joinDetails } from '../../../i18n/grammar';
import { selectActiveRecord } from '../../../store/selectors';
import CprCountdown from '../../cpr/CprCountdown';

/** Home's banner for the active call. Renders nothing without one. */
export default function ActiveCallCard() {
  // Home stays mounted under Active Call, where the card would re-render on each tap and tick.
  const isUnderActiveCall = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === SCREEN_NAMES.activeCall),
  );
  return isUnderActiveCall ? null : <CallCard />;
}

function CallCard() {
  const styles = useStyleSheet(createStyles);
  const openActiveCall = useOpenActiveCall();
  const record = useCallStore(selectActiveRecord);
  if (!record) return null;

  const { common, history, home } = MESSAGES;
  const eventCount = getTimeline(record.events).length;
  const detail = joinDetails(record.call.label, history.formatEventCount(eventCount));

  return (
    <Touchable
      aria-label={`${common.callInProgress}, ${detail}, ${home.returnToCall}`}
      onPress={openActiveCall}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.statusDot} />
        <AppText variant="control" color="green" isFixedSlot style={styles.filling}>
          {common.callInProgress}
        </AppText>
        <CprCountdown />
      </View>
      <View style={styles.row}>
        <CallTimer call={record.call} style={styles.filling} />
        <AppText variant="control" color="green" isFixedSlot>
          {home.returnToCall}
        </AppText>
        <Icon name="chevron-forward" color="green" />
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {detail}
      </AppText>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: {
      ...getTintStyle(palette, 'green'),
      gap: 2,
      paddingHorizontal: 18,
      paddingVertical: SPACING.medium,
      borderRadius: RADIUS.dialog,
      borderWidth: BORDER_WIDTH,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
    statusDot: {
      width: 10,
      height: 10,
      marginRight: SPACING.tiny,
      borderRadius: 5,
      backgroundColor: palette.tones.green.foreground,
    },
    filling: { flex: 1 },
  });
