import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, CardList, EmptyState, SectionLabel } from '../../components';
import { CATEGORY_ICONS, SPACING } from '../../constants';
import { createMedicationDraft, createRepeatDraft } from '../../domain/medications/drafts';
import { resolveDrug } from '../../domain/medications/drugs';
import { getRunningInfusions, getStoppedInfusions } from '../../domain/medications/infusions';
import { findRepeatableDose } from '../../domain/medications/prefill';
import { getDoseTotals } from '../../domain/medications/totals';
import useLogEvent from '../../hooks/useLogEvent';
import useOverlays from '../../hooks/useOverlays';
import { useCallStore, useConfigStore } from '../../hooks/useStores';
import useTapGuard from '../../hooks/useTapGuard';
import { MESSAGES } from '../../i18n';
import { selectActiveRecord } from '../../store/selectors';
import DoseTotalRow from './components/DoseTotalRow';
import InfusionCard from './components/InfusionCard';
import StoppedInfusionRow from './components/StoppedInfusionRow';
import MedicationSheet from './MedicationSheet';

export default function MedsTab() {
  const messages = MESSAGES.medications.tab;
  const record = useCallStore(selectActiveRecord);
  const drugs = useConfigStore((state) => state.drugs);
  const { openSheet } = useOverlays();
  const { stopInfusion, repeatDose } = useOneTapActions();

  const callId = record.call.id;
  const runningCourses = getRunningInfusions(record.events);
  const stoppedCourses = getStoppedInfusions(record.events);
  const totals = getDoseTotals(record.events);
  const isEmpty = runningCourses.length + stoppedCourses.length + totals.length === 0;

  function openEntry(tapTimeMs, drugId, kind) {
    openSheet(MedicationSheet, { target: { mode: 'log', callId, tapTimeMs }, drugId, kind });
  }

  function editDose(event) {
    openSheet(MedicationSheet, { target: { mode: 'edit', callId, event } });
  }

  return (
    <>
      <ScrollView style={styles.list} contentContainerStyle={styles.content}>
        {isEmpty && (
          <EmptyState
            icon={CATEGORY_ICONS.medication}
            tone="purple"
            title={messages.emptyTitle}
            message={messages.emptyMessage}
          />
        )}
        {runningCourses.length > 0 && (
          <Section label={messages.runningInfusions}>
            {runningCourses.map((course) => (
              <InfusionCard
                key={course.drugId}
                drug={resolveDrug(drugs, course)}
                course={course}
                onOpenEntry={openEntry}
                onStop={stopInfusion}
              />
            ))}
          </Section>
        )}
        {totals.length > 0 && (
          <Section label={messages.givenThisCall}>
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
          </Section>
        )}
        {stoppedCourses.length > 0 && (
          <Section label={messages.stoppedInfusions}>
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
          </Section>
        )}
      </ScrollView>
      <Button icon="add" label={messages.logMedication} onPress={openEntry} />
    </>
  );
}

/** A stop removes its card, so its second touch could reach another drug's Stop or Repeat. */
function useOneTapActions() {
  const logEvent = useLogEvent();
  const acceptTap = useTapGuard();
  const wasStopLast = useRef(false);

  function stopInfusion(tapTimeMs, drug) {
    if (!acceptTap()) return;
    wasStopLast.current = true;
    logEvent(createMedicationDraft(drug, { kind: 'infusionStop' }), tapTimeMs);
  }

  function repeatDose(tapTimeMs, drug, dose) {
    if (wasStopLast.current && !acceptTap()) return;
    wasStopLast.current = false;
    logEvent(createRepeatDraft(drug, dose), tapTimeMs);
  }

  return { stopInfusion, repeatDose };
}

function Section({ label, children }) {
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.medium, paddingTop: SPACING.tiny },
  section: { gap: SPACING.small },
});
