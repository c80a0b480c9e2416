import { useNavigation } from '@react-navigation/native';

import { createCprDraft } from '../../../domain/cpr/drafts';
import useConfirmEndCall from '../../../hooks/useConfirmEndCall';
import useLogEvent from '../../../hooks/useLogEvent';
import useOpenActiveCall from '../../../hooks/useOpenActiveCall';
import { useStores } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';

/**
 * Returns `{ startCall, startCardiacArrest }`, which take tapTimeMs. Home loses focus on the first
 * tap, so the focus checks make a double tap start one call and ask nothing.
 */
export default function useStartCall() {
  const navigation = useNavigation();
  const { calls, config } = useStores();
  const confirmEndCall = useConfirmEndCall();
  const logEvent = useLogEvent();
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
    const { cycleSeconds } = config.getState().settings;
    calls.getState().startCall(tapTimeMs);
    logEvent(createCprDraft('start', { cycleSeconds }), tapTimeMs);
    openActiveCall();
  }

  return { startCall, startCardiacArrest };
}
