import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Returns every store, to read or subscribe outside of rendering. */
export function useStores() {
  return useContext(StoresContext);
}

function createStoreHook(storeName) {
  return function useSelectedState(selector) {
    return useStore(useStores()[storeName], selector);
  };
}

export const useCallStore = createStoreHook('calls');
export const useClockStore = createStoreHook('clock');
export const useConfigStore = createStoreHook('config');
export const useHistoryStore = createStoreHook('history');
export const useLifecycleStore = createStoreHook('lifecycle');
export const useOverlayStore = createStoreHook('overlays');
export const usePermissionStore = createStoreHook('permissions');
export const useSyncStore = createStoreHook('sync');
