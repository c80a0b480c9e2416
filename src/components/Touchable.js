import { Pressable, StyleSheet } from 'react-native';

import useTapTime from '../hooks/useTapTime';

/**
 * The base of every control. `onPress` and `onLongPress` receive tapTimeMs, the time of
 * touch-down. Other props, such as `role` and `aria-*`, go to the Pressable.
 */
export default function Touchable({ onPress, onLongPress, disabled = false, style, ...props }) {
  const { recordTouchDown, recordRelease, takeTapTimeMs } = useTapTime();

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={recordTouchDown}
      onPressOut={recordRelease}
      onPress={() => onPress(takeTapTimeMs())}
      onLongPress={onLongPress && (() => onLongPress(takeTapTimeMs()))}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65, transform: [{ scale: 0.985 }] },
  disabled: { opacity: 0.4 },
});
