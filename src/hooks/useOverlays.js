import { useShallow } from 'zustand/react/shallow';

import { useOverlayStore } from './useStores';

function selectActions({ openSheet, closeSheet, showDialog, showMessage }) {
  return { openSheet, closeSheet, showDialog, showMessage };
}

/** Returns the overlay actions, whose identities never change. */
export default function useOverlays() {
  return useOverlayStore(useShallow(selectActions));
}
