import { useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CallTimer, Strip } from '../components';
import { SPACING } from '../constants';
import useFrame from '../hooks/useFrame';
import useOpenActiveCall from '../hooks/useOpenActiveCall';
import { useCallStore } from '../hooks/useStores';
import { MESSAGES } from '../i18n';
import CprCountdown from '../screens/cpr/CprCountdown';
import { selectActiveCall } from '../store/selectors';

/** Wraps every screen but Home and Active Call: the compact call banner and keyboard avoidance. */
export default function SecondaryScreenLayout({ children }) {
  const call = useCallStore(selectActiveCall);
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => (call ? { ...insets, top: 0 } : insets), [call, insets]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layout}>
      {call && <CompactCallBanner call={call} topInset={insets.top} />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

function CompactCallBanner({ call, topInset }) {
  const openActiveCall = useOpenActiveCall();
  const width = useFrame().contentWidth;

  return (
    <View style={[styles.banner, { width, paddingTop: Math.max(topInset, SPACING.small) }]}>
      <Strip
        icon="radio-button-on"
        tone="green"
        text={MESSAGES.common.callInProgress}
        trailing={
          <>
            <CprCountdown />
            <CallTimer call={call} variant="action" color="green" />
          </>
        }
        onPress={openActiveCall}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  banner: { alignSelf: 'center' },
});
