import { isArrestOngoing } from '../../src/domain/cpr/session';
import { MESSAGES } from '../../src/i18n';
import useCprTimer from '../hooks/useCprTimer';
import PillButton from './PillButton';
import WatchText from './WatchText';

/** Opens the CPR screen, and shows its timer while CPR is running or paused. */
export default function CprEntryButton({ onPress }) {
  const { status, time } = useCprTimer();
  const { name, paused } = MESSAGES.cpr.timer;

  return (
    <PillButton
      label={status.state === 'paused' ? paused : name}
      icon="heart"
      tone="red"
      onPress={onPress}
    >
      {isArrestOngoing(status) && <WatchText variant="title">{time}</WatchText>}
    </PillButton>
  );
}
