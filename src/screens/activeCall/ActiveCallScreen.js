import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenContainer } from '../../components';
import { SPACING } from '../../constants';
import { isArrestOngoing } from '../../domain/cpr/session';
import { useCallStore, useStores } from '../../hooks/useStores';
import { selectActiveCall, selectActiveRecord } from '../../store/selectors';
import CprPanel from '../cpr/CprPanel';
import MedsTab from '../medications/MedsTab';
import BannerSlot from './components/BannerSlot';
import CallFooter from './components/CallFooter';
import CallHeader from './components/CallHeader';
import CallTabs from './components/CallTabs';
import EventsTab from './components/EventsTab';

const TAB_PANELS = { events: EventsTab, meds: MedsTab, cpr: CprPanel };

export default function ActiveCallScreen({ navigation, route }) {
  const call = useCallStore(selectActiveCall);
  const { calls } = useStores();
  const [initialTab] = useState(() => getInitialTab(selectActiveRecord(calls.getState())));
  const tab = route.params?.tab ?? initialTab;
  const selectTab = (nextTab) => navigation.setParams({ tab: nextTab });
  const TabPanel = TAB_PANELS[tab];

  // The screen outlives its call for the duration of the closing transition.
  if (!call) return <ScreenContainer />;

  const header = (
    <>
      <CallHeader call={call} />
      <BannerSlot isCprTab={tab === 'cpr'} onOpenCpr={() => selectTab('cpr')} />
      <CallTabs tab={tab} onChange={selectTab} />
    </>
  );
  const footer = <CallFooter call={call} isEventsTab={tab === 'events'} />;

  return (
    <ScreenContainer key={call.id} gap={SPACING.small} header={header} footer={footer}>
      <View role="tabpanel" style={styles.panel}>
        <TabPanel />
      </View>
    </ScreenContainer>
  );
}

function getInitialTab(record) {
  return record && isArrestOngoing(record.cprSession) ? 'cpr' : 'events';
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACING.small },
});
