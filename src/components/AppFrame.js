import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_HEIGHT_THRESHOLD, MAX_CONTENT_WIDTH, SPACING } from '../constants';
import { FrameContext } from '../hooks/useFrame';
import useStyleSheet from '../hooks/useStyleSheet';

// The content width, divided by the font scale, below which two columns of text break words.
const MIN_TWO_COLUMN_WIDTH = 260;

/** The app's root view. It paints the page background and provides its size to useFrame. */
export default function AppFrame({ children }) {
  const styles = useStyleSheet(createStyles);
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const [{ width, height }, setSize] = useState(useSafeAreaFrame());

  const frame = useMemo(() => {
    const safeWidth = width - insets.left - insets.right;
    const contentWidth = Math.min(safeWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.page;
    return {
      height,
      contentWidth,
      isCompact: height - insets.top - insets.bottom < COMPACT_HEIGHT_THRESHOLD,
      isTextLarge: contentWidth / fontScale < MIN_TWO_COLUMN_WIDTH,
    };
  }, [width, height, insets, fontScale]);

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
