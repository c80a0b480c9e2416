import { useCallback, useState } from 'react';
import useTimeout from '../../../hooks/useTimeout';

const RETENTION_TIMEOUT_MS = 1000;

/**
 * Returns the ids of rows that stay in the list although they no longer match the filter. Each
 * retainId restarts the timeout for all of them, so no row moves during a series of taps.
 */
export default function useRetainedIds() {
  const [retainedIds, setRetainedIds] = useState([]);
  const retainId = useCallback((eventId) => setRetainedIds((ids) => [...ids, eventId]), []);

  useTimeout(retainedIds.length > 0 && retainedIds, RETENTION_TIMEOUT_MS, () => setRetainedIds([]));

  return { retainedIds, retainId };
}
