import { useCallback, useEffect, useState } from 'react';

const RETENTION_TIMEOUT_MS = 1000;

/**
 * Returns the ids of rows that stay in the list although they no longer match the filter. Each
 * retainId restarts the timeout for all of them, so no row moves during a series of taps.
 */
export default function useRetainedIds() {
  const [retainedIds, setRetainedIds] = useState([]);
  const retainId = useCallback((eventId) => setRetainedIds((ids) => [...ids, eventId]), []);

  useEffect(() => {
    if (retainedIds.length === 0) return undefined;
    const timeoutId = setTimeout(() => setRetainedIds([]), RETENTION_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [retainedIds]);

  return { retainedIds, retainId };
}
