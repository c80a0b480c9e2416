import { useEndpointStore } from '../hooks/useWatchStores';
import { WATCH_MESSAGES } from '../messages';
import WatchText from './WatchText';

/** Never reports a failure: a user who reads "failed" taps again and logs the event twice. */
export default function LinkStatus() {
  const pendingCount = useEndpointStore((state) => state.display.pendingCount);
  const isReachable = useEndpointStore((state) => state.isReachable);
  const reachability = isReachable
    ? WATCH_MESSAGES.phoneReachable
    : WATCH_MESSAGES.phoneUnreachable;

  return (
    <WatchText color={pendingCount > 0 ? 'amber' : 'onSurfaceMuted'}>
      {pendingCount > 0 ? WATCH_MESSAGES.formatPendingCount(pendingCount) : reachability}
    </WatchText>
  );
}
