import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../constants';
import useFrame from '../hooks/useFrame';
import useKeyboardHeight from '../hooks/useKeyboardHeight';
import { useStores } from '../hooks/useStores';
import useStyleSheet from '../hooks/useStyleSheet';
import { SHEET_ANIMATION_MS, SheetContext } from './sheetContext';

const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };
const HANDLE_HEIGHT = 18;

/** The backdrop and the sliding panel of a Sheet, sized to fit above the keyboard. */
export default function SheetSurface({
  label,
  canDragToClose,
  onBackdropPress,
  onAccessibilityEscape,
  children,
}) {
  const styles = useStyleSheet(createStyles);
  const insets = useSafeAreaInsets();
  const { overlays } = useStores();
  const sheet = useContext(SheetContext);
  const { isClosing } = sheet;
  const sheetRef = useRef(null);
  const maxHeight = useFrame().height - insets.top - HANDLE_HEIGHT - useKeyboardHeight();
  const paddingBottom = Math.max(insets.bottom, SPACING.small);

  // The index runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheetRef.current.forceClose();
  }, [isClosing]);

  // The animation can report its end after another sheet has replaced this one.
  function closeIfCurrent() {
    const { sheet: currentSheet, closeSheet } = overlays.getState();
    if (currentSheet === sheet && !isClosing) closeSheet();
  }

  // BottomSheet can stay off screen when it mounts on a busy JavaScript thread
  // (gorhom/react-native-bottom-sheet#2721). Its transparent backdrop must not then block the app.
  function handleBackdropPress() {
    if (animatedIndex.get() === -1) closeIfCurrent();
    else onBackdropPress();
  }

  return (
    <>
      <Animated.View
        testID="sheet-backdrop"
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleBackdropPress}
        style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onAccessibilityEscape}
        style={styles.column}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top}
          // A finger that slips on a key in a moving cabin must not drag the sheet.
          enableContentPanningGesture={false}
          enablePanDownToClose={canDragToClose}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={closeIfCurrent}
        >
          <BottomSheetView style={[styles.content, { maxHeight, paddingBottom }]}>
            {children}
          </BottomSheetView>
        </BottomSheet>
      </View>
    </>
  );
}

function SheetBackground({ style }) {
  return <View style={[style, useStyleSheet(createStyles).background]} />;
}

function SheetHandle() {
  const styles = useStyleSheet(createStyles);

  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    backdrop: { backgroundColor: palette.backdrop },
    column: {
      flex: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      pointerEvents: 'box-none',
    },
    background: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderTopWidth: BORDER_WIDTH,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    handleBar: { width: 36, height: 4, borderRadius: 2, backgroundColor: palette.outlineStrong },
    content: { gap: SPACING.small },
  });
