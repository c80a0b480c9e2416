import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmationDialog, ScreenContainer } from '../../../components';
import RecoveryMessage from './RecoveryMessage';

/**
 * A page that replaces the app. `action` holds the props of its main Button. `fallback` is an
 * optional second action: `{ label, ...the props of its ConfirmationDialog }`. The page draws that
 * dialog itself, because the app's overlays are not mounted while it shows.
 */
export default function RecoveryScreen({ action, fallback, ...messageProps }) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <View aria-hidden={isConfirming} collapsable={false} style={styles.page}>
        <ScreenContainer>
          <RecoveryMessage {...messageProps}>
            {fallback && (
              <Button
                label={fallback.label}
                variant="outlined"
                onPress={() => setIsConfirming(true)}
              />
            )}
            {action && <Button {...action} />}
          </RecoveryMessage>
        </ScreenContainer>
      </View>
      {isConfirming && <ConfirmationDialog {...fallback} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
