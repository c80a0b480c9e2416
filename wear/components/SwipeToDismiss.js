import { useMemo, useState } from 'react';
import { Animated, PanResponder, StyleSheet } from 'react-native';

import useServices from '../../src/hooks/useServices';
import { BACKGROUND_COLOR } from '../constants';

// Both distances exceed the slip of a gloved tap in a moving cabin.
const ACTIVATION_DISTANCE = 28;
const DISMISS_DISTANCE = 48;

/**
 * A full screen that calls `onDismiss` after a swipe to the right, the back gesture of Wear OS.
 * The default returns to the watch face. A new onDismiss function cancels a swipe in progress.
 */
export default function SwipeToDismiss({ onDismiss, children }) {
  const { wearSystem } = useServices();
  const [translateX] = useState(() => new Animated.Value(0));
  const dismissScreen = onDismiss ?? wearSystem.returnToWatchFace;

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (event, { dx, dy }) =>
          dx > ACTIVATION_DISTANCE && dx > 2 * Math.abs(dy),
        onPanResponderMove: (event, { dx }) => translateX.setValue(Math.max(0, dx)),
        onPanResponderEnd: () => translateX.setValue(0),
        onPanResponderRelease: (event, { dx }) => {
          if (dx > DISMISS_DISTANCE) dismissScreen();
        },
      }),
    [dismissScreen, translateX],
  );

  return (
    <Animated.View style={[styles.screen, { transform: [{ translateX }] }]} {...panHandlers}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, backgroundColor: BACKGROUND_COLOR },
});
