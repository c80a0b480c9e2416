import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { SPACING } from '../../../constants';
import useOverlays from '../../../hooks/useOverlays';
import { useCallStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import AddEventSheet from './AddEventSheet';

const TEXT = MESSAGES.review;

export default function TimelineActions({ callId, shownEvents }) {
  const { openSheet, showDialog } = useOverlays();
  const setDocumented = useCallStore((state) => state.setDocumented);
  const undocumentedIds = shownEvents.filter((event) => !event.documented).map(({ id }) => id);

  // An event that arrives while the dialog is open was not shown, so it stays undocumented.
  function confirmMarkAll() {
    showDialog({
      icon: 'checkmark-done',
      tone: 'green',
      title: TEXT.markAll.formatTitle(undocumentedIds.length),
      message: TEXT.markAll.message,
      confirmLabel: TEXT.markAll.confirm,
      onConfirm: () => setDocumented(callId, undocumentedIds, true),
    });
  }

  return (
    <View style={styles.actions}>
      <Button
        label={TEXT.addEvent.action}
        icon="add"
        variant="outlined"
        size="regular"
        onPress={() => openSheet(AddEventSheet, { callId })}
        style={styles.action}
      />
      <Button
        label={TEXT.markAll.action}
        icon="checkmark-done"
        variant="outlined"
        size="regular"
        disabled={undocumentedIds.length === 0}
        onPress={confirmMarkAll}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.small },
  action: { flexGrow: 1, flexShrink: 1 },
});
