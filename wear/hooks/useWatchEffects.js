import { useEffect } from 'react';

import { isArrestOngoing } from '../../src/domain/cpr/session';
import { getElapsedMs } from '../../src/domain/time';
import useClockTick from '../../src/hooks/useClockTick';
import useCprCues from '../../src/hooks/useCprCues';
import useCprNotifications from '../../src/hooks/useCprNotifications';
import useKeepAwake from '../../src/hooks/useKeepAwake';
import useServices from '../../src/hooks/useServices';
import { usePermissionStore } from '../../src/hooks/useStores';
import { MESSAGES } from '../../src/i18n';
import { runBestEffort } from '../../src/services/runBestEffort';
import { useEndpointStore } from './useWatchStores';

// The watch has no audio service. In the foreground it vibrates, and the phone plays the sound.
const HAS_CUE_SOUND = false;

/** Runs everything that follows the call, whichever screen is visible. */
export default function useWatchEffects() {
  const { wearSystem } = useServices();
  const { call, cprSession, settings } = useEndpointStore((state) => state.display);

  useClockTick(cprSession);
  useCprCues(cprSession, HAS_CUE_SOUND);
  useCprNotifications(cprSession, settings?.soundOn ?? false);
  // Timers stop when the screen turns off, and with them the countdown and its cues.
  useKeepAwake(cprSession !== null && isArrestOngoing(cprSession));
  useOngoingActivity(call?.startedAt ?? null);
  useForegroundRefresh();

  useEffect(() => {
    runBestEffort(() => wearSystem.enableRotaryScrolling());
  }, [wearSystem]);
}

/** Has no cleanup, because the indicator must outlast the activity that it reopens. */
function useOngoingActivity(callStartedAt) {
  const { clock, wearSystem } = useServices();
  const isPermitted = usePermissionStore((state) => state.notificationPermission?.isGranted);

  useEffect(() => {
    if (callStartedAt === null) {
      runBestEffort(() => wearSystem.hideOngoingActivity());
    } else if (isPermitted) {
      const title = MESSAGES.common.callInProgress;
      const elapsedMs = getElapsedMs(callStartedAt, clock.getNowMs());
      runBestEffort(() => wearSystem.showOngoingActivity({ title, elapsedMs }));
    }
  }, [callStartedAt, clock, isPermitted, wearSystem]);
}

function useForegroundRefresh() {
  const { appState } = useServices();
  const refreshEndpoint = useEndpointStore((state) => state.refresh);
  const refreshPermission = usePermissionStore((state) => state.refreshNotificationPermission);

  useEffect(() => {
    refreshPermission();
    return appState.subscribe((isActive) => {
      if (!isActive) return;
      refreshEndpoint();
      refreshPermission();
    });
  }, [appState, refreshEndpoint, refreshPermission]);
}
