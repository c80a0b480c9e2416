import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { createButton, findButtonRemovalError } from '../../../domain/layouts/buttons';
import useOverlays from '../../../hooks/useOverlays';
import { useConfigStore, useStores } from '../../../hooks/useStores';
import { formatError, MESSAGES } from '../../../i18n';

/** Holds the unsaved fields of `button`, or of a new button of `layout`, and saves or removes it. */
export default function useButtonForm(layout, button) {
  const { config } = useStores();
  const { closeSheet, showDialog } = useOverlays();
  const initialFields = button ?? createButton();
  const [{ fields, error }, setForm] = useState({ fields: initialFields, error: null });
  const drug = useConfigStore((state) => state.drugs.find(({ id }) => id === fields.drugId));

  /** Returns the Result of the save, and closes the sheet on success. */
  function saveButton() {
    const { addButtons, updateButton } = config.getState();
    const result = button ? updateButton(button.id, fields) : addButtons(layout.id, [fields]);
    if (result.error) setForm({ fields, error: result.error });
    else closeSheet();
    return result;
  }

  function confirmRemoval() {
    const removalError = findButtonRemovalError(layout);
    if (removalError) {
      setForm({ fields, error: removalError });
      return;
    }
    showDialog({
      icon: 'trash-outline',
      title: MESSAGES.layouts.formatRemoveTitle(button.label),
      message: MESSAGES.layouts.removeButtonMessage,
      confirmLabel: MESSAGES.layouts.remove,
      isDestructive: true,
      onConfirm() {
        config.getState().removeButton(button.id);
        closeSheet();
      },
    });
  }

  const errorText = error && formatError(error);
  const isLabelError = error?.field === 'label';

  return {
    fields,
    drug,
    isDirty: !shallow(fields, initialFields),
    labelError: isLabelError ? errorText : null,
    generalError: isLabelError ? null : errorText,
    setFields: (changedFields) => setForm({ fields: changedFields, error: null }),
    saveButton,
    confirmRemoval,
  };
}
