import { useCallStore, useStores } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import RecoveryScreen from './RecoveryScreen';

/** `onReturn` mounts the screens again, which open on the active call if there is one. */
export default function CrashScreen({ onReturn }) {
  const { calls, overlays } = useStores();
  const isCallActive = useCallStore((state) => state.activeCallId !== null);
  const text = isCallActive ? MESSAGES.recovery.crashDuringCall : MESSAGES.recovery.crash;

  // An open sheet or dialog may be what failed to render.
  function returnToApp() {
    overlays.setState(overlays.getInitialState());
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
