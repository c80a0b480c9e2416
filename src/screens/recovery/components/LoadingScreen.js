import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Logo } from '../../../components';
import { SPACING } from '../../../constants';
import usePalette from '../../../hooks/usePalette';
import { MESSAGES } from '../../../i18n';

/** Equals the splash screen's imageWidth in app.json. */
const LOGO_SIZE = 112;

/** Continues the splash screen, so its logo is at the exact center. */
export default function LoadingScreen() {
  const palette = usePalette();

  return (
    <View style={styles.page}>
      <Logo size={LOGO_SIZE} />
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={MESSAGES.recovery.loading}
        color={palette.onSurfaceMuted}
        style={styles.indicator}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  indicator: { position: 'absolute', top: '50%', marginTop: LOGO_SIZE / 2 + SPACING.huge },
});
