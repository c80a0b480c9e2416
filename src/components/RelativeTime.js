import { getElapsedMs } from '../domain/time';
import { useClockStore } from '../hooks/useStores';
import { MESSAGES } from '../i18n';

/** The string "3 min ago", for use inside an AppText. It re-renders only when that changes. */
export default function RelativeTime({ time }) {
  return useClockStore(({ nowMs }) =>
    MESSAGES.common.formatRelativeTime(getElapsedMs(time, nowMs)),
  );
}
