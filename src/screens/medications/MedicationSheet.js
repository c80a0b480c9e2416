import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, EventDetailsFields, Sheet } from '../../components';
import { createMedicationDraft } from '../../domain/medications/drafts';
import { getFieldName, parseEntry } from '../../domain/medications/entry';
import useEventForm from '../../hooks/useEventForm';
import { useConfigStore } from '../../hooks/useStores';
import { formatError, MESSAGES } from '../../i18n';
import DrugPicker from './components/DrugPicker';
import EntryFooter from './components/EntryFooter';
import EntryHeader from './components/EntryHeader';
import EntryPane from './components/EntryPane';
import QuantityChoiceList from './components/QuantityChoiceList';
import useMedicationEntry from './hooks/useMedicationEntry';

/**
 * Logs, adds or edits a MedicationEvent. Without drugId or target.event it opens on the drug
 * picker. buttonId names the shortcut that opened it. `onSaved` receives the entry's drug.
 */
export default function MedicationSheet({
  target,
  drugId,
  kind,
  buttonId,
  suggestedDrugName,
  onSaved,
}) {
  const messages = MESSAGES.medications;
  const form = useEventForm(target);
  const button = useConfigStore((state) => state.buttons.find(({ id }) => id === buttonId));
  const medication = useMedicationEntry(form, { drugId, kind, button });
  const { drug, entry } = medication;
  // A missed entry asks for its time first, since prefill and the available kinds depend on it.
  const firstPane = target.mode === 'add' ? 'initialTime' : 'entry';
  const [pane, setPane] = useState(drug ? firstPane : 'picker');
  const [entryError, setEntryError] = useState(null);

  function showPane(nextPane) {
    Keyboard.dismiss();
    setPane(nextPane);
  }

  function selectDrug(nextDrug) {
    medication.selectDrug(nextDrug);
    setEntryError(null);
    showPane(drug ? 'entry' : firstPane);
  }

  function changeEntry(nextEntry) {
    medication.setEntry(nextEntry);
    setEntryError(null);
  }

  // Storing the entry keeps a changed time from replacing a prefill that is out of view.
  function openDetails() {
    medication.setEntry(entry);
    showPane('details');
  }

  function closeDetails() {
    if (!form.time.commitTime().error) showPane('entry');
  }

  function saveEntry() {
    const values = parseEntry(entry);
    if (values.error) {
      setEntryError(formatError(values.error));
      closeDetails();
      return;
    }
    const draft = createMedicationDraft(drug, values.value);
    const isSaved = form.save({ ...draft, ...getButtonFields(drug, button, target.event) });
    if (isSaved) onSaved?.(drug);
  }

  function getPaneProps() {
    const showEntry = () => showPane('entry');
    if (pane === 'picker') {
      return {
        title: messages.picker.title,
        onBack: drug ? showEntry : undefined,
        children: (
          <DrugPicker
            selectedDrugId={drug?.id}
            callDrugs={medication.callDrugs}
            suggestedDrugName={suggestedDrugName}
            onSelect={selectDrug}
          />
        ),
      };
    }

    const footer = <EntryFooter form={form} medication={medication} onSave={saveEntry} />;
    if (pane === 'entry') {
      return {
        title: drug.name,
        headerContent: (
          <EntryHeader
            form={form}
            drugName={drug.name}
            onDrugPress={() => showPane('picker')}
            onTimePress={openDetails}
          />
        ),
        error: form.detailsError ?? form.error,
        footer,
        children: (
          <EntryPane
            form={form}
            medication={medication}
            error={entryError}
            onChange={changeEntry}
            onOpenChoices={showPane}
          />
        ),
      };
    }

    if (pane === 'details' || pane === 'initialTime') {
      const priorToCareLabel = entry.kind === 'infusionStart' ? messages.alreadyRunning : undefined;
      return {
        title: messages.sheet.timeAndNote,
        subtitle: drug.name,
        onBack: pane === 'details' ? closeDetails : undefined,
        error: form.error,
        footer:
          pane === 'details' ? (
            footer
          ) : (
            <Button label={messages.sheet.next} onPress={closeDetails} />
          ),
        children: <EventDetailsFields form={form} priorToCareLabel={priorToCareLabel} />,
      };
    }

    const fieldName = getFieldName(entry.kind);
    const changeField = (field) => {
      changeEntry({ ...entry, [fieldName]: field });
      showEntry();
    };
    return {
      title: messages.fields[pane],
      subtitle: drug.name,
      onBack: showEntry,
      children: (
        <QuantityChoiceList choiceField={pane} field={entry[fieldName]} onChange={changeField} />
      ),
    };
  }

  // One Sheet for all panes, so that it stays open while they change.
  return <Sheet isDirty={form.isDirty || medication.isDirty} {...getPaneProps()} />;
}

/** An entry counts on a shortcut button only while its drug is unchanged. */
function getButtonFields(drug, button, event) {
  if (event?.drugId === drug.id) return { buttonId: event.buttonId };
  return button?.drugId === drug.id ? { buttonId: button.id, color: button.color } : {};
}
