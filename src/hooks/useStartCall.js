import { useNavigation } from '@react-navigation/native';
import { MESSAGES } from '../i18n';
import useConfirmEndCall from './useConfirmEndCall';
import useLogCprAction from './useLogCprAction';
import useOpenActiveCall from './useOpenActiveCall';
import { useStores } from './useStores';

/**
 * Returns `{ startCall, startCardiacArrest }`, which take tapTimeMs. Home loses focus on the first
 * tap, so the focus checks make a double tap start one call and ask nothing.
 */
export default function useStartCall() {
  const navigation = useNavigation();
  const { calls } = useStores();
  const confirmEndCall = useConfirmEndCall();
  const logCprAction = useLogCprAction();
  const openActiveCall = useOpenActiveCall();

  function openNewCall(startedAtMs) {
    calls.getState().startCall(startedAtMs);
    openActiveCall();
  }

  function startCall(tapTimeMs) {
    if (!navigation.isFocused()) return;
    if (calls.getState().activeCallId === null) {
      openNewCall(tapTimeMs);
    } else {
      // The new call starts when the current one ends, not at tapTimeMs, so they do not overlap.
      confirmEndCall({ ...MESSAGES.home.endCurrentCall, onEnded: () => openNewCall() });
    }
  }

  function startCardiacArrest(tapTimeMs) {
    if (!navigation.isFocused()) return;
    calls.getState().startCall(tapTimeMs);
    logCprAction('start', tapTimeMs);
    openActiveCall();
  }

  return { startCall, startCardiacArrest };
}
