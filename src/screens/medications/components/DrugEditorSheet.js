import { useState } from 'react';

import { Button, Card, Sheet, SwitchField } from '../../../components';
import { findEpinephrineDrug } from '../../../domain/medications/epinephrine';
import useOverlays from '../../../hooks/useOverlays';
import { useStores } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import useDrugForm from '../hooks/useDrugForm';
import DrugFields from './DrugFields';

/** Edits `drug`, or adds one when it is omitted. */
export default function DrugEditorSheet({ drug }) {
  const messages = MESSAGES.medications.editor;
  const { closeSheet, showDialog } = useOverlays();
  const [{ drugs, buttons, settings, deleteDrug, updateSettings }] = useState(
    useStores().config.getState,
  );
  const form = useDrugForm({ drug });
  const wasEpinephrine = settings.epinephrineDrugId === drug?.id;
  const [isEpinephrine, setIsEpinephrine] = useState(wasEpinephrine);
  // The drug that is found by its name cannot be switched off.
  const hasEpinephrineSwitch =
    Boolean(drug) &&
    (wasEpinephrine || findEpinephrineDrug(drugs, settings.epinephrineDrugId) !== drug);

  function saveDrug() {
    if (form.saveDrug().error) return;
    if (isEpinephrine !== wasEpinephrine)
      updateSettings({ epinephrineDrugId: isEpinephrine ? drug.id : null });
    closeSheet();
  }

  function confirmDeletion() {
    const shortcutCount = buttons.filter((button) => button.drugId === drug.id).length;
    showDialog({
      icon: 'trash-outline',
      title: messages.formatDeleteTitle(drug.name),
      message: messages.deleteMessage,
      notice: shortcutCount > 0 ? messages.formatShortcutNotice(shortcutCount) : null,
      confirmLabel: MESSAGES.common.delete,
      isDestructive: true,
      onConfirm() {
        deleteDrug(drug.id);
        closeSheet();
      },
    });
  }

  if (form.openChoiceField) {
    return (
      <Sheet
        title={MESSAGES.medications.fields[form.openChoiceField]}
        isDirty={form.isDirty}
        onBack={() => form.setOpenChoiceField(null)}
      >
        <DrugFields form={form} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={drug ? messages.editTitle : messages.newTitle}
      isDirty={form.isDirty}
      onDelete={drug && confirmDeletion}
      deleteLabel={messages.delete}
      footer={<Button label={MESSAGES.common.save} onPress={saveDrug} />}
    >
      <DrugFields form={form} />
      {hasEpinephrineSwitch && (
        <Card isPadded={false}>
          <SwitchField
            label={messages.isEpinephrine}
            value={isEpinephrine}
            onChange={setIsEpinephrine}
          />
        </Card>
      )}
    </Sheet>
  );
}
