import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState, Notice, ScreenContainer, ScreenHeader, SearchInput } from '../../components';
import { countUndocumentedCalls } from '../../domain/callStatus';
import useAllEntries from '../../hooks/useAllEntries';
import { formatError, MESSAGES } from '../../i18n';
import { searchEntries } from './callSections';
import CallSectionList from './components/CallSectionList';

export default function HistoryScreen() {
  const { history } = MESSAGES;
  const { entries, isComplete, loadError, loadEntries } = useAllEntries();

  if (isComplete && entries.length === 0) {
    return (
      <ScreenContainer header={<ScreenHeader title={history.title} />}>
        <EmptyState icon="time-outline" title={history.emptyTitle} message={history.emptyMessage} />
      </ScreenContainer>
    );
  }

  const subtitle = isComplete
    ? history.formatTotals(entries.length, countUndocumentedCalls(entries))
    : !loadError && history.loading;

  return (
    <ScreenContainer header={<ScreenHeader title={history.title} subtitle={subtitle} />}>
      {loadError && (
        <Notice
          text={formatError(loadError)}
          icon="warning-outline"
          actionLabel={history.retry}
          onAction={loadEntries}
        />
      )}
      <SearchableCallList entries={entries} />
    </ScreenContainer>
  );
}

function SearchableCallList({ entries }) {
  const { history } = MESSAGES;
  const [query, setQuery] = useState('');
  // The list follows at low priority, so mounting rows never delays a keystroke.
  const listQuery = useDeferredValue(query);
  const matchingEntries = useMemo(() => searchEntries(entries, listQuery), [entries, listQuery]);
  const hasNoMatch = matchingEntries.length === 0 && listQuery !== '';

  return (
    <>
      <SearchInput label={history.search} value={query} onChangeText={setQuery} />
      {hasNoMatch ? (
        <EmptyState
          icon="search"
          tone="slate"
          title={history.noMatchTitle}
          message={history.formatNoMatch(listQuery.trim())}
          actionLabel={history.showAllCalls}
          onAction={() => setQuery('')}
          style={styles.aboveKeyboard}
        />
      ) : (
        <CallSectionList entries={matchingEntries} query={listQuery} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  aboveKeyboard: { flexGrow: 0 },
});
