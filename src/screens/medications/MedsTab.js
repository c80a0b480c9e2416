import { ScrollView, StyleSheet } from 'react-native';

import { Button, CardList, EmptyState, LabeledGroup } from '../../components';
import { CATEGORY_ICONS, SPACING } from '../../constants';
import { resolveDrug } from '../../domain/medications/drugs';
import { getRunningInfusions, getStoppedInfusions } from '../../domain/medications/infusions';
import { findRepeatableDose } from '../../domain/medications/prefill';
import { getDoseTotals } from '../../domain/medications/totals';
import { useCallStore, useConfigStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import { selectActiveRecord } from '../../store/selectors';
import DoseTotalRow from './components/DoseTotalRow';
import InfusionCard from './components/InfusionCard';
import StoppedInfusionRow from './components/StoppedInfusionRow';
import useMedsTabActions from './hooks/useMedsTabActions';

export default function MedsTab() {
  const messages = MESSAGES.medications.tab;
  const record = useCallStore(selectActiveRecord);
  const drugs = useConfigStore((state) => state.drugs);
  const { openEntry, editDose, stopInfusion, repeatDose } = useMedsTabActions(record.call.id);

  const runningCourses = getRunningInfusions(record.events);
  const stoppedCourses = getStoppedInfusions(record.events);
  const totals = getDoseTotals(record.events);
  const isEmpty = runningCourses.length + stoppedCourses.length + totals.length === 0;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {isEmpty && (
          <EmptyState
            icon={CATEGORY_ICONS.medication}
            tone="purple"
            title={messages.emptyTitle}
            message={messages.emptyMessage}
          />
        )}
        {runningCourses.length > 0 && (
          <LabeledGroup label={messages.runningInfusions} gap={SPACING.small}>
            {runningCourses.map((course) => (
              <InfusionCard
                key={course.drugId}
                drug={resolveDrug(drugs, course)}
                course={course}
                onOpenEntry={openEntry}
                onStop={stopInfusion}
              />
            ))}
          </LabeledGroup>
        )}
        {totals.length > 0 && (
          <LabeledGroup label={messages.givenThisCall} gap={SPACING.small}>
            <CardList>
              {totals.map((total) => (
                <DoseTotalRow
                  key={total.drugId}
                  drug={resolveDrug(drugs, total)}
                  total={total}
                  repeatableDose={findRepeatableDose(record, total.drugId)}
                  onOpenEntry={openEntry}
                  onRepeat={repeatDose}
                  onEdit={editDose}
                />
              ))}
            </CardList>
          </LabeledGroup>
        )}
        {stoppedCourses.length > 0 && (
          <LabeledGroup label={messages.stoppedInfusions} gap={SPACING.small}>
            <CardList>
              {stoppedCourses.map((course) => (
                <StoppedInfusionRow
                  key={course.drugId}
                  drug={resolveDrug(drugs, course)}
                  course={course}
                  onOpenEntry={openEntry}
                />
              ))}
            </CardList>
          </LabeledGroup>
        )}
      </ScrollView>
      <Button icon="add" label={messages.logMedication} onPress={openEntry} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.medium, paddingTop: SPACING.tiny },
});
