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

export default function ActiveCallScreen() {
  const call = useCallStore(selectActiveCall);

  // An ended call's screen stays mounted during its closing transition.
  return call ? <ActiveCall key={call.id} call={call} /> : <ScreenContainer />;
}

function ActiveCall({ call }) {
  const { calls } = useStores();
  // Not a route parameter, because changing one re-renders the whole navigator.
  const [tab, setTab] = useState(() => getInitialTab(selectActiveRecord(calls.getState())));
  const TabPanel = TAB_PANELS[tab];

  const header = (
    <>
      <CallHeader call={call} />
      <BannerSlot isCprTab={tab === 'cpr'} onOpenCpr={() => setTab('cpr')} />
      <CallTabs tab={tab} onChange={(nextTab) => setTab(nextTab)} />
    </>
  );
  const footer = <CallFooter call={call} isEventsTab={tab === 'events'} />;

  return (
    <ScreenContainer gap={SPACING.small} header={header} footer={footer}>
      <View role="tabpanel" style={styles.panel}>
        <TabPanel />
      </View>
    </ScreenContainer>
  );
}

function getInitialTab(record) {
  return isArrestOngoing(record.cprSession) ? 'cpr' : 'events';
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACING.small },
});
