import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '../constants';
import useStyleSheet from '../hooks/useStyleSheet';

/**
 * A page inside the safe area, centered on a tablet. `header` and `footer` stay in view; the
 * children fill the rest, `gap` apart, and scroll if `isScrollable`.
 */
export default function ScreenContainer({
  header,
  footer,
  isScrollable = false,
  gap = SPACING.medium,
  children,
}) {
  const styles = useStyleSheet(createStyles);
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: Math.max(insets.top + SPACING.tiny, SPACING.small),
    paddingBottom: Math.max(insets.bottom, SPACING.small),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.page, safeAreaStyle, { gap }]}>
      {header && <View style={[styles.column, { gap }]}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          // On iOS, the bounce of content that fits would cancel a tap that slips.
          alwaysBounceVertical={false}
          tabIndex={0}
          style={styles.filling}
          contentContainerStyle={[styles.column, styles.scrollContent, { gap }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.filling, { gap }]}>{children}</View>
      )}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.pageBackground },
    column: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      paddingHorizontal: SPACING.page,
    },
    filling: { flex: 1 },
    scrollContent: { flexGrow: 1 },
    footer: { gap: SPACING.small },
  });
