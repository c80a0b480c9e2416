import { memo } from 'react';

import { IconButton, ScreenHeader } from '../../../components';
import { formatUtcOffset } from '../../../domain/time';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { MESSAGES } from '../../../i18n';
import { joinUnbreakable } from '../../../i18n/grammar';
import useCallMenu from '../hooks/useCallMenu';
import useExportMenu from '../hooks/useExportMenu';
import { formatDateRange, formatTimeRange } from '../reviewText';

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
