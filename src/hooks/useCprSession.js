import { selectActiveRecord } from '../store/selectors';
import { useCallStore } from './useStores';

/** Returns the CprSession of the active call, or null. Other events do not change its identity. */
export default function useCprSession() {
  return useCallStore((state) => selectActiveRecord(state)?.cprSession ?? null);
}
