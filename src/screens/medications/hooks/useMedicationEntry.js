import { useMemo, useState } from 'react';

import { isDuringArrest } from '../../../domain/cpr/episodes';
import { isArrestOngoing } from '../../../domain/cpr/session';
import { getCallDrugs, resolveDrug } from '../../../domain/medications/drugs';
import {
  applyArrestState,
  createPrefilledEntry,
  createStoredEntry,
} from '../../../domain/medications/entry';
import { findInfusionAt } from '../../../domain/medications/infusions';
import { useStores } from '../../../hooks/useStores';
import usePrefill from './usePrefill';

/**
 * Holds the drug and the entry of a medication sheet. `form` comes from useEventForm. `entry` is
 * null until a drug is selected; `course` is the drug's infusion at the form's time, or null.
 */
export default function useMedicationEntry(form, { drugId, kind, button }) {
  const { mode, callId, event } = form.target;
  const { calls, config } = useStores();

  // A snapshot: an event from the watch must not change a number that the user has already read.
  const [record] = useState(() => calls.getState().records[callId]);
  const [callDrugs] = useState(() => getCallDrugs(config.getState().drugs, record.events));
  const [drug, setDrug] = useState(() =>
    getInitialDrug([...callDrugs, ...config.getState().drugs], drugId, event),
  );
  const [storedEntry] = useState(() => (event ? createStoredEntry(drug, event) : null));
  // A new entry is null until the first input, and follows the prefill, which may load late.
  const [editedEntry, setEntry] = useState(storedEntry);

  // A live entry follows every logged event, even if the device clock has moved back.
  const isLive = mode === 'log' && form.timeShiftMs === 0;
  const timeMs = isLive ? Infinity : form.time.timeMs;
  const isArrest = isLive ? isArrestOngoing(record.cprSession) : isDuringArrest(record, timeMs);
  const course = useMemo(() => {
    const otherEvents = record.events.filter(({ id }) => id !== event?.id);
    return drug && findInfusionAt(otherEvents, drug.id, timeMs);
  }, [record, event, drug, timeMs]);
  const prefill = usePrefill(record, drug && !event ? drug.id : null, { isArrest, course, button });

  function createNewEntry() {
    const isRequestedDrug = !drugId || drugId === drug.id;
    return createPrefilledEntry(drug, kind && isRequestedDrug ? kind : prefill.kind, prefill);
  }

  /** Correcting the drug of a stored event keeps its values; a new entry is reset. */
  function selectDrug(nextDrug) {
    if (nextDrug.id === drug?.id) return;
    setDrug(nextDrug);
    if (!event) setEntry(null);
  }

  const entry = drug && applyArrestState(editedEntry ?? createNewEntry(), isArrest);
  const isDirty = editedEntry !== storedEntry;
  return { drug, callDrugs, course, entry, isDirty, selectDrug, setEntry };
}

// An edited event keeps the name that it was logged under.
function getInitialDrug(drugs, drugId, event) {
  if (event) return { ...resolveDrug(drugs, event), name: event.label };
  return drugs.find(({ id }) => id === drugId) ?? null;
}
