import { useState } from 'react';

import { findEpinephrineDrug } from '../../domain/medications/epinephrine';
import { useStores } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import MedicationSheet from './MedicationSheet';

/**
 * The medication sheet of the CPR panel's Epinephrine button. With no matching drug it opens on
 * the picker, and stores the choice once an entry is saved with it.
 */
export default function EpinephrineSheet({ target }) {
  const { config } = useStores();
  const [drug] = useState(() => {
    const { drugs, settings } = config.getState();
    return findEpinephrineDrug(drugs, settings.epinephrineDrugId);
  });

  if (drug) return <MedicationSheet target={target} drugId={drug.id} kind="dose" />;

  return (
    <MedicationSheet
      target={target}
      kind="dose"
      suggestedDrugName={MESSAGES.medications.epinephrine}
      onSaved={({ id }) => config.getState().updateSettings({ epinephrineDrugId: id })}
    />
  );
}
