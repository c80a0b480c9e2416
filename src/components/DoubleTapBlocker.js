import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../domain/limits';
import { useStores } from '../hooks/useStores';

/**
 * Covers the app for DOUBLE_TAP_INTERVAL_MS after a sheet or dialog opens or closes. Otherwise the
 * second touch of a double tap reaches whatever has appeared there: Delete, Undo or a grid button.
 */
export default function DoubleTapBlocker() {
  const { overlays } = useStores();
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => {
    let timeoutId;
    const unsubscribe = overlays.subscribe((state, previous) => {
      if (getTopOverlay(state) === getTopOverlay(previous)) return;
      setIsBlocking(true);
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [overlays]);

  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

function getTopOverlay({ dialog, sheet }) {
  return dialog ?? (sheet?.isClosing ? null : sheet);
}
