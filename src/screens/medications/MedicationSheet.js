import { Button, EventDetailsFields, Sheet } from '../../components';
import { getFieldName } from '../../domain/medications/entry';
import { MESSAGES } from '../../i18n';
import EntryFooter from './components/EntryFooter';
import EntryHeader from './components/EntryHeader';
import EntryPane from './components/EntryPane';
import QuantityChoiceList from './components/QuantityChoiceList';
import DrugPicker from './DrugPicker';
import useMedicationSheet from './hooks/useMedicationSheet';

/**
 * Logs, adds or edits the MedicationEvent of `target`. The other props are optional:
 * - `drugId` and `kind` preselect. With no drug the sheet opens on the picker.
 * - `buttonId` is the shortcut that opened it; `suggestedDrugName` goes to the picker.
 * - `onSaved` receives the drug of the saved entry.
 */
export default function MedicationSheet({ suggestedDrugName, ...options }) {
  const messages = MESSAGES.medications;
  const { form, medication, pane, entryError, actions } = useMedicationSheet(options);
  const { drug, entry } = medication;
  const isDirty = form.isDirty || medication.isDirty;
  const showEntry = () => actions.showPane('entry');

  if (pane === 'picker') {
    return (
      <Sheet title={messages.picker.title} isDirty={isDirty} onBack={drug ? showEntry : undefined}>
        <DrugPicker
          selectedDrugId={drug?.id}
          callDrugs={medication.callDrugs}
          suggestedDrugName={suggestedDrugName}
          onSelect={actions.selectDrug}
        />
      </Sheet>
    );
  }

  const saveFooter = <EntryFooter form={form} medication={medication} onSave={actions.saveEntry} />;

  if (pane === 'entry') {
    const header = (
      <EntryHeader
        form={form}
        drugName={drug.name}
        onDrugPress={() => actions.showPane('picker')}
        onTimePress={actions.openDetails}
      />
    );
    return (
      <Sheet
        title={drug.name}
        headerContent={header}
        isDirty={isDirty}
        error={form.detailsError ?? form.error}
        footer={saveFooter}
      >
        <EntryPane
          form={form}
          medication={medication}
          error={entryError}
          onChange={actions.changeEntry}
          onOpenChoices={actions.showPane}
        />
      </Sheet>
    );
  }

  if (pane === 'details' || pane === 'initialTime') {
    const nextButton = <Button label={messages.sheet.next} onPress={actions.closeDetails} />;
    return (
      <Sheet
        title={messages.sheet.timeAndNote}
        subtitle={drug.name}
        isDirty={isDirty}
        onBack={pane === 'details' ? actions.closeDetails : undefined}
        error={form.error}
        footer={pane === 'details' ? saveFooter : nextButton}
      >
        <EventDetailsFields
          form={form}
          priorToCareLabel={messages.getPriorToCareLabel(entry.kind)}
        />
      </Sheet>
    );
  }

  const fieldName = getFieldName(entry.kind);

  function applyChoice(field) {
    actions.changeEntry({ [fieldName]: field });
    showEntry();
  }

  return (
    <Sheet title={messages.fields[pane]} subtitle={drug.name} isDirty={isDirty} onBack={showEntry}>
      <QuantityChoiceList choiceField={pane} field={entry[fieldName]} onChange={applyChoice} />
    </Sheet>
  );
}
