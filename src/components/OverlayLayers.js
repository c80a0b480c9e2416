import { StyleSheet, View } from 'react-native';

import { useLifecycleStore, useOverlayStore } from '../hooks/useStores';
import ConfirmationDialog from './ConfirmationDialog';
import DoubleTapBlocker from './DoubleTapBlocker';
import MessageHost from './MessageHost';
import SheetHost from './SheetHost';

/**
 * Stacks the sheet, the dialog and the message over `children`, and hides each covered layer from
 * screen readers. They are plain views, because iOS does not present a second sibling Modal.
 */
export default function OverlayLayers({ children }) {
  const openSheet = useOverlayStore(({ sheet }) => (sheet?.isClosing ? null : sheet));
  const dialog = useOverlayStore((state) => state.dialog);
  const closeDialog = useOverlayStore((state) => state.closeDialog);
  const hasSaveError = useLifecycleStore((state) => state.hasSaveError);

  return (
    <Layer isCovered={hasSaveError}>
      <Layer isCovered={dialog !== null}>
        <Layer isCovered={openSheet !== null}>{children}</Layer>
        <SheetHost />
      </Layer>
      {dialog && <ConfirmationDialog {...dialog} onClose={closeDialog} />}
      <MessageHost />
      <DoubleTapBlocker topOverlay={hasSaveError ? 'saveError' : (dialog ?? openSheet)} />
    </Layer>
  );
}

// collapsable={false} keeps the native hierarchy stable when aria-hidden changes.
function Layer({ isCovered, children }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
