import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants';
import usePalette from '../hooks/usePalette';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({ label, icon, tone = 'slate', style }) {
  const backgroundColor = usePalette().tones[tone].tint;

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="captionStrong" color={tone} isFixedSlot style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { fontSize: 12 },
});
