import { StyleSheet, View } from 'react-native';

import { MESSAGES } from '../i18n';
import AppText from './AppText';
import Icon from './Icon';

/** The identifying-data reminder under a text input. */
export default function ReminderHint() {
  return (
    <View style={styles.row}>
      <Icon name="eye-off-outline" size={16} color="onSurfaceMuted" />
      <AppText variant="caption" color="onSurfaceMuted" style={styles.text}>
        {MESSAGES.common.reminder}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
