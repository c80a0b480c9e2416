import { useCallStore, useStores } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { selectHasActiveCall } from '../../../store/selectors';
import RecoveryScreen from './RecoveryScreen';

/** `onReturn` mounts the screens again, which open on the active call if there is one. */
export default function CrashScreen({ onReturn }) {
  const { calls, overlays } = useStores();
  const isCallActive = useCallStore(selectHasActiveCall);
  const text = isCallActive ? MESSAGES.recovery.crashDuringCall : MESSAGES.recovery.crash;

  function returnToApp() {
    // An open sheet or dialog may be what failed to render.
    overlays.setState(overlays.getInitialState());
    // Undo would appear under this button, where a double tap could remove an event.
    calls.getState().clearLastEntry();
    onReturn();
  }

  // For a call whose own screen keeps failing, which would otherwise block every later call.
  function endCall() {
    calls.getState().endCall();
    returnToApp();
  }

  return (
    <RecoveryScreen
      icon="alert-circle-outline"
      text={text}
      action={{ label: text.returnLabel, onPress: returnToApp }}
      fallback={isCallActive && { ...text.fallback, onConfirm: endCall }}
    />
  );
}
