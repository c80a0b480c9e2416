import { useState } from 'react';

import { MenuSheet } from '../../../components';
import useOverlays from '../../../hooks/useOverlays';
import useServices from '../../../hooks/useServices';
import { useStores } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { createReport } from '../report/createReport';

const TEXT = MESSAGES.review.export;

/** `isExporting` lasts until the system dialog closes, since Android rejects a second request. */
export default function useExportMenu(callId) {
  const { clock, printer } = useServices();
  const { calls, config } = useStores();
  const { openSheet, showMessage } = useOverlays();
  const [isExporting, setIsExporting] = useState(false);

  // Reads the stores now, because the active call can gain events while the menu is open.
  async function exportReport(sendReport, failureMessage) {
    const record = calls.getState().records[callId];
    const { settings } = config.getState();
    setIsExporting(true);
    try {
      await sendReport(createReport(record, { nowMs: clock.getNowMs(), settings }));
    } catch {
      showMessage(failureMessage, 'error');
    }
    setIsExporting(false);
  }

  function openExportMenu() {
    openSheet(MenuSheet, {
      title: TEXT.action,
      subtitle: TEXT.subtitle,
      items: [
        {
          label: TEXT.print,
          icon: 'print-outline',
          onPress: () => exportReport(printer.printReport, TEXT.printFailed),
        },
        {
          label: TEXT.share,
          icon: 'share-outline',
          onPress: () => exportReport(printer.shareReport, TEXT.shareFailed),
        },
      ],
    });
  }

  return { isExporting, openExportMenu };
}
