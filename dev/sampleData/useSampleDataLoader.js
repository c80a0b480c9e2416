import { useCallback, useEffect, useState } from 'react';

import { writeSampleData } from './writeSampleData';

/** The caller unmounts the app while `isLoading`, so that it relaunches over the new data. */
export default function useSampleDataLoader(services) {
  const [isLoading, setIsLoading] = useState(false);

  useEffect(() => {
    if (isLoading) writeSampleData(services).finally(() => setIsLoading(false));
  }, [isLoading, services]);

  return { isLoading, loadSampleData: useCallback(() => setIsLoading(true), []) };
}
