import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '../constants';
import useStyleSheet from '../hooks/useStyleSheet';

export default function Card({ isPadded = true, style, ...viewProps }) {
  const styles = useStyleSheet(createStyles);
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const createStyles = (palette) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    padded: { padding: SPACING.page },
  });
