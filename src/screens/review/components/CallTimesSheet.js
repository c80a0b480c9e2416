import { useState } from 'react';

import { Button, Sheet, TimeField } from '../../../components';
import { SPACING } from '../../../constants';
import { getTimeline, isEnteredEvent } from '../../../domain/events';
import { getEndInputBounds, getStartInputBounds } from '../../../domain/review/callTimes';
import { formatClockTime, formatWithPattern } from '../../../domain/time';
import useOverlays from '../../../hooks/useOverlays';
import { useCallStore } from '../../../hooks/useStores';
import useTimeFormat from '../../../hooks/useTimeFormat';
import useTimeInput from '../../../hooks/useTimeInput';
import { formatError, MESSAGES } from '../../../i18n';

const TEXT = MESSAGES.review.callTimes;

/** Edits the start of the call, and its end unless the call is active. */
export default function CallTimesSheet({ record }) {
  const { call } = record;
  const { closeSheet } = useOverlays();
  const setCallTimes = useCallStore((state) => state.setCallTimes);
  const timeFormat = useTimeFormat(call);
  const [rejection, setRejection] = useState(null);

  const start = useTimeInput({
    initialMs: Date.parse(call.startedAt),
    getBounds: () => getStartInputBounds(record),
    timeFormat,
  });
  const end = useTimeInput({
    initialMs: Date.parse(call.endedAt ?? call.startedAt),
    getBounds: () => getEndInputBounds(record, timeFormat),
    timeFormat,
  });

  function saveTimes() {
    const startTime = start.commitTime();
    const endTime = end.commitTime();
    if (startTime.error || endTime.error) return;

    const times = { startedAtMs: startTime.value, endedAtMs: endTime.value };
    const { error } = setCallTimes(call.id, times);
    if (error) setRejection({ ...times, error });
    else closeSheet();
  }

  const isRejected = rejection?.startedAtMs === start.timeMs && rejection.endedAtMs === end.timeMs;
  const formatInputDate = (input) => formatWithPattern(input.timeMs, 'ddd, MMM D', timeFormat);
  const lastEvent = getTimeline(record.events).findLast(isEnteredEvent);

  return (
    <Sheet
      title={TEXT.action}
      subtitle={lastEvent && TEXT.formatHint(formatClockTime(lastEvent.occurredAt, timeFormat))}
      gap={SPACING.large}
      isDirty={start.isDirty || end.isDirty}
      error={isRejected ? formatError(rejection.error, timeFormat) : null}
      footer={<Button label={MESSAGES.common.save} onPress={saveTimes} />}
    >
      <TimeField label={TEXT.start} input={start} hint={formatInputDate(start)} />
      {call.endedAt !== null && (
        <TimeField label={TEXT.end} input={end} hint={formatInputDate(end)} />
      )}
    </Sheet>
  );
}
