import { SCREEN_NAMES } from '../../../constants';
import useOverlays from '../../../hooks/useOverlays';
import { useSyncStore } from '../../../hooks/useStores';
import { formatError, MESSAGES } from '../../../i18n';

/** Returns a function that asks before it merges the calls of two IndexEntries. */
export default function useConfirmMerge(navigation) {
  const { merge } = MESSAGES.watch;
  const mergeCalls = useSyncStore((state) => state.mergeCalls);
  const { closeSheet, showDialog, showMessage } = useOverlays();

  return function confirmMerge({ source, target, isSourceRunning = source.status === 'active' }) {
    async function applyMerge() {
      const { error } = await mergeCalls(source.id, target.id);
      if (error) {
        showMessage(formatError(error), 'error');
        return;
      }
      closeSheet();
      // Active Call has nothing to show once its call is merged into an ended one.
      if (source.status === 'active') navigation.popTo(SCREEN_NAMES.home);
      showMessage(merge.formatDone(target.label), 'success');
    }

    showDialog({
      icon: 'git-merge-outline',
      title: merge.formatTitle(target.label),
      message: merge.message,
      notice: isSourceRunning && target.status === 'ended' ? merge.endsRunningCall : null,
      confirmLabel: merge.confirm,
      onConfirm: applyMerge,
    });
  };
}
