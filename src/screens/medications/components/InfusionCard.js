import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, RelativeTime } from '../../../components';
import { SPACING } from '../../../constants';
import { formatQuantity, formatRate } from '../../../domain/medications/format';
import { MESSAGES } from '../../../i18n';

// A longer rate is set in smaller type, so that it never wraps between digits.
const MAX_LARGE_RATE_LENGTH = 6;

/** A running infusion: its current rate, its last change, Titrate and Stop. */
export default function InfusionCard({ drug, course, onOpenEntry, onStop }) {
  const { describeLastChange, kinds } = MESSAGES.medications;
  const { lastRateEvent } = course;
  const rateText = formatQuantity(lastRateEvent.rate);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="action" style={styles.name}>
          {drug.name}
        </AppText>
        <AppText variant="caption" color="onSurfaceMuted">
          {describeLastChange(course)} <RelativeTime time={lastRateEvent.occurredAt} />
        </AppText>
      </View>
      <View style={styles.controls}>
        <View
          accessible
          role="group"
          aria-label={`${drug.name} ${formatRate(lastRateEvent)}`}
          style={styles.rate}
        >
          <AppText
            variant={rateText.length > MAX_LARGE_RATE_LENGTH ? 'tile' : 'timer'}
            color="purple"
            isFixedSlot
          >
            {rateText}
          </AppText>
          <AppText color="onSurfaceVariant" isFixedSlot>
            {lastRateEvent.rateUnit}
          </AppText>
        </View>
        <Button
          variant="tinted"
          tone="purple"
          label={kinds.titrate}
          aria-label={`${kinds.titrate} ${drug.name}`}
          onPress={(tapTimeMs) => onOpenEntry(tapTimeMs, drug.id, 'titrate')}
          style={styles.titrateButton}
        />
        <Button
          variant="outlined"
          label={kinds.infusionStop}
          aria-label={`${kinds.infusionStop} ${drug.name}`}
          onPress={(tapTimeMs) => onStop(tapTimeMs, drug)}
          style={styles.stopButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingVertical: SPACING.medium },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  name: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  rate: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.tiny,
  },
  titrateButton: { minWidth: 96 },
  stopButton: { minWidth: 70 },
});
