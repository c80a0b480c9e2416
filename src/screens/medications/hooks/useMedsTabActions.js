import { createMedicationDraft, createRepeatDraft } from '../../../domain/medications/drafts';
import useLogEvent from '../../../hooks/useLogEvent';
import useOverlays from '../../../hooks/useOverlays';
import useTapGuard from '../../../hooks/useTapGuard';
import MedicationSheet from '../MedicationSheet';

/** Returns the handlers of the Meds tab of the active call, whose id is callId. */
export default function useMedsTabActions(callId) {
  const { openSheet } = useOverlays();
  const logEvent = useLogEvent();
  // A stop removes its card, which moves another drug's Stop or Repeat under the finger.
  const { acceptTap, isDoubleTap } = useTapGuard();

  return {
    openEntry(tapTimeMs, drugId, kind) {
      openSheet(MedicationSheet, { target: { mode: 'log', callId, tapTimeMs }, drugId, kind });
    },

    editDose(event) {
      openSheet(MedicationSheet, { target: { mode: 'edit', callId, event } });
    },

    stopInfusion(tapTimeMs, drug) {
      if (!acceptTap()) return;
      logEvent(createMedicationDraft(drug, { kind: 'infusionStop' }), tapTimeMs);
    },

    repeatDose(tapTimeMs, drug, dose) {
      if (!isDoubleTap()) logEvent(createRepeatDraft(drug, dose), tapTimeMs);
    },
  };
}
