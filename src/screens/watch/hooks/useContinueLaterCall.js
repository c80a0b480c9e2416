import { SCREEN_NAMES } from '../../../constants';
import useConfirmEndCall from '../../../hooks/useConfirmEndCall';
import useOverlays from '../../../hooks/useOverlays';
import { useSyncStore } from '../../../hooks/useStores';
import { formatError, MESSAGES } from '../../../i18n';

/**
 * Returns `(watchEntry, phoneEntry) => void`, which answers a parallelCall notice with "New
 * patient": after a confirmation, the call that started first ends and the other continues.
 */
export default function useContinueLaterCall(notice, navigation) {
  const activateWatchCall = useSyncStore((state) => state.activateWatchCall);
  const dismissNotice = useSyncStore((state) => state.dismissNotice);
  const { showDialog, showMessage } = useOverlays();
  const confirmEndCall = useConfirmEndCall();

  async function continueWatchCall() {
    const { error } = await activateWatchCall();
    if (!error) return;
    // Active Call has nothing to show, since the phone's call has ended.
    navigation.popTo(SCREEN_NAMES.home);
    showMessage(formatError(error), 'error');
  }

  return function continueLaterCall(watchEntry, phoneEntry) {
    if (phoneEntry?.status !== 'active') {
      continueWatchCall();
    } else if (phoneEntry.startedAt <= watchEntry.startedAt) {
      confirmEndCall({ ...MESSAGES.watch.endEarlier.phone, onEnded: continueWatchCall });
    } else {
      showDialog({
        ...MESSAGES.watch.endEarlier.watch,
        icon: 'stop-circle-outline',
        confirmLabel: MESSAGES.activeCall.endCall,
        isDestructive: true,
        onConfirm: () => dismissNotice(notice),
      });
    }
  };
}
