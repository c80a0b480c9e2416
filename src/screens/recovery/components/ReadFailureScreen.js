import { useLifecycleStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { selectUnreadableKind } from '../../../store/lifecycleStore';
import RecoveryScreen from './RecoveryScreen';

const TEXT_BY_KIND = {
  config: MESSAGES.recovery.configReadFailure,
  call: MESSAGES.recovery.callReadFailure,
};

export default function ReadFailureScreen() {
  const kind = useLifecycleStore(selectUnreadableKind);
  const failureCount = useLifecycleStore((state) => state.launchFailureCount);
  const launch = useLifecycleStore((state) => state.launch);
  const launchWithoutKey = useLifecycleStore((state) => state.launchWithoutUnreadableKey);
  const text = TEXT_BY_KIND[kind] ?? MESSAGES.recovery.readFailure;
  const isDestructive = kind !== 'rebuildable';

  return (
    <RecoveryScreen
      icon="warning-outline"
      text={text}
      errorText={MESSAGES.recovery.formatRetryFailure(failureCount)}
      action={{ label: MESSAGES.recovery.retry, icon: 'refresh', onPress: launch }}
      fallback={kind && { ...text.fallback, isDestructive, onConfirm: launchWithoutKey }}
    />
  );
}
