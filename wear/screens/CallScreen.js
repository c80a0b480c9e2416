import { StyleSheet } from 'react-native';

import CallTimer from '../../src/components/CallTimer';
import { SPACING } from '../../src/constants';
import AllowAlertsButton from '../components/AllowAlertsButton';
import CprEntryButton from '../components/CprEntryButton';
import EventButtons from '../components/EventButtons';
import LinkStatus from '../components/LinkStatus';
import ListScreen from '../components/ListScreen';
import ListSection from '../components/ListSection';
import RecentEvents from '../components/RecentEvents';
import UndoSlot from '../components/UndoSlot';
import WatchText from '../components/WatchText';
import useScreenMetrics from '../hooks/useScreenMetrics';
import { useEndpointStore } from '../hooks/useWatchStores';
import { WATCH_MESSAGES } from '../messages';

export default function CallScreen({ onOpenCpr }) {
  const { callHeaderHeight, callTimerText } = useScreenMetrics();
  const call = useEndpointStore((state) => state.display.call);
  const buttons = useEndpointStore((state) => state.display.buttons);

  const header = (
    <UndoSlot>
      <CallTimer call={call} isCentered allowFontScaling={false} style={callTimerText} />
      <LinkStatus />
    </UndoSlot>
  );

  return (
    <ListScreen header={header} headerHeight={callHeaderHeight}>
      <ListSection>
        <CprEntryButton onPress={onOpenCpr} />
        <EventButtons buttons={buttons} />
        {buttons.length === 0 && (
          <WatchText color="onSurfaceMuted" style={styles.emptyText}>
            {WATCH_MESSAGES.noButtons}
          </WatchText>
        )}
        <AllowAlertsButton />
      </ListSection>
      <RecentEvents />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  emptyText: { margin: SPACING.tiny },
});
