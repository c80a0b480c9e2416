import { isArrestOngoing } from '../domain/cpr/session';
import { getRunningInfusions } from '../domain/medications/infusions';
import { MESSAGES } from '../i18n';
import { selectActiveRecord } from '../store/selectors';
import { useStores } from './useStores';

/**
 * Returns `({ title, message, confirmLabel, onEnded }) => void`, which asks before it ends the
 * active call and names what is still running. `onEnded` receives the ended call's id.
 */
export default function useConfirmEndCall() {
  const { calls, overlays } = useStores();

  return function confirmEndCall({ onEnded, ...dialogTexts }) {
    const { call, events, cprSession } = selectActiveRecord(calls.getState());
    const isCprInProgress = isArrestOngoing(cprSession);
    const runningNames = [
      ...(isCprInProgress ? [MESSAGES.common.categories.cpr] : []),
      ...getRunningInfusions(events).map((infusion) => infusion.drugName),
    ];

    overlays.getState().showDialog({
      icon: 'stop-circle-outline',
      title: MESSAGES.activeCall.endCallTitle,
      message: MESSAGES.activeCall.endCallMessage,
      notice: runningNames.length > 0 ? MESSAGES.activeCall.formatStillRunning(runningNames) : null,
      noticeIcon: isCprInProgress ? 'heart-outline' : 'water-outline',
      confirmLabel: MESSAGES.activeCall.endCall,
      isDestructive: true,
      ...dialogTexts,
      onConfirm() {
        calls.getState().endCall();
        onEnded(call.id);
      },
    });
  };
}
