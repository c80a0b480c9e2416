import { ListRow } from '../../../components';
import { getAgeInDays } from '../../../domain/callStatus';
import { getElapsedMs } from '../../../domain/time';
import { useClockStore } from '../../../hooks/useStores';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { MESSAGES } from '../../../i18n';
import { joinDetails } from '../../../i18n/grammar';

const ICONS_BY_DEVICE = { phone: 'phone-portrait-outline', watch: 'watch-outline' };

/** The row of an IndexEntry. `device` distinguishes two calls that often have the same label. */
export default function CallEntryRow({ entry, device, onPress }) {
  const { common, history, watch } = MESSAGES;
  const timeFormat = useTimeFormat(entry);
  const ageInDays = useClockStore((state) => getAgeInDays(entry, state.nowMs));
  // The watch's parallel call is stored as ended while it runs.
  const isRunning = entry.status === 'active' || device === 'watch';

  return (
    <ListRow
      icon={ICONS_BY_DEVICE[device] ?? (isRunning ? 'pulse' : 'document-text-outline')}
      tone={isRunning ? 'green' : 'slate'}
      title={joinDetails(watch.devices[device], entry.label)}
      subtitle={joinDetails(
        history.formatCallStart(entry.startedAt, ageInDays, timeFormat),
        isRunning
          ? history.active
          : common.formatTimeSpan(getElapsedMs(entry.startedAt, entry.endedAt)),
        history.formatEventCount(entry.eventCount),
      )}
      onPress={onPress}
    />
  );
}
