import { useRef, useState } from 'react';

import { Button, LabeledInput, Sheet } from '../../../components';
import { changeDrug } from '../../../domain/layouts/buttonForm';
import { LIMITS } from '../../../domain/limits';
import { MESSAGES } from '../../../i18n';
import DosePresetEditor from '../../medications/DosePresetEditor';
import DrugPicker from '../../medications/DrugPicker';
import useButtonForm from '../hooks/useButtonForm';
import ButtonOptions from './ButtonOptions';

/** Edits `button`, or without one adds a button to `layout`. */
export default function ButtonEditorSheet({ layout, button }) {
  const { common, layouts } = MESSAGES;
  const form = useButtonForm(layout, button);
  const { fields, drug } = form;
  const [pane, setPane] = useState('main');
  const labelInputRef = useRef(null);

  function returnWithFields(changedFields) {
    form.setFields(changedFields);
    setPane('main');
  }

  // Focus scrolls a rejected label, with its message, into view.
  function saveButton() {
    if (form.saveButton().error?.field === 'label') labelInputRef.current.focus();
  }

  if (pane === 'drug') {
    return (
      <Sheet title={layouts.medication} onBack={() => setPane('main')} isDirty>
        <DrugPicker
          selectedDrugId={fields.drugId}
          onSelect={(selectedDrug) => returnWithFields(changeDrug(fields, selectedDrug, drug))}
        />
      </Sheet>
    );
  }

  if (pane === 'dosePreset') {
    return (
      <Sheet title={layouts.dosePreset} subtitle={drug.name} onBack={() => setPane('main')} isDirty>
        <DosePresetEditor
          drug={drug}
          dosePreset={fields.dosePreset}
          onSave={(dosePreset) => returnWithFields({ ...fields, dosePreset })}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={button ? layouts.editButton : layouts.newButton}
      onDelete={button && form.confirmRemoval}
      deleteLabel={layouts.removeButton}
      isDirty={form.isDirty}
      error={form.generalError}
      footer={<Button label={common.save} onPress={saveButton} />}
    >
      <LabeledInput
        ref={labelInputRef}
        label={layouts.label}
        value={fields.label}
        onChangeText={(label) => form.setFields({ ...fields, label })}
        placeholder={layouts.labelPlaceholder}
        maxLength={LIMITS.buttonLabelLength}
        error={form.labelError}
        autoFocus={fields.label === ''}
        hasReminder
      />
      <ButtonOptions
        fields={fields}
        drug={drug}
        onChange={form.setFields}
        onEditDrug={() => setPane('drug')}
        onEditDosePreset={() => setPane('dosePreset')}
      />
    </Sheet>
  );
}
