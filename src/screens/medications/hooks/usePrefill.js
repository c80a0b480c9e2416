import { getDefaultKind } from '../../../domain/medications/entry';
import { findEarlierCallSources, findPrefillSources } from '../../../domain/medications/prefill';
import useEarlierRecords from './useEarlierRecords';

/**
 * Returns `{ kind, doseEvent, rateEvent, isArrest }` for a new entry of drugId. The order of
 * precedence is button.dosePreset, then `record`, then earlier calls.
 */
export default function usePrefill(record, drugId, { isArrest, course, button }) {
  const callSources = findPrefillSources(record, drugId, isArrest);
  const presetDose = getPresetDose(button, drugId);
  const doseEvent = presetDose ?? callSources.doseEvent;
  const rateEvent = course?.lastRateEvent ?? callSources.rateEvent;
  // In an arrest the sheet opens on a dose, which a rate cannot prefill.
  const hasCallSource = Boolean(doseEvent || (rateEvent && !isArrest));
  const earlierRecords = useEarlierRecords(record.call, hasCallSource ? null : drugId);

  if (hasCallSource) {
    const sources = { doseEvent, rateEvent, isArrest };
    const kind = presetDose?.kind ?? getDefaultKind({ ...sources, isRunning: Boolean(course) });
    return { ...sources, kind };
  }

  const earlier = findEarlierCallSources(earlierRecords, drugId, isArrest);
  return {
    // An earlier call selects "Start infusion" only for a drug that it has no dose of.
    kind: earlier.doseEvent?.kind ?? getDefaultKind({ ...earlier, isArrest, isRunning: false }),
    doseEvent: earlier.doseEvent,
    rateEvent: rateEvent ?? earlier.rateEvent,
    isArrest,
  };
}

function getPresetDose(button, drugId) {
  const hasPreset = button?.drugId === drugId && button.dosePreset;
  return hasPreset ? { ...button.dosePreset, kind: 'dose', isPreset: true } : null;
}
