import { useState } from 'react';
import { Keyboard } from 'react-native';

import { createMedicationDraft } from '../../../domain/medications/drafts';
import { parseEntry } from '../../../domain/medications/entry';
import useEventForm from '../../../hooks/useEventForm';
import { useConfigStore } from '../../../hooks/useStores';
import useTapGuard from '../../../hooks/useTapGuard';
import { formatError } from '../../../i18n';
import useMedicationEntry from './useMedicationEntry';

/**
 * Holds the pane and the actions of MedicationSheet. `pane` is 'picker', 'initialTime', 'entry',
 * 'details', or the choiceField of an open choice list.
 */
export default function useMedicationSheet({ target, drugId, kind, buttonId, onSaved }) {
  const form = useEventForm(target);
  const button = useConfigStore((state) => state.buttons.find(({ id }) => id === buttonId));
  const medication = useMedicationEntry(form, { drugId, kind, button });
  const { drug, entry } = medication;
  // A missed entry asks for its time first, since prefill and the available kinds depend on it.
  const firstPane = target.mode === 'add' ? 'initialTime' : 'entry';
  const [pane, setPane] = useState(drug ? firstPane : 'picker');
  const [entryError, setEntryError] = useState(null);
  // The save button, with a prefilled dose, can appear where a drug tile or Next was.
  const { recordTap, clearTap, isDoubleTap } = useTapGuard();

  function showPane(nextPane) {
    if (nextPane === pane) return;
    if (nextPane === 'entry') recordTap();
    Keyboard.dismiss();
    setPane(nextPane);
  }

  function selectDrug(nextDrug) {
    medication.selectDrug(nextDrug);
    setEntryError(null);
    showPane(drug ? 'entry' : firstPane);
  }

  function changeEntry(changes) {
    medication.setEntry({ ...entry, ...changes });
    setEntryError(null);
    clearTap();
  }

  // Storing the entry keeps a changed time from replacing a prefill that is out of view.
  function openDetails() {
    changeEntry({});
    showPane('details');
  }

  function closeDetails() {
    if (!form.time.commitTime().error) showPane('entry');
  }

  function saveEntry() {
    if (isDoubleTap()) return;
    const values = parseEntry(entry);
    if (values.error) {
      setEntryError(formatError(values.error));
      closeDetails();
      return;
    }
    const draft = createMedicationDraft(drug, values.value);
    const isSaved = form.saveDraft({ ...draft, ...getButtonFields(drug, button, target.event) });
    if (isSaved) onSaved?.(drug);
  }

  const actions = { showPane, selectDrug, changeEntry, openDetails, closeDetails, saveEntry };
  return { form, medication, pane, entryError, actions };
}

/** An entry counts on a shortcut button only while its drug is unchanged. */
function getButtonFields(drug, button, event) {
  if (event?.drugId === drug.id) return { buttonId: event.buttonId };
  return button?.drugId === drug.id ? { buttonId: button.id, color: button.color } : {};
}
