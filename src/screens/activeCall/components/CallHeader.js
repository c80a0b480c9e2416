import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, CallTimer, IconButton, ScreenHeader } from '../../../components';
import { SCREEN_NAMES, SPACING } from '../../../constants';
import { formatClockTime } from '../../../domain/time';
import useConfirmEndCall from '../../../hooks/useConfirmEndCall';
import useNowMs from '../../../hooks/useNowMs';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { MESSAGES } from '../../../i18n';

export default memo(function CallHeader({ call }) {
  const navigation = useNavigation();
  const confirmEndCall = useConfirmEndCall();
  const reviewRoute = { name: SCREEN_NAMES.callReview, params: { callId: call.id } };

  function replaceWithReview() {
    const [homeRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [homeRoute, reviewRoute] });
  }

  const actions = (
    <>
      <IconButton
        icon="list"
        label={MESSAGES.activeCall.timeline}
        onPress={() => navigation.navigate(reviewRoute.name, reviewRoute.params)}
      />
      <Button
        label={MESSAGES.activeCall.endCall}
        variant="tinted"
        tone="red"
        size="regular"
        onPress={() => confirmEndCall({ onEnded: replaceWithReview })}
      />
    </>
  );

  return (
    <ScreenHeader actions={actions}>
      <View style={styles.times}>
        <CallTimer call={call} adjustsFontSizeToFit allowFontScaling={false} style={styles.timer} />
        <View style={styles.subtitle}>
          <AppText
            variant="caption"
            color="onSurfaceMuted"
            numberOfLines={1}
            isFixedSlot
            style={styles.label}
          >
            {call.label}
          </AppText>
          <TimeOfDay call={call} />
        </View>
      </View>
    </ScreenHeader>
  );
});

function TimeOfDay({ call }) {
  const clockTime = formatClockTime(useNowMs(), useTimeFormat(call));

  return (
    <AppText variant="caption" color="onSurfaceMuted" isFixedSlot style={styles.timeOfDay}>
      {` · ${clockTime}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  times: { flex: 1, paddingLeft: SPACING.tiny },
  timer: { marginVertical: -2 },
  subtitle: { flexDirection: 'row', marginTop: -3 },
  label: { flexShrink: 1 },
  timeOfDay: { flexShrink: 0 },
});
