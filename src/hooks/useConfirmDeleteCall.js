import { formatError, MESSAGES } from '../i18n';
import { useStores } from './useStores';

/** Returns `(entry) => void`, which asks before it deletes the call of an IndexEntry. */
export default function useConfirmDeleteCall() {
  const { calls, overlays } = useStores();

  return function confirmDeleteCall({ id, label, eventCount, documentedCount }) {
    const { history, recovery } = MESSAGES;
    const { showDialog, showMessage } = overlays.getState();
    const undocumentedCount = eventCount - documentedCount;

    showDialog({
      icon: 'trash-outline',
      title: label ? history.formatDeleteTitle(label) : recovery.unreadableCall.deletion.title,
      message: history.deleteMessage,
      notice: undocumentedCount > 0 ? history.formatUndocumentedWarning(undocumentedCount) : null,
      noticeIcon: 'document-text-outline',
      confirmLabel: history.deleteCall,
      isDestructive: true,
      onConfirm() {
        const { error } = calls.getState().deleteCall(id);
        if (error) showMessage(formatError(error), 'error');
      },
    });
  };
}
