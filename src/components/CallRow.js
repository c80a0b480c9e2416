import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { SCREEN_NAMES } from '../constants';
import { getAgeInDays, getEntryStatus } from '../domain/callStatus';
import { getElapsedMs } from '../domain/time';
import { useClockStore } from '../hooks/useStores';
import useTimeFormat from '../hooks/useTimeFormat';
import { MESSAGES } from '../i18n';
import { joinUnbreakable } from '../i18n/grammar';
import Badge from './Badge';
import ListRow from './ListRow';

const APPEARANCE_BY_STATUS = {
  unreadable: { icon: 'warning-outline', tone: 'red' },
  active: { icon: 'pulse', tone: 'green' },
  empty: { icon: 'document-outline', tone: 'slate' },
  undocumented: { icon: 'document-text-outline', tone: 'amber' },
  documented: { icon: 'checkmark-done', tone: 'green' },
};

/** The row of an IndexEntry, which opens Call Review. Other props go to the ListRow. */
export default memo(function CallRow({ entry, ...rowProps }) {
  const navigation = useNavigation();
  const Row = entry.isUnreadable ? UnreadableCallRow : ReadableCallRow;

  return (
    <Row
      entry={entry}
      onPress={() => navigation.navigate(SCREEN_NAMES.callReview, { callId: entry.id })}
      {...APPEARANCE_BY_STATUS[getEntryStatus(entry)]}
      {...rowProps}
    />
  );
});

function UnreadableCallRow({ entry, ...rowProps }) {
  const { rowTitle, rowSubtitle } = MESSAGES.recovery.unreadableCall;
  return <ListRow title={entry.label || rowTitle} subtitle={rowSubtitle} {...rowProps} />;
}

function ReadableCallRow({ entry, tone, ...rowProps }) {
  const { common, history } = MESSAGES;
  const timeFormat = useTimeFormat(entry);
  const ageInDays = useClockStore((state) => getAgeInDays(entry, state.nowMs));
  const isActive = entry.status === 'active';
  const subtitle = joinUnbreakable(
    history.formatCallStart(entry.startedAt, ageInDays, timeFormat),
    !isActive && common.formatTimeSpan(getElapsedMs(entry.startedAt, entry.endedAt)),
    history.formatEventCount(entry.eventCount),
  );
  const badgeLabel = isActive ? history.active : history.formatProgress(entry);
  const spokenBadgeLabel = isActive ? history.active : history.formatSpokenProgress(entry);

  return (
    <ListRow
      aria-label={`${entry.label}, ${subtitle}, ${spokenBadgeLabel}`}
      tone={tone}
      title={entry.label}
      subtitle={subtitle}
      trailing={<Badge label={badgeLabel} tone={tone} />}
      {...rowProps}
    />
  );
}
