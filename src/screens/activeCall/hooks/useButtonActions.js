import { useMemo } from 'react';

import { createButtonDraft } from '../../../domain/events';
import { createShortcutDraft } from '../../../domain/medications/drafts';
import useLogEvent from '../../../hooks/useLogEvent';
import { useStores } from '../../../hooks/useStores';
import EventSheet from '../../eventEntry/EventSheet';
import MedicationSheet from '../../medications/MedicationSheet';

/** Returns the grid's handlers, each `(button, tapTimeMs) => void`, with stable identities. */
export default function useButtonActions() {
  const { calls, config, overlays } = useStores();
  const logEvent = useLogEvent();

  return useMemo(() => {
    const findDrug = (button) => config.getState().drugs.find(({ id }) => id === button.drugId);

    function openButtonSheet(button, tapTimeMs) {
      const { openSheet } = overlays.getState();
      const target = { mode: 'log', callId: calls.getState().activeCallId, tapTimeMs };
      const drug = findDrug(button);
      if (drug) openSheet(MedicationSheet, { target, drugId: drug.id, buttonId: button.id });
      else openSheet(EventSheet, { target, button });
    }

    function logButton(button, tapTimeMs) {
      const drug = findDrug(button);
      if (!drug) logEvent(createButtonDraft(button), tapTimeMs);
      else if (button.dosePreset) logEvent(createShortcutDraft(button, drug), tapTimeMs);
      else openButtonSheet(button, tapTimeMs);
    }

    return { logButton, openButtonSheet };
  }, [calls, config, overlays, logEvent]);
}
