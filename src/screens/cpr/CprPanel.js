import { ScrollView, StyleSheet } from 'react-native';

import { getCprOverview } from '../../domain/cpr/overview';
import { useCallStore, useConfigStore } from '../../hooks/useStores';
import { selectActiveRecord } from '../../store/selectors';
import CprControls from './components/CprControls';
import PromptRow from './components/PromptRow';
import TimerCard from './components/TimerCard';
import usePanelMetrics from './hooks/usePanelMetrics';

/** The CPR tab. It scrolls only on a screen smaller than 360 × 640. */
export default function CprPanel() {
  const record = useCallStore(selectActiveRecord);
  const epinephrineDrugId = useConfigStore((state) => state.settings.epinephrineDrugId);
  const { gap, minPanelHeight } = usePanelMetrics();
  if (!record) return null;

  const overview = getCprOverview(record, epinephrineDrugId);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { gap, minHeight: minPanelHeight }]}
    >
      <TimerCard session={record.cprSession} overview={overview} />
      <PromptRow record={record} />
      <CprControls record={record} overview={overview} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { height: '100%' },
});
