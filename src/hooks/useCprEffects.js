import { useEffect } from 'react';

import { getCycleEndMs } from '../domain/cpr/session';
import { runBestEffort } from '../services/runBestEffort';
import useClockTick from './useClockTick';
import useCprCues from './useCprCues';
import useCprMetronome from './useCprMetronome';
import useCprNotifications from './useCprNotifications';
import useCprSession from './useCprSession';
import useServices from './useServices';
import { useCallStore, useConfigStore, usePermissionStore } from './useStores';
import useTickListener from './useTickListener';

/**
 * Runs the clock tick and everything that follows the active call's CPR session, whichever screen
 * is visible. The caller re-renders when the session or the settings change.
 */
export default function useCprEffects() {
  const { audio } = useServices();
  const session = useCprSession();
  const { soundOn, metronomeOn, metronomeBpm } = useConfigStore((state) => state.settings);
  const logDueCycleEnds = useCallStore((state) => state.logDueCycleEnds);
  const isRunning = session?.state === 'running';

  useClockTick(session);
  useCprCues(session, soundOn);
  useCprMetronome(isRunning && soundOn && metronomeOn ? metronomeBpm : null);
  useCprNotifications(session, soundOn);
  usePermissionRefresh();

  useTickListener((nowMs, previousMs) => {
    const hasClockMovedBack = nowMs < previousMs;
    if (isRunning && (nowMs >= getCycleEndMs(session) || hasClockMovedBack)) logDueCycleEnds();
  });

  useEffect(() => {
    if (isRunning && soundOn) runBestEffort(() => audio.prepare());
  }, [audio, isRunning, soundOn]);
}

/** The user can change the permission in the system settings while the app is in the background. */
function usePermissionRefresh() {
  const { appState } = useServices();
  const refreshPermission = usePermissionStore((state) => state.refreshNotificationPermission);

  useEffect(() => {
    refreshPermission();
    return appState.subscribe((isActive) => {
      if (isActive) refreshPermission();
    });
  }, [appState, refreshPermission]);
}
