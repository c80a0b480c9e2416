import { StyleSheet, View } from 'react-native';

import { AppText, Button, DisclaimerStatements, Logo, ScreenContainer } from '../../components';
import { SPACING } from '../../constants';
import { toIsoString } from '../../domain/time';
import useFrame from '../../hooks/useFrame';
import { useCallStore, useConfigStore, usePermissionStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import { selectHasActiveCall } from '../../store/selectors';

export default function DisclaimerScreen() {
  const { isCompact } = useFrame();
  const hasActiveCall = useCallStore(selectHasActiveCall);
  const updateSettings = useConfigStore((state) => state.updateSettings);
  const promptPermission = usePermissionStore((state) => state.promptNotificationPermission);

  // The system prompt must never interrupt a call, which the watch can have started already.
  function acceptDisclaimer(tapTimeMs) {
    updateSettings({ disclaimerAcceptedAt: toIsoString(tapTimeMs) });
    if (!hasActiveCall) promptPermission();
  }

  return (
    <ScreenContainer
      isScrollable
      footer={<Button label={MESSAGES.disclaimer.accept} onPress={acceptDisclaimer} />}
    >
      <View style={[styles.content, { gap: isCompact ? SPACING.medium : SPACING.huge }]}>
        <View style={[styles.brand, { gap: isCompact ? SPACING.tiny : SPACING.medium }]}>
          <Logo size={isCompact ? 52 : 80} />
          <AppText variant="timer" role="heading" isFixedSlot>
            {MESSAGES.common.appName}
          </AppText>
          <AppText color="onSurfaceVariant" isCentered>
            {MESSAGES.disclaimer.tagline}
          </AppText>
        </View>
        <DisclaimerStatements />
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center' },
});
