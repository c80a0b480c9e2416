import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../constants';
import useAnnouncement from '../hooks/useAnnouncement';
import useBackHandler from '../hooks/useBackHandler';
import useStyleSheet from '../hooks/useStyleSheet';
import AppText from './AppText';
import Card from './Card';
import FadeIn from './FadeIn';
import IconTile from './IconTile';

/**
 * A card over the whole app, with `actions` in a row. Android's back action calls `onDismiss`;
 * without it the dialog blocks.
 */
export default function Dialog({ icon, tone, title, message, actions, onDismiss, children }) {
  const styles = useStyleSheet(createStyles);
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom, SPACING.large);

  useAnnouncement(title);
  useBackHandler(() => onDismiss?.());
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <FadeIn style={[StyleSheet.absoluteFill, styles.backdrop, { paddingVertical }]}>
      <Card
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={styles.card}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={tone} size={52} />
          <AppText variant="title" role="heading" isCentered style={styles.stretched}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="onSurfaceVariant" isCentered style={styles.stretched}>
              {message}
            </AppText>
          )}
          {children && <View style={styles.stretched}>{children}</View>}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
      </Card>
    </FadeIn>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    backdrop: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 24,
      backgroundColor: palette.backdrop,
    },
    card: {
      width: '100%',
      maxWidth: 400,
      flexShrink: 1,
      gap: 16,
      padding: SPACING.large,
      borderRadius: RADIUS.dialog,
    },
    content: { alignItems: 'center', gap: 10 },
    stretched: { alignSelf: 'stretch' },
    actions: { flexDirection: 'row', gap: SPACING.small },
  });
