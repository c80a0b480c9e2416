import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../../components';
import { CATEGORY_ICONS } from '../../../constants';
import { createTimelineRows } from '../../../domain/review/timelineRows';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { MESSAGES } from '../../../i18n';
import useEditEvent from '../../eventEntry/useEditEvent';
import TimelineRow from './TimelineRow';

const EMPTY_STATE_ICONS = {
  all: { icon: 'time-outline', tone: 'orange' },
  undocumented: { icon: 'checkmark-done', tone: 'green' },
  meds: { icon: CATEGORY_ICONS.medication, tone: 'purple' },
  cpr: { icon: CATEGORY_ICONS.cpr, tone: 'red' },
};

/** The visible viewport and two on each side. */
const MOUNTED_VIEWPORT_COUNT = 5;

export default function TimelineList({ call, events, emptyStateName, onToggle }) {
  const timeFormat = useTimeFormat(call);
  const editEvent = useEditEvent();

  const renderRow = useCallback(
    ({ item }) => (
      <TimelineRow
        call={call}
        event={item.event}
        hasDateDivider={item.hasDateDivider}
        timeFormat={timeFormat}
        onEdit={editEvent}
        onToggle={onToggle}
      />
    ),
    [call, timeFormat, editEvent, onToggle],
  );

  return (
    <FlatList
      data={createTimelineRows(call, events)}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          {...EMPTY_STATE_ICONS[emptyStateName]}
          {...MESSAGES.review.emptyStates[emptyStateName]}
        />
      }
    />
  );
}

function getRowKey(row) {
  return row.event.id;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
