import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText, Badge, Checkbox, SectionLabel, Touchable } from '../../../components';
import { MAX_FONT_SCALE, SPACING, TARGET_SIZE } from '../../../constants';
import { getToneName } from '../../../domain/colors';
import { getEventMarks } from '../../../domain/review/timelineRows';
import { formatClockTime } from '../../../domain/time';
import useFrame from '../../../hooks/useFrame';
import usePalette from '../../../hooks/usePalette';
import { useCallStore } from '../../../hooks/useStores';
import useStyleSheet from '../../../hooks/useStyleSheet';
import useTapGuard from '../../../hooks/useTapGuard';
import { MESSAGES } from '../../../i18n';
import { describeEventValues, formatDividerDate, formatEventOffset } from '../reviewText';

const TEXT = MESSAGES.review;

const MARK_BADGES = {
  priorToCare: { label: TEXT.marks.priorToCare, tone: 'blue' },
  addedLater: { label: TEXT.marks.addedLater, tone: 'amber' },
  timeEdited: { label: TEXT.marks.timeEdited, tone: 'amber' },
  possibleDuplicate: { label: TEXT.marks.possibleDuplicate, tone: 'red' },
  fromWatch: { label: TEXT.marks.fromWatch, tone: 'slate', icon: 'watch-outline' },
};

const NO_BREAK_SPACE = '\u00A0';
const TIME_COLUMN_WIDTHS = { twentyFourHour: 66, twelveHour: 80 };

export default memo(function TimelineRow({
  call,
  event,
  hasDateDivider,
  timeFormat,
  onEdit,
  onToggle,
}) {
  const styles = useStyleSheet(createStyles);
  const { acceptTap } = useTapGuard();
  const { isTextLarge } = useFrame();

  // Values and marks depend on earlier events. Selecting them keeps those events out of the props.
  const selectEvents = (state) => state.records[call.id]?.events ?? [];
  const values = useCallStore((state) => describeEventValues(selectEvents(state), event));
  const marks = useCallStore(useShallow((state) => getEventMarks(selectEvents(state), event)));
  const time = formatClockTime(event.occurredAt, timeFormat);
  const details = [values, event.note].filter(Boolean);
  const badges = marks.map((mark) => MARK_BADGES[mark]);

  return (
    <>
      {hasDateDivider && (
        <SectionLabel label={formatDividerDate(event, timeFormat)} style={styles.dateDivider} />
      )}
      <View style={styles.row}>
        <Touchable
          aria-label={TEXT.formatEditLabel(event.label)}
          accessibilityHint={[time, ...details, ...badges.map(({ label }) => label)].join(', ')}
          onPress={() => onEdit(event)}
          style={isTextLarge ? styles.stackedEvent : styles.event}
        >
          <TimeColumn
            time={time}
            offset={formatEventOffset(call, event)}
            use24h={timeFormat.use24h}
            style={isTextLarge ? styles.inlineTimes : styles.times}
          />
          {!isTextLarge && <EventMarker color={event.color} />}
          <EventTexts event={event} details={details} badges={badges} />
        </Touchable>
        <Touchable
          role="checkbox"
          aria-label={TEXT.formatCheckboxLabel(event.label)}
          aria-checked={event.documented}
          accessibilityHint={time}
          onPress={() => acceptTap() && onToggle(event)}
          style={styles.checkbox}
        >
          <Checkbox isChecked={event.documented} />
        </Touchable>
      </View>
    </>
  );
});

function TimeColumn({ time, offset, use24h, style }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.fixedSlot);
  const width = use24h ? TIME_COLUMN_WIDTHS.twentyFourHour : TIME_COLUMN_WIDTHS.twelveHour;

  return (
    <View style={[style, { minWidth: width * fontScale }]}>
      <AppText variant={use24h ? 'control' : 'captionStrong'} isFixedSlot>
        {time}
      </AppText>
      <AppText variant="caption" color="onSurfaceMuted" isFixedSlot>
        {offset}
      </AppText>
    </View>
  );
}

function EventMarker({ color }) {
  const styles = useStyleSheet(createStyles);
  const borderColor = usePalette().tones[getToneName(color)].foreground;

  return (
    <View style={styles.marker}>
      <View style={styles.line} />
      <View style={[styles.dot, { borderColor }]} />
    </View>
  );
}

function EventTexts({ event, details, badges }) {
  const styles = useStyleSheet(createStyles);

  return (
    <View style={styles.texts}>
      <AppText variant="rowTitle" color={event.documented ? 'onSurfaceMuted' : 'onSurface'}>
        {event.label}
      </AppText>
      <View style={styles.details}>
        {details.length > 0 && (
          <AppText color="onSurfaceVariant" style={styles.detailText}>
            {keepNumbersWithUnits(details.join('\n'))}
          </AppText>
        )}
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </View>
  );
}

function keepNumbersWithUnits(text) {
  return text.replace(/(\d) /g, `$1${NO_BREAK_SPACE}`);
}

const createStyles = (palette) =>
  StyleSheet.create({
    dateDivider: {
      paddingHorizontal: SPACING.page,
      paddingVertical: SPACING.small,
      backgroundColor: palette.surfaceVariant,
    },
    row: { flexDirection: 'row', minHeight: TARGET_SIZE.gloved },
    event: { flex: 1, flexDirection: 'row', gap: SPACING.small, paddingLeft: SPACING.page },
    stackedEvent: { flex: 1, paddingLeft: SPACING.page, paddingTop: SPACING.page },
    inlineTimes: {
      flexDirection: 'row',
      alignItems: 'baseline',
      gap: SPACING.small,
      marginBottom: -8,
    },
    times: { justifyContent: 'center' },
    marker: { width: 14, alignItems: 'center', justifyContent: 'center' },
    line: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: palette.outline },
    dot: {
      width: 12,
      height: 12,
      borderRadius: 6,
      borderWidth: 3,
      backgroundColor: palette.surface,
    },
    texts: { flex: 1, justifyContent: 'center', paddingVertical: 10 },
    details: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 6,
      rowGap: 3,
    },
    detailText: { flexShrink: 1, fontSize: 14, lineHeight: 19 },
    checkbox: { width: TARGET_SIZE.large, alignItems: 'center', justifyContent: 'center' },
  });
