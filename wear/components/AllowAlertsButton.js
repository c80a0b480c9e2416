import { usePermissionStore } from '../../src/hooks/useStores';
import { WATCH_MESSAGES } from '../messages';
import PillButton from './PillButton';

/**
 * Renders `fallback` unless the notification permission is missing. The watch never prompts by
 * itself, because the phone may be in a call that the watch has not received yet.
 */
export default function AllowAlertsButton({ fallback = null }) {
  const permission = usePermissionStore((state) => state.notificationPermission);
  const requestPermission = usePermissionStore((state) => state.requestNotificationPermission);

  if (permission === null || permission.isGranted) return fallback;
  return (
    <PillButton
      label={WATCH_MESSAGES.allowAlerts}
      tone="amber"
      textVariant="captionStrong"
      onPress={requestPermission}
    />
  );
}
