import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, OptionGroup } from '../../../components';
import { getProgress } from '../../../domain/events';
import { FILTER_NAMES, filterTimeline } from '../../../domain/review/filters';
import { useCallStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import useRetainedIds from '../hooks/useRetainedIds';
import DocumentedProgress from './DocumentedProgress';
import TimelineActions from './TimelineActions';
import TimelineList from './TimelineList';

export default memo(function TimelineTab({ record }) {
  const [filterName, setFilterName] = useState('all');
  const setDocumented = useCallStore((state) => state.setDocumented);
  const { retainedIds, retainId } = useRetainedIds();
  const { documentedCount, eventCount } = getProgress(record.events);
  const isRetaining = filterName === 'undocumented';
  const shownEvents = filterTimeline(record, filterName, isRetaining ? retainedIds : []);

  const toggleDocumented = useCallback(
    (event) => {
      if (isRetaining) retainId(event.id);
      setDocumented(event.callId, [event.id], !event.documented);
    },
    [isRetaining, retainId, setDocumented],
  );

  const filterOptions = FILTER_NAMES.map((name) => ({
    value: name,
    label: MESSAGES.review.filters[name],
    count: name === 'undocumented' ? eventCount - documentedCount : 0,
  }));

  return (
    <>
      {eventCount > 0 && (
        <>
          <DocumentedProgress documentedCount={documentedCount} eventCount={eventCount} />
          <OptionGroup
            label={MESSAGES.review.filterLabel}
            options={filterOptions}
            value={filterName}
            onChange={(name) => setFilterName(name)}
            selectedVariant="filled"
          />
        </>
      )}
      <Card isPadded={false} style={styles.card}>
        <TimelineList
          key={filterName}
          call={record.call}
          events={shownEvents}
          emptyStateName={eventCount > 0 ? filterName : 'all'}
          onToggle={toggleDocumented}
        />
      </Card>
      <TimelineActions callId={record.call.id} shownEvents={shownEvents} />
    </>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
});
