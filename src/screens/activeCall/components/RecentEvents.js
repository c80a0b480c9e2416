import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, Icon, RelativeTime, Touchable } from '../../../components';
import { BORDER_WIDTH, SPACING } from '../../../constants';
import { getToneName } from '../../../domain/colors';
import { getRecentEvents } from '../../../domain/events';
import useFrame from '../../../hooks/useFrame';
import usePalette from '../../../hooks/usePalette';
import { useCallStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { formatCompactEventValue } from '../../../i18n/eventDisplay';
import { joinDetails } from '../../../i18n/grammar';
import { selectActiveEvents } from '../../../store/selectors';
import useEditEvent from '../../eventEntry/useEditEvent';

const ROW_COUNT = 5;
const ROW_HEIGHTS = { regular: 35, compact: 27 };
const DIVIDER_HEIGHT = 1;

/** Always as tall as ROW_COUNT rows, so that logging an event moves no button. */
export default function RecentEvents() {
  const events = useCallStore(selectActiveEvents);
  const editEvent = useEditEvent();
  const rowHeight = useFrame().isCompact ? ROW_HEIGHTS.compact : ROW_HEIGHTS.regular;
  const height = ROW_COUNT * (rowHeight + DIVIDER_HEIGHT) + 2 * BORDER_WIDTH;
  const recentEvents = getRecentEvents(events, ROW_COUNT);

  return (
    <Card
      role="group"
      aria-label={MESSAGES.activeCall.recentEvents}
      isPadded={false}
      style={{ height }}
    >
      {recentEvents.length === 0 && (
        <View style={styles.empty}>
          <Icon name="time-outline" size={24} color="onSurfaceMuted" />
          <AppText color="onSurfaceMuted" isCentered isFixedSlot>
            {MESSAGES.activeCall.noEvents}
          </AppText>
        </View>
      )}
      {recentEvents.map((event, index) => (
        <Fragment key={event.id}>
          {index > 0 && <Divider />}
          <RecentEventRow
            event={event}
            value={formatCompactEventValue(events, event)}
            height={rowHeight}
            onPress={editEvent}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const RecentEventRow = memo(function RecentEventRow({ event, value, height, onPress }) {
  const backgroundColor = usePalette().tones[getToneName(event.color)].foreground;
  const isFromWatch = event.source === 'watch';
  const detail =
    value ?? joinDetails(event.isPriorToCare && MESSAGES.eventEntry.priorToCare, event.note);

  return (
    <Touchable
      accessibilityHint={isFromWatch ? MESSAGES.activeCall.fromWatch : undefined}
      onPress={() => onPress(event)}
      style={[styles.row, { height }]}
    >
      <View style={[styles.dot, { backgroundColor }]} />
      <AppText
        variant="control"
        numberOfLines={1}
        isFixedSlot
        style={value ? styles.labelBeforeValue : styles.label}
      >
        {event.label}
      </AppText>
      {Boolean(detail) && (
        <AppText
          color="onSurfaceVariant"
          numberOfLines={1}
          isFixedSlot
          style={value ? styles.value : styles.note}
        >
          {detail}
        </AppText>
      )}
      {isFromWatch && <Icon name="watch-outline" size={15} color="onSurfaceVariant" />}
      <AppText variant="caption" color="onSurfaceMuted" isFixedSlot style={styles.time}>
        <RelativeTime time={event.occurredAt} />
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  label: { flexShrink: 1 },
  // Wide enough to distinguish drugs. The value takes the remaining width.
  labelBeforeValue: { flexShrink: 0, maxWidth: '40%' },
  value: { flexShrink: 1, fontSize: 14 },
  note: { flex: 1, fontSize: 14 },
  time: { flexShrink: 0, marginLeft: 'auto' },
});
