import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { RADIUS, SPACING } from '../../../constants';
import { getActiveLayout } from '../../../domain/config';
import { useConfigStore } from '../../../hooks/useStores';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';
import { joinDetails } from '../../../i18n/grammar';

export default function StartCallButton({ onPress }) {
  const styles = useStyleSheet(createStyles);
  const { name, buttonIds } = useConfigStore(getActiveLayout);
  const detail = joinDetails(name, MESSAGES.layouts.formatButtonCount(buttonIds.length));

  return (
    <Touchable
      aria-label={`${MESSAGES.home.startCall}, ${detail}`}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.iconCircle}>
        <Icon name="play" size={26} color="onFill" />
      </View>
      <View style={styles.texts}>
        <AppText variant="timer" color="onFill" isFixedSlot style={styles.title}>
          {MESSAGES.home.startCall}
        </AppText>
        <AppText variant="control" color="onFill" isFixedSlot>
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.page,
      minHeight: 104,
      padding: SPACING.page,
      borderRadius: RADIUS.dialog,
      backgroundColor: palette.accentFill,
    },
    iconCircle: {
      width: 56,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      paddingLeft: 3,
      borderRadius: 28,
      backgroundColor: palette.onFillOverlay,
    },
    texts: { flexShrink: 1 },
    title: { fontSize: 28 },
  });
