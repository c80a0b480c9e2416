import { getCallDurationMs } from '../domain/calls';
import { formatDuration } from '../domain/time';
import useNowMs from '../hooks/useNowMs';
import { MESSAGES } from '../i18n';
import AppText from './AppText';

/** The running duration of `call`. Other props go to the AppText. */
export default function CallTimer({ call, ...textProps }) {
  const duration = formatDuration(getCallDurationMs(call, useNowMs()));

  return (
    <AppText
      variant="timer"
      role="timer"
      aria-label={`${MESSAGES.activeCall.callTime} ${duration}`}
      numberOfLines={1}
      isFixedSlot
      {...textProps}
    >
      {duration}
    </AppText>
  );
}
