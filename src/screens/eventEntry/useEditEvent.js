import { useCallback } from 'react';

import useOverlays from '../../hooks/useOverlays';
import CprEventSheet from '../cpr/CprEventSheet';
import MedicationSheet from '../medications/MedicationSheet';
import EventSheet from './EventSheet';

const SHEETS_BY_EVENT_TYPE = {
  button: EventSheet,
  freeText: EventSheet,
  medication: MedicationSheet,
  cpr: CprEventSheet,
};

/** Returns `(event) => void`, which opens the event in the sheet that logs its type. */
export default function useEditEvent() {
  const { openSheet } = useOverlays();

  return useCallback(
    (event) => {
      const target = { mode: 'edit', callId: event.callId, event };
      openSheet(SHEETS_BY_EVENT_TYPE[event.type], { target });
    },
    [openSheet],
  );
}
