import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { BORDER_WIDTH, getTintStyle, RADIUS, SPACING, TARGET_SIZE } from '../../../constants';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';

export default function CardiacArrestButton({ onPress }) {
  const styles = useStyleSheet(createStyles);
  const { cardiacArrest, cardiacArrestDetail } = MESSAGES.home;

  return (
    <Touchable
      aria-label={`${cardiacArrest}, ${cardiacArrestDetail}`}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="heart" size={28} color="red" />
      <View style={styles.texts}>
        <AppText variant="tile" isFixedSlot>
          {cardiacArrest}
        </AppText>
        <AppText variant="captionStrong" color="red" isFixedSlot>
          {cardiacArrestDetail}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      ...getTintStyle(palette, 'red'),
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.medium,
      minHeight: TARGET_SIZE.gloved,
      paddingHorizontal: SPACING.page,
      paddingVertical: SPACING.medium,
      borderRadius: RADIUS.card,
      borderWidth: BORDER_WIDTH,
    },
    texts: { flex: 1 },
  });
