import { useLifecycleStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { CONFIG_KEY, isCallKey } from '../../../storage/keys';
import RecoveryScreen from './RecoveryScreen';

export default function ReadFailureScreen() {
  const unreadableKey = useLifecycleStore((state) => state.unreadableKey);
  const failureCount = useLifecycleStore((state) => state.launchFailureCount);
  const launch = useLifecycleStore((state) => state.launch);
  const launchWithoutKey = useLifecycleStore((state) => state.launchWithoutUnreadableKey);
  const text = getFailureText(unreadableKey);

  return (
    <RecoveryScreen
      icon="warning-outline"
      text={text}
      errorText={MESSAGES.recovery.formatRetryFailure(failureCount)}
      action={{ label: MESSAGES.recovery.retry, icon: 'refresh', onPress: launch }}
      fallback={
        text.fallback && { ...text.fallback, isDestructive: true, onConfirm: launchWithoutKey }
      }
    />
  );
}

function getFailureText(unreadableKey) {
  if (unreadableKey === CONFIG_KEY) return MESSAGES.recovery.configReadFailure;
  if (unreadableKey !== null && isCallKey(unreadableKey)) return MESSAGES.recovery.callReadFailure;
  return MESSAGES.recovery.readFailure;
}
