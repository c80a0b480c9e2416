import { AppText } from '../../components';
import { isArrestOngoing } from '../../domain/cpr/session';
import useCprSession from '../../hooks/useCprSession';
import { MESSAGES } from '../../i18n';
import { getTimerDisplay } from '../../i18n/timerDisplay';
import useCprStatus from './hooks/useCprStatus';

/**
 * "CPR 1:24" or "CPR paused +0:04", for the call banners. Renders nothing in the other states.
 * Props go to the AppText.
 */
export default function CprCountdown(textProps) {
  const session = useCprSession();
  return session && isArrestOngoing(session) ? (
    <OngoingCountdown session={session} {...textProps} />
  ) : null;
}

function OngoingCountdown({ session, ...textProps }) {
  const { time } = getTimerDisplay(useCprStatus(session));
  const { name, pausedName } = MESSAGES.cpr.timer;

  return (
    <AppText variant="control" color="red" numberOfLines={1} isFixedSlot {...textProps}>
      {`${session.state === 'paused' ? pausedName : name} ${time}`}
    </AppText>
  );
}
