import { Strip } from '../../../components';
import { getLastActivityAt } from '../../../domain/calls';
import { getElapsedMs, HOUR_MS } from '../../../domain/time';
import useStartCall from '../../../hooks/useStartCall';
import { useCallStore, useClockStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { selectActiveRecord } from '../../../store/selectors';

const MIN_INACTIVE_HOURS = 2;

/**
 * Offers a new call in one that seems to have been left running, so that the next patient is not
 * logged in it. Renders `fallback` in any other call.
 */
export default function InactiveCallStrip({ fallback }) {
  const { startCall } = useStartCall();
  const lastActivityAt = useCallStore(selectLastActivityAt);
  const inactiveHours = useClockStore(({ nowMs }) =>
    Math.floor(getElapsedMs(lastActivityAt ?? nowMs, nowMs) / HOUR_MS),
  );
  if (inactiveHours < MIN_INACTIVE_HOURS) return fallback;

  return (
    <Strip
      icon="time-outline"
      tone="amber"
      text={MESSAGES.activeCall.formatInactivity(inactiveHours)}
      onPress={startCall}
    />
  );
}

function selectLastActivityAt(state) {
  const record = selectActiveRecord(state);
  return record && getLastActivityAt(record);
}
