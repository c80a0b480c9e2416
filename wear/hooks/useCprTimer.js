import { getCprStatus } from '../../src/domain/cpr/session';
import useNowMs from '../../src/hooks/useNowMs';
import { getTimerDisplay } from '../../src/i18n/timerDisplay';
import { useEndpointStore } from './useWatchStores';

/** Returns the CPR status and its display at the latest tick. The caller re-renders every second. */
export default function useCprTimer() {
  const { cprSession, settings } = useEndpointStore((state) => state.display);
  const status = getCprStatus(cprSession, useNowMs());
  return { status, ...getTimerDisplay(status, settings.cycleSeconds) };
}
