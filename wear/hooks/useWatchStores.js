import { useStore } from 'zustand';

import { useStores } from '../../src/hooks/useStores';

export function useEndpointStore(selector) {
  return useStore(useStores().endpoint, selector);
}

export function useTapStore(selector) {
  return useStore(useStores().taps, selector);
}
