import { AppText, Strip } from '../../components';
import { isArrestOngoing } from '../../domain/cpr/session';
import useCprSession from '../../hooks/useCprSession';
import { MESSAGES } from '../../i18n';
import { joinDetails } from '../../i18n/grammar';
import { getTimerDisplay, isCycleEnding } from '../../i18n/timerDisplay';
import useCprStatus from './hooks/useCprStatus';

/** The countdown on the Events and Meds tabs. Renders nothing unless CPR is running or paused. */
export default function CprStrip({ onPress }) {
  const session = useCprSession();
  return session && isArrestOngoing(session) ? (
    <OngoingStrip session={session} onPress={onPress} />
  ) : null;
}

function OngoingStrip({ session, onPress }) {
  const status = useCprStatus(session);
  const { heading, caption, time, label, tone: timerTone } = getTimerDisplay(status);
  const isPaused = status.state === 'paused';
  const tone = isPaused ? timerTone : 'red';
  const text = joinDetails(
    isPaused ? MESSAGES.cpr.timer.pausedName : MESSAGES.cpr.timer.name,
    isCycleEnding(status) ? caption : heading,
  );

  return (
    <Strip
      icon={isPaused ? 'pause' : 'heart'}
      tone={tone}
      text={text}
      aria-label={`${text}, ${label} ${time}`}
      onPress={onPress}
      trailing={
        <AppText variant="title" color={tone} isFixedSlot>
          {time}
        </AppText>
      }
    />
  );
}
