import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '../../../components';
import { SPACING } from '../../../constants';
import useAnnouncement from '../../../hooks/useAnnouncement';

/** Up to two lines of warning that fit the prompt slot. `children` are its buttons. */
export default function WarningRow({ text, children }) {
  useAnnouncement(text);

  return (
    <View style={styles.row}>
      <Icon name="warning-outline" size={22} color="amber" />
      <AppText
        variant="captionStrong"
        color="amber"
        numberOfLines={2}
        adjustsFontSizeToFit
        isFixedSlot
        style={styles.text}
      >
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flex: 1 },
});
