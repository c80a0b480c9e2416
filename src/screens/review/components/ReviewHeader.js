import { memo } from 'react';

import { IconButton, ScreenHeader } from '../../../components';
import { isDateDifferent } from '../../../domain/review/timelineRows';
import { formatShortTime, formatUtcOffset, formatWithPattern } from '../../../domain/time';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { MESSAGES } from '../../../i18n';
import { joinUnbreakable } from '../../../i18n/grammar';
import useCallMenu from '../hooks/useCallMenu';
import useExportMenu from '../hooks/useExportMenu';

export default memo(function ReviewHeader({ call }) {
  const timeFormat = useTimeFormat(call);
  const { isExporting, openExportMenu } = useExportMenu(call.id);
  const openCallMenu = useCallMenu(call);

  const subtitle = joinUnbreakable(
    formatDateRange(call.startedAt, call.endedAt ?? call.startedAt, timeFormat),
    formatTimeRange(call, timeFormat),
    formatUtcOffset(call.utcOffsetMinutes),
  );
  const actions = (
    <>
      <IconButton
        icon={isExporting ? 'hourglass-outline' : 'share-outline'}
        label={MESSAGES.review.export.action}
        disabled={isExporting}
        onPress={openExportMenu}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={MESSAGES.common.moreActions}
        onPress={openCallMenu}
      />
    </>
  );

  return <ScreenHeader title={call.label} subtitle={subtitle} actions={actions} />;
});

/** Returns "09:14–10:20" or "09:14–now". */
function formatTimeRange({ startedAt, endedAt }, timeFormat) {
  const endTime = endedAt ? formatShortTime(endedAt, timeFormat) : MESSAGES.review.now;
  return `${formatShortTime(startedAt, timeFormat)}–${endTime}`;
}

/** Returns "Jan 8", "Jan 8–9" or "Jan 31–Feb 1". */
function formatDateRange(startedAt, endedAt, timeFormat) {
  const startDate = formatWithPattern(startedAt, 'MMM D', timeFormat);
  if (!isDateDifferent(startedAt, endedAt, timeFormat)) return startDate;
  const isSameMonth = startDate.startsWith(formatWithPattern(endedAt, 'MMM', timeFormat));
  return `${startDate}–${formatWithPattern(endedAt, isSameMonth ? 'D' : 'MMM D', timeFormat)}`;
}
