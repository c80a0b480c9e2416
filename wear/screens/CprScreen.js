import { StyleSheet, View } from 'react-native';

import Icon from '../../src/components/Icon';
import useBackHandler from '../../src/hooks/useBackHandler';
import { MESSAGES } from '../../src/i18n';
import CprControls from '../components/CprControls';
import CprHeader from '../components/CprHeader';
import CprTotal from '../components/CprTotal';
import EventButtons from '../components/EventButtons';
import LinkStatus from '../components/LinkStatus';
import ListScreen from '../components/ListScreen';
import ListSection from '../components/ListSection';
import PillButton from '../components/PillButton';
import RhythmButtons from '../components/RhythmButtons';
import useScreenMetrics from '../hooks/useScreenMetrics';
import { useEndpointStore } from '../hooks/useWatchStores';

export default function CprScreen({ onBack }) {
  const { cprHeaderHeight, diameter, gap } = useScreenMetrics();
  const buttons = useEndpointStore((state) => state.display.buttons);
  const oneTapMedications = buttons.filter((button) => button.dose?.amount);
  useBackHandler(onBack);

  return (
    <ListScreen header={<CprHeader />} headerHeight={cprHeaderHeight} onDismiss={onBack}>
      {/* Fills the screen, so that a missed tap cannot reach a partly visible medication. */}
      <View style={{ minHeight: diameter - cprHeaderHeight, gap }}>
        <CprControls />
        <View style={styles.footer}>
          <CprTotal />
          <Icon name="chevron-down" size={10} color="onSurfaceMuted" />
        </View>
      </View>
      <ListSection>
        <EventButtons buttons={oneTapMedications} />
      </ListSection>
      <RhythmButtons />
      <ListSection>
        <PillButton
          label={MESSAGES.common.back}
          icon="chevron-back"
          tone="slate"
          onPress={onBack}
        />
        <LinkStatus />
      </ListSection>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', marginTop: -2 },
});
