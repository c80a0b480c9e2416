import { isArrestOngoing } from '../../../domain/cpr/session';
import { createRepeatDraft } from '../../../domain/medications/drafts';
import { findEpinephrineDrug } from '../../../domain/medications/epinephrine';
import { formatDose } from '../../../domain/medications/format';
import { findRepeatableDose } from '../../../domain/medications/prefill';
import useLogEvent from '../../../hooks/useLogEvent';
import useOverlays from '../../../hooks/useOverlays';
import { useConfigStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { formatRepeatCount } from '../../../i18n/grammar';
import EpinephrineSheet from '../../medications/EpinephrineSheet';
import CprButton from './CprButton';

/** "Epinephrine", which opens the medication sheet, and its one-tap "Repeat". */
export default function EpinephrineButtons({ record, doseCount }) {
  const { openSheet } = useOverlays();
  const logEvent = useLogEvent();
  const drug = useConfigStore(({ drugs, settings }) =>
    findEpinephrineDrug(drugs, settings.epinephrineDrugId),
  );
  // Outside an arrest the last dose is a push dose, which this Repeat button must not log.
  const isArrest = isArrestOngoing(record.cprSession);
  const lastDose = isArrest && drug ? findRepeatableDose(record, drug.id) : null;
  const disabledReason = isArrest ? MESSAGES.cpr.nothingToRepeat : MESSAGES.cpr.duringCprOnly;

  function openEpinephrineSheet(tapTimeMs) {
    openSheet(EpinephrineSheet, { target: { mode: 'log', callId: record.call.id, tapTimeMs } });
  }

  return (
    <>
      <CprButton
        label={MESSAGES.cpr.epinephrine}
        detail={doseCount > 0 && formatRepeatCount(doseCount)}
        icon="medkit-outline"
        tone="purple"
        onPress={openEpinephrineSheet}
      />
      <CprButton
        label={MESSAGES.cpr.repeat}
        detail={lastDose ? drug.name : disabledReason}
        detailSuffix={lastDose && formatDose({ amount: lastDose.amount, unit: lastDose.unit })}
        icon="repeat"
        tone="purple"
        disabled={!lastDose}
        onPress={(tapTimeMs) => logEvent(createRepeatDraft(drug, lastDose), tapTimeMs)}
      />
    </>
  );
}
