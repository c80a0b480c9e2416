import { StyleSheet, View } from 'react-native';

import { formatClockTime } from '../../src/domain/time';
import useAnnouncement from '../../src/hooks/useAnnouncement';
import useServices from '../../src/hooks/useServices';
import CenteredScreen from '../components/CenteredScreen';
import PillButton from '../components/PillButton';
import WatchText from '../components/WatchText';
import { useEndpointStore, useTapStore } from '../hooks/useWatchStores';
import { WATCH_MESSAGES } from '../messages';

const TEXT = WATCH_MESSAGES.saveFailure;

/** Covers the other screens until `tap`, whose write failed, is saved or discarded. */
export default function SaveFailureScreen({ tap }) {
  // A retry logs into the call on screen, which must be the one that the tap was made in.
  const canRetry = useEndpointStore((state) => state.display.call?.id === tap.callId);
  // After the first failure, a user who taps again without looking must not hit Discard.
  const canDiscard = tap.isRetry || !canRetry;
  const retryTap = useTapStore((state) => state.retryTap);
  const discardTap = useTapStore((state) => state.discardTap);
  useAnnouncement(`${TEXT.title} ${tap.title}`);

  return (
    <View role="alertdialog" aria-modal aria-label={TEXT.title} style={StyleSheet.absoluteFill}>
      <CenteredScreen
        above={<TapSummary tap={tap} />}
        below={
          canDiscard ? (
            <PillButton label={TEXT.discard} tone="slate" onPress={() => discardTap(tap)} />
          ) : (
            <WatchText color="onSurfaceMuted">{TEXT.timeIsKept}</WatchText>
          )
        }
      >
        {canRetry ? (
          <PillButton
            label={WATCH_MESSAGES.retry}
            textVariant="prominentButton"
            onPress={() => retryTap(tap)}
          />
        ) : (
          <WatchText color="amber">{TEXT.callChanged}</WatchText>
        )}
      </CenteredScreen>
    </View>
  );
}

function TapSummary({ tap }) {
  const { clock } = useServices();
  const use24h = useEndpointStore((state) => state.display.settings.use24h);
  const timeFormat = { utcOffsetMinutes: clock.getUtcOffsetMinutes(), use24h };

  return (
    <>
      <WatchText color="onSurfaceMuted" allowFontScaling={false}>
        {formatClockTime(tap.tapTimeMs, timeFormat)}
      </WatchText>
      <WatchText variant="title" color="red" role="heading" allowFontScaling={false}>
        {TEXT.title}
      </WatchText>
      <WatchText numberOfLines={1} ellipsizeMode="middle" style={styles.tapTitle}>
        {tap.title}
      </WatchText>
    </>
  );
}

const styles = StyleSheet.create({
  tapTitle: { maxWidth: '80%' },
});
