import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  Badge,
  Button,
  CallRow,
  Card,
  CardList,
  EmptyState,
  SectionLabel,
} from '../../../components';
import { SCREEN_NAMES } from '../../../constants';
import { countUndocumentedCalls } from '../../../domain/callStatus';
import { useHistoryStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';

const RECENT_CALL_COUNT = 5;

export default function RecentCalls({ hasActiveCall }) {
  const { history, home } = MESSAGES;
  const navigation = useNavigation();
  const entries = useHistoryStore(useShallow((state) => state.entries.slice(0, RECENT_CALL_COUNT)));

  if (entries.length === 0) {
    return (
      <>
        <SectionLabel label={home.recentCalls} />
        <Card isPadded={false} style={styles.emptyCard}>
          <EmptyState
            icon="stopwatch-outline"
            message={hasActiveCall ? home.noEndedCalls : home.noCalls}
          />
        </Card>
      </>
    );
  }

  const undocumentedCount = countUndocumentedCalls(entries);
  const badge = <Badge label={history.formatToChart(undocumentedCount)} tone="amber" />;

  return (
    <>
      <SectionLabel label={home.recentCalls} trailing={undocumentedCount > 0 && badge} />
      <CardList>
        {entries.map((entry) => (
          <CallRow key={entry.id} entry={entry} />
        ))}
      </CardList>
      <Button
        label={home.seeAllCalls}
        variant="outlined"
        size="regular"
        onPress={() => navigation.navigate(SCREEN_NAMES.history)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { flexGrow: 1 },
});
