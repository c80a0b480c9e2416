import { StyleSheet, View } from 'react-native';

import { AppText, Button, Touchable } from '../../../components';
import { SPACING, TARGET_SIZE } from '../../../constants';

/**
 * A Meds tab row: drugName over `children`, which `onPress` makes one control, and a button whose
 * props are `action`.
 */
export default function DrugActionRow({ drugName, action, onPress, children }) {
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        <AppText variant="action">{drugName}</AppText>
        {children}
      </Touchable>
      <Button
        variant="outlined"
        size="regular"
        aria-label={[action.label, action.detail, drugName].filter(Boolean).join(' ')}
        style={styles.action}
        {...action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.small,
  },
  summary: { flex: 1, justifyContent: 'center', minHeight: TARGET_SIZE.large },
  action: {
    minWidth: 112,
    maxWidth: '48%',
    minHeight: TARGET_SIZE.large,
    paddingHorizontal: SPACING.small,
  },
});
