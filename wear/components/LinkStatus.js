import { useEndpointStore } from '../hooks/useWatchStores';
import { WATCH_MESSAGES } from '../messages';
import WatchText from './WatchText';

/** Never reports a failure: a user who reads "failed" taps again and logs the event twice. */
export default function LinkStatus() {
  const waitingCount = useEndpointStore((state) => state.display.waitingCount);
  const isReachable = useEndpointStore((state) => state.isReachable);
  const reachability = isReachable
    ? WATCH_MESSAGES.phoneReachable
    : WATCH_MESSAGES.phoneUnreachable;

  return (
    <WatchText color={waitingCount > 0 ? 'amber' : 'onSurfaceMuted'}>
      {waitingCount > 0 ? WATCH_MESSAGES.formatWaitingCount(waitingCount) : reachability}
    </WatchText>
  );
}
