import { AppText } from '../../../components';
import { getArrestEpisodes } from '../../../domain/cpr/episodes';
import { isArrestOngoing } from '../../../domain/cpr/session';
import { formatClockTime } from '../../../domain/time';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { MESSAGES } from '../../../i18n';
import { joinDetails } from '../../../i18n/grammar';

/** One line about the latest arrest: its start, then its first rhythm or its end. */
export default function EpisodeLine({ record }) {
  const timeFormat = useTimeFormat(record.call);

  return (
    <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2} isCentered isFixedSlot>
      {describeLatestEpisode(record, timeFormat)}
    </AppText>
  );
}

function describeLatestEpisode(record, timeFormat) {
  const { formatFirstRhythm, formatOutcome, formatStarted, idleHint } = MESSAGES.cpr;
  const session = record.cprSession;
  if (session.stateChangedAt === null) return idleHint;

  // There is no episode when ROSC was logged without compressions.
  const episode = getArrestEpisodes(record, Date.parse(session.stateChangedAt)).at(-1);
  const start = episode && formatStarted(formatClockTime(episode.startedAt, timeFormat));
  if (isArrestOngoing(session)) {
    return joinDetails(start, episode.firstRhythm && formatFirstRhythm(episode.firstRhythm));
  }
  const endTime = formatClockTime(session.stateChangedAt, timeFormat);
  return joinDetails(start, formatOutcome(session.state, endTime));
}
