import { StyleSheet, View } from 'react-native';

import { Button, Dialog, ErrorText, Notice } from '../../components';
import { SPACING, TARGET_SIZE } from '../../constants';
import { useLifecycleStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import CprCountdown from '../cpr/CprCountdown';

/** Blocks the app from a failed write until a retry succeeds. */
export default function SaveErrorOverlay() {
  const failureCount = useLifecycleStore((state) => state.saveFailureCount);
  const retrySave = useLifecycleStore((state) => state.retrySave);
  if (failureCount === 0) return null;

  const { saveError, retry, formatRetryFailure } = MESSAGES.recovery;
  return (
    <Dialog
      icon="warning-outline"
      tone="red"
      title={saveError.title}
      message={saveError.message}
      actions={<Button label={retry} icon="refresh" onPress={retrySave} style={styles.retry} />}
    >
      <View style={styles.details}>
        <CprCountdown variant="display" isCentered />
        <Notice text={saveError.advice} tone="slate" />
        <ErrorText text={formatRetryFailure(failureCount)} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.medium },
  retry: { flex: 1, minHeight: TARGET_SIZE.gloved },
});
