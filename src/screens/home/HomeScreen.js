import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, HeaderRow, IconButton, Logo, ScreenContainer } from '../../components';
import { SCREEN_NAMES } from '../../constants';
import useStartCall from '../../hooks/useStartCall';
import { useCallStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import { selectHasActiveCall } from '../../store/selectors';
import WatchNotices from '../watch/WatchNotices';
import ActiveCallCard from './components/ActiveCallCard';
import CardiacArrestButton from './components/CardiacArrestButton';
import RecentCalls from './components/RecentCalls';
import SetupList from './components/SetupList';
import StartCallButton from './components/StartCallButton';

export default function HomeScreen() {
  const hasActiveCall = useCallStore(selectHasActiveCall);
  const { startCall, startCardiacArrest } = useStartCall();

  return (
    <ScreenContainer isScrollable header={<HomeHeader />}>
      <ActiveCallCard />
      <StartCallButton onPress={startCall} />
      {!hasActiveCall && <CardiacArrestButton onPress={startCardiacArrest} />}
      <WatchNotices />
      {!hasActiveCall && <SetupList />}
      <RecentCalls hasActiveCall={hasActiveCall} />
    </ScreenContainer>
  );
}

function HomeHeader() {
  const navigation = useNavigation();
  const actions = (
    <>
      <IconButton
        icon="time-outline"
        label={MESSAGES.history.title}
        onPress={() => navigation.navigate(SCREEN_NAMES.history)}
      />
      <IconButton
        icon="settings-outline"
        label={MESSAGES.settings.title}
        onPress={() => navigation.navigate(SCREEN_NAMES.settings)}
      />
    </>
  );

  return (
    <HeaderRow leading={<Logo size={40} />} actions={actions}>
      <AppText variant="display" role="heading" isFixedSlot style={styles.title}>
        {MESSAGES.common.appName}
      </AppText>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: 2 },
});
