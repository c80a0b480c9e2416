import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useFrame from '../hooks/useFrame';
import { useOverlayStore } from '../hooks/useStores';
import Snackbar from './Snackbar';

const MESSAGE_TIMEOUT_MS = 5000;

// Clears the row of actions at the bottom of each screen.
const FOOTER_CLEARANCE = 80;

/** Shows the message of showMessage. Touches pass through it. */
export default function MessageHost() {
  const message = useOverlayStore((state) => state.message);
  const clearMessage = useOverlayStore((state) => state.clearMessage);
  const insets = useSafeAreaInsets();
  const { contentWidth } = useFrame();

  useEffect(() => {
    if (!message) return undefined;
    const timeoutId = setTimeout(clearMessage, MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [message, clearMessage]);

  if (!message) return null;

  return (
    <View style={[styles.host, { width: contentWidth, bottom: insets.bottom + FOOTER_CLEARANCE }]}>
      <Snackbar severity={message.severity} title={message.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', alignSelf: 'center', pointerEvents: 'none' },
});
