import Logo from '../../src/components/Logo';
import AllowAlertsButton from '../components/AllowAlertsButton';
import CenteredScreen from '../components/CenteredScreen';
import LinkStatus from '../components/LinkStatus';
import PillButton from '../components/PillButton';
import useScreenMetrics from '../hooks/useScreenMetrics';
import { useTapStore } from '../hooks/useWatchStores';
import { WATCH_MESSAGES } from '../messages';

export default function StartCallScreen() {
  const { logoSize, startButtonHeight } = useScreenMetrics();
  const startCall = useTapStore((state) => state.startCall);

  return (
    <CenteredScreen
      above={<Logo size={logoSize} />}
      below={<AllowAlertsButton fallback={<LinkStatus />} />}
    >
      <PillButton
        label={WATCH_MESSAGES.startCall}
        textVariant="prominentButton"
        style={{ minHeight: startButtonHeight }}
        onPress={startCall}
      />
    </CenteredScreen>
  );
}
