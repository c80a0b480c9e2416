import Icon from '../../src/components/Icon';
import CenteredScreen from '../components/CenteredScreen';
import PillButton from '../components/PillButton';
import WatchText from '../components/WatchText';
import { WATCH_MESSAGES } from '../messages';

export default function ReadFailureScreen({ onRetry }) {
  return (
    <CenteredScreen
      above={<Icon name="alert-circle" size={30} color="red" />}
      below={<PillButton label={WATCH_MESSAGES.retry} onPress={onRetry} />}
    >
      <WatchText variant="title" role="heading">
        {WATCH_MESSAGES.readFailure.title}
      </WatchText>
      <WatchText color="onSurfaceMuted">{WATCH_MESSAGES.readFailure.message}</WatchText>
    </CenteredScreen>
  );
}
