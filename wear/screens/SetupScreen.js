import Logo from '../../src/components/Logo';
import CenteredScreen from '../components/CenteredScreen';
import LinkStatus from '../components/LinkStatus';
import WatchText from '../components/WatchText';
import useScreenMetrics from '../hooks/useScreenMetrics';
import { WATCH_MESSAGES } from '../messages';

/** Shown until the first config arrives from the phone. */
export default function SetupScreen() {
  const { logoSize } = useScreenMetrics();

  return (
    <CenteredScreen above={<Logo size={logoSize} />} below={<LinkStatus />}>
      <WatchText variant="title" role="heading">
        {WATCH_MESSAGES.setup.title}
      </WatchText>
    </CenteredScreen>
  );
}
