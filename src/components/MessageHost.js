import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants';
import useFrame from '../hooks/useFrame';
import { useOverlayStore } from '../hooks/useStores';
import useTimeout from '../hooks/useTimeout';
import Snackbar from './Snackbar';

const MESSAGE_TIMEOUT_MS = 5000;

/**
 * Shows the message of showMessage. Touches pass through it, and it covers the header, where it
 * hides no control that logs or documents an event.
 */
export default function MessageHost() {
  const message = useOverlayStore((state) => state.message);
  const clearMessage = useOverlayStore((state) => state.clearMessage);
  const insets = useSafeAreaInsets();
  const { contentWidth } = useFrame();

  useTimeout(message, MESSAGE_TIMEOUT_MS, clearMessage);

  if (!message) return null;

  return (
    <View style={[styles.host, { width: contentWidth, top: insets.top + SPACING.tiny }]}>
      <Snackbar severity={message.severity} title={message.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
