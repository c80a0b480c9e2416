import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import AppText from './AppText';

/** A heading in capitals. `trailing` is an element at the end of its line. */
export default function SectionLabel({ label, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="sectionLabel" color="onSurfaceMuted" role="heading" style={styles.label}>
        {label}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  label: { flex: 1 },
});
