import { useEffect } from 'react';

import { useSyncStore } from './useStores';

/** Exchanges messages with the watch while mounted. Mount it once, after launch. */
export default function useWatchSync() {
  const connect = useSyncStore((state) => state.connect);
  useEffect(() => connect(), [connect]);
}
