import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { EventTile, Touchable } from '../../../components';
import { SPACING } from '../../../constants';
import { getButtonUsage } from '../../../domain/events';
import { formatDose } from '../../../domain/medications/format';
import { formatShortTime, formatWithPattern } from '../../../domain/time';
import { useCallStore } from '../../../hooks/useStores';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { MESSAGES } from '../../../i18n';
import { formatRepeatCount, joinDetails } from '../../../i18n/grammar';
import { selectActiveCall, selectActiveEvents } from '../../../store/selectors';

// Rounded down, so that three cells never exceed the row.
const CELL_WIDTHS = { 2: '50%', 3: '33.33%', 4: '25%' };

/** Subscribes to its own usage only, so a tap on another button does not re-render it. */
export default memo(function GridButton({ button, columns, onPress, onLongPress }) {
  const usage = useCallStore(
    useShallow((state) => getButtonUsage(selectActiveEvents(state)).get(button.id)),
  );
  const utcOffsetMinutes = useCallStore((state) => selectActiveCall(state)?.utcOffsetMinutes);
  const timeFormat = useTimeFormat({ utcOffsetMinutes });
  const { label, dosePreset } = button;

  return (
    <View style={[styles.cell, { width: CELL_WIDTHS[columns] }]}>
      <Touchable
        aria-label={dosePreset ? `${label} ${formatDose(dosePreset)}` : label}
        accessibilityHint={usage && formatSpokenUsage(usage, timeFormat)}
        onPress={(tapTimeMs) => onPress(button, tapTimeMs)}
        onLongPress={(tapTimeMs) => onLongPress(button, tapTimeMs)}
        style={styles.button}
      >
        <EventTile
          button={button}
          columns={columns}
          statusText={usage && formatUsage(usage, timeFormat)}
        />
      </Touchable>
    </View>
  );
});

/** Returns "14:21" or "×2 · 14:21". AM and PM are omitted to fit a narrow tile. */
function formatUsage({ count, lastOccurredAt }, timeFormat) {
  return joinDetails(
    count > 1 && formatRepeatCount(count),
    formatWithPattern(lastOccurredAt, timeFormat.use24h ? 'HH:mm' : 'h:mm', timeFormat),
  );
}

function formatSpokenUsage({ count, lastOccurredAt }, timeFormat) {
  return MESSAGES.activeCall.formatSpokenUsage(count, formatShortTime(lastOccurredAt, timeFormat));
}

const styles = StyleSheet.create({
  cell: { padding: SPACING.small / 2 },
  button: { flexGrow: 1 },
});
