import { useCallback, useEffect, useState } from 'react';

import { useEndpointStore } from './useWatchStores';

/** Runs the watch endpoint while the caller is mounted. */
export default function useEndpointLaunch() {
  const startEndpoint = useEndpointStore((state) => state.start);
  const stopEndpoint = useEndpointStore((state) => state.stop);
  const isLoaded = useEndpointStore((state) => state.isLoaded);
  const [hasReadFailed, setHasReadFailed] = useState(false);

  const launchEndpoint = useCallback(() => {
    startEndpoint().catch(() => setHasReadFailed(true));
  }, [startEndpoint]);

  useEffect(() => {
    launchEndpoint();
    return stopEndpoint;
  }, [launchEndpoint, stopEndpoint]);

  return { isLoaded, hasReadFailed, retryLaunch: launchEndpoint };
}
