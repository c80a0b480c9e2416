import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../domain/limits';
import { useOverlayStore } from '../hooks/useStores';
import { SheetContext } from './sheetContext';

/**
 * Mounts the open sheet. A closing sheet consumes touches for DOUBLE_TAP_INTERVAL_MS, so a double
 * tap on Save neither saves twice nor reaches Undo, which lies under it.
 */
export default function SheetHost() {
  const sheet = useOverlayStore((state) => state.sheet);
  const removeSheet = useOverlayStore((state) => state.removeSheet);
  const isClosing = Boolean(sheet?.isClosing);

  useEffect(() => {
    if (!isClosing) return undefined;
    const timeoutId = setTimeout(removeSheet, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing, removeSheet]);

  if (!sheet) return null;

  return (
    <View
      key={sheet.key}
      aria-hidden={isClosing}
      onStartShouldSetResponderCapture={() => isClosing}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
    >
      <SheetContext value={sheet}>
        <sheet.Component {...sheet.props} />
      </SheetContext>
      {isClosing && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'box-only' },
});
