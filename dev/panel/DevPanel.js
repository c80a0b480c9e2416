import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Button, CardList, ListRow, SwitchField } from '../../src/components';
import { LIGHT_PALETTE, SPACING, TARGET_SIZE } from '../../src/constants';
import { formatClockTime, SECOND_MS } from '../../src/domain/time';
import { FrameContext } from '../../src/hooks/useFrame';
import { PaletteContext } from '../../src/hooks/usePalette';
import useServices, { ServicesContext } from '../../src/hooks/useServices';
import WatchPreview from './WatchPreview';

const FAULT_SETTERS = {
  'Phone unreachable': (services, isOn) => services.fakeWatchLink.setReachable(!isOn),
  'Writes fail': (services, isOn) => services.storage.setWritesFailing(isOn),
  'App in background': (services, isOn) => services.appState.setIsActive(!isOn),
  'Notifications denied': (services, isOn) => services.notifications.setDenied(isOn),
  'Printing fails': (services, isOn) => services.printer.setFailing(isOn),
};
const PANEL_FRAME = { isTextLarge: false };
const LISTED_NOTIFICATION_COUNT = 3;

export default function DevPanel({ services, onLoadSampleData }) {
  return (
    <ServicesContext value={services}>
      <PaletteContext value={LIGHT_PALETTE}>
        <FrameContext value={PANEL_FRAME}>
          <ScrollView
            role="complementary"
            aria-label="Dev panel"
            style={styles.panel}
            contentContainerStyle={styles.content}
          >
            <View style={styles.watch}>
              <WatchPreview link={services.fakeWatchLink.watch} diameter={227} />
            </View>
            <CardList>
              {Object.keys(FAULT_SETTERS).map((label) => (
                <FaultSwitch key={label} label={label} />
              ))}
            </CardList>
            <Button label="Load sample data" size="regular" onPress={onLoadSampleData} />
            <AppText variant="caption" isCentered>
              Replaces what is stored with a month of shifts.
            </AppText>
            <DeliveredNotifications />
          </ScrollView>
        </FrameContext>
      </PaletteContext>
    </ServicesContext>
  );
}

function FaultSwitch({ label }) {
  const services = useServices();
  const [isOn, setIsOn] = useState(false);

  function toggleFault(nextIsOn) {
    setIsOn(nextIsOn);
    FAULT_SETTERS[label](services, nextIsOn);
  }

  return <SwitchField label={label} value={isOn} onChange={toggleFault} style={styles.row} />;
}

function DeliveredNotifications() {
  const { clock, notifications } = useServices();
  const [deliveredCount, setDeliveredCount] = useState(0);

  // The fake delivers by clock time and has no listener.
  useEffect(() => {
    const pollCount = () => setDeliveredCount(notifications.getDelivered().length);
    const intervalId = setInterval(pollCount, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [notifications]);

  const timeFormat = { utcOffsetMinutes: clock.getUtcOffsetMinutes(), use24h: true };
  const latestRequests = notifications.getDelivered().slice(-LISTED_NOTIFICATION_COUNT).reverse();

  return (
    <CardList>
      <ListRow title="Delivered notifications" value={String(deliveredCount)} style={styles.row} />
      {latestRequests.map(({ title, body, fireAtMs }) => (
        <ListRow
          key={fireAtMs}
          icon="notifications-outline"
          tone="red"
          title={title}
          subtitle={body}
          value={formatClockTime(fireAtMs, timeFormat)}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 340, maxHeight: '100%' },
  content: { gap: SPACING.small },
  watch: { alignItems: 'center', marginBottom: SPACING.small },
  row: { minHeight: TARGET_SIZE.regular, paddingVertical: 0 },
});
