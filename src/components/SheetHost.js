import { StyleSheet, View } from 'react-native';

import { useOverlayStore } from '../hooks/useStores';
import useTimeout from '../hooks/useTimeout';
import { SHEET_ANIMATION_MS, SheetContext } from './sheetContext';

/**
 * Mounts the open sheet until it has animated out. A closing sheet also captures the touches that were
 * queued before it closed, so Save runs once however busy the JavaScript thread was.
 */
export default function SheetHost() {
  const sheet = useOverlayStore((state) => state.sheet);
  const removeSheet = useOverlayStore((state) => state.removeSheet);
  const isClosing = Boolean(sheet?.isClosing);

  useTimeout(isClosing, SHEET_ANIMATION_MS, removeSheet);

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
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'box-only' },
});
