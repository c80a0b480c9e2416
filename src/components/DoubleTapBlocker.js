import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../domain/limits';

/**
 * Covers the app for DOUBLE_TAP_INTERVAL_MS after `topOverlay` changes identity. Otherwise the
 * second touch of a double tap reaches whatever has appeared there: Delete, Undo or a grid button.
 */
export default function DoubleTapBlocker({ topOverlay }) {
  const [unblockedOverlay, setUnblockedOverlay] = useState(topOverlay);
  const isBlocking = topOverlay !== unblockedOverlay;

  useEffect(() => {
    if (!isBlocking) return undefined;
    const timeoutId = setTimeout(() => setUnblockedOverlay(topOverlay), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isBlocking, topOverlay]);

  return isBlocking ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
