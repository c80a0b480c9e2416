import { StyleSheet, View } from 'react-native';

import { SPACING, TARGET_SIZE } from '../constants';
import AppText from './AppText';

/** `leading`, then the title and subtitle (or `children` in their position), then `actions`. */
export default function HeaderRow({ leading, title, subtitle, actions, children }) {
  return (
    <View style={styles.row}>
      {leading}
      {children ?? (
        <View style={[styles.titles, leading && styles.indented]}>
          <AppText variant="title" role="heading" numberOfLines={2} isFixedSlot>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="onSurfaceMuted" isFixedSlot>
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: TARGET_SIZE.regular,
  },
  titles: { flex: 1 },
  indented: { paddingLeft: SPACING.tiny },
});
