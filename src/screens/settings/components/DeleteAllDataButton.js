import { Button } from '../../../components';
import useOverlays from '../../../hooks/useOverlays';
import { useCallStore, useLifecycleStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { selectHasActiveCall } from '../../../store/selectors';

export default function DeleteAllDataButton() {
  const { settings } = MESSAGES;
  const { showDialog, showMessage } = useOverlays();
  const hasActiveCall = useCallStore(selectHasActiveCall);
  const deleteAllData = useLifecycleStore((state) => state.deleteAllData);

  function confirmDeletion() {
    showDialog({
      ...settings.deleteAllDialog,
      icon: 'trash-outline',
      notice: hasActiveCall ? settings.activeCallWarning : null,
      noticeIcon: 'warning-outline',
      isDestructive: true,
      onConfirm() {
        deleteAllData();
        showMessage(settings.allDataDeleted, 'success');
      },
    });
  }

  return (
    <Button
      label={settings.deleteAllData}
      icon="trash-outline"
      variant="tinted"
      tone="red"
      onPress={confirmDeletion}
    />
  );
}
