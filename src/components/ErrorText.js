import { StyleSheet, View } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

/** Shows and announces `text`. Renders nothing without it. */
export default function ErrorText({ text }) {
  useAnnouncement(text);
  if (!text) return null;

  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle" size={17} color="red" />
      <AppText variant="captionStrong" color="red" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
