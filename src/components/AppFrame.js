import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_HEIGHT_THRESHOLD, MAX_CONTENT_WIDTH, SPACING } from '../constants';
import { FrameContext } from '../hooks/useFrame';
import useStyleSheet from '../hooks/useStyleSheet';

/** The app's root view. It paints the page background and provides its size to useFrame. */
export default function AppFrame({ children }) {
  const styles = useStyleSheet(createStyles);
  const insets = useSafeAreaInsets();
  const [{ width, height }, setSize] = useState(useSafeAreaFrame());

  const frame = useMemo(() => {
    const safeWidth = width - insets.left - insets.right;
    return {
      height,
      contentWidth: Math.min(safeWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.page,
      isCompact: height - insets.top - insets.bottom < COMPACT_HEIGHT_THRESHOLD,
    };
  }, [width, height, insets]);

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.frame}>
      <FrameContext value={frame}>{children}</FrameContext>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden', backgroundColor: palette.pageBackground },
  });
