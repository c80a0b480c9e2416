import { useClockStore } from './useStores';

/** Returns the time of the latest clock tick. The caller re-renders every second, so keep it small. */
export default function useNowMs() {
  return useClockStore((state) => state.nowMs);
}
