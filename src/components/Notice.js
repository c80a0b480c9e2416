import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, getTintStyle, RADIUS, SPACING, TARGET_SIZE } from '../constants';
import usePalette from '../hooks/usePalette';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A tinted message that blocks nothing, with an optional action at its end. */
export default function Notice({
  text,
  icon = 'information-circle-outline',
  tone = 'amber',
  actionLabel,
  onAction,
  style,
}) {
  const palette = usePalette();

  return (
    <View style={[styles.notice, getTintStyle(palette, tone), style]}>
      <Icon name={icon} color={tone} />
      <AppText color={tone} style={styles.text}>
        {text}
      </AppText>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="control" color={tone} isFixedSlot>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
  },
  text: { flex: 1, paddingVertical: 10, fontSize: 14, lineHeight: 19, fontWeight: '500' },
  action: {
    minWidth: TARGET_SIZE.regular,
    minHeight: TARGET_SIZE.regular,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
