import { SCREEN_NAMES } from '../../../constants';
import useConfirmEndCall from '../../../hooks/useConfirmEndCall';
import useOverlays from '../../../hooks/useOverlays';
import { useSyncStore } from '../../../hooks/useStores';
import { formatError, MESSAGES } from '../../../i18n';

/** Returns the answers to a parallelCall notice that keep the two calls separate. */
export default function useParallelCallChoices(notice, navigation) {
  const { endDialog } = MESSAGES.watch;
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

  function confirmEndWatchCall(message = endDialog.watchOnly) {
    showDialog({
      icon: 'stop-circle-outline',
      title: endDialog.watchTitle,
      message,
      confirmLabel: MESSAGES.activeCall.endCall,
      isDestructive: true,
      onConfirm: () => dismissNotice(notice),
    });
  }

  /** Ends the call that started first, after a confirmation. The other continues. */
  function continueLaterCall(watchEntry, phoneEntry) {
    if (phoneEntry?.status !== 'active') {
      continueWatchCall();
    } else if (phoneEntry.startedAt <= watchEntry.startedAt) {
      confirmEndCall({
        title: endDialog.phoneTitle,
        message: endDialog.phoneFirst,
        onEnded: continueWatchCall,
      });
    } else {
      confirmEndWatchCall(endDialog.watchFirst);
    }
  }

  return { confirmEndWatchCall, continueLaterCall };
}
