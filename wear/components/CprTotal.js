import { formatDuration } from '../../src/domain/time';
import { MESSAGES } from '../../src/i18n';
import useCprTimer from '../hooks/useCprTimer';
import { WATCH_MESSAGES } from '../messages';
import WatchText from './WatchText';

export default function CprTotal() {
  const duration = formatDuration(useCprTimer().status.totalMs);

  return (
    <WatchText
      color="onSurfaceMuted"
      role="timer"
      aria-label={`${MESSAGES.cpr.totalTime} ${duration}`}
    >
      {WATCH_MESSAGES.cpr.formatTotal(duration)}
    </WatchText>
  );
}
