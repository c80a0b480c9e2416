import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ScreenContainer, ScreenHeader } from '../../components';
import usePalette from '../../hooks/usePalette';
import { MESSAGES } from '../../i18n';
import UnreadableCall from '../recovery/UnreadableCall';
import CallReview from './components/CallReview';
import useOpenedCall from './hooks/useOpenedCall';

export default function CallReviewScreen({ navigation, route }) {
  const { callId } = route.params;
  const palette = usePalette();
  const { record, status, retryOpen } = useOpenedCall(callId);

  // goBack closes the top screen, so a covered review waits until it has the focus.
  useFocusEffect(
    useCallback(() => {
      if (status === 'removed') navigation.goBack();
    }, [navigation, status]),
  );

  if (status === 'open') return <CallReview key={callId} record={record} />;

  return (
    <ScreenContainer header={<ScreenHeader title={MESSAGES.review.title} />} isScrollable>
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={palette.tones.orange.foreground}
          aria-label={MESSAGES.review.loading}
          style={styles.spinner}
        />
      )}
      {status === 'unreadable' && <UnreadableCall callId={callId} onRetry={retryOpen} />}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
