import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, ErrorText, Notice } from '../../../components';
import { SPACING } from '../../../constants';
import useAnnouncement from '../../../hooks/useAnnouncement';

/** Shows `text`, which is `{ title, message, advice? }`, above the buttons in `children`. */
export default function RecoveryMessage({ icon, tone = 'amber', text, errorText, children }) {
  useAnnouncement(text.title);

  return (
    <View style={styles.container}>
      <ScrollView alwaysBounceVertical={false} tabIndex={0} contentContainerStyle={styles.content}>
        <EmptyState
          icon={icon}
          tone={tone}
          title={text.title}
          message={text.message}
          style={styles.explanation}
        />
        {Boolean(text.advice) && <Notice text={text.advice} tone="slate" />}
      </ScrollView>
      <ErrorText text={errorText} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.small },
  content: { flexGrow: 1, justifyContent: 'center' },
  explanation: { flexGrow: 0 },
});
