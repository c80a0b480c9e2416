import { useState } from 'react';

import { Button, LabeledInput, Sheet } from '../../../components';
import useOverlays from '../../../hooks/useOverlays';
import { formatError, MESSAGES } from '../../../i18n';

/** Asks for one integer. `parseText(text)` returns a Result. Other props go to the Sheet. */
export default function WholeNumberSheet({
  label,
  initialValue,
  parseText,
  onSave,
  ...sheetProps
}) {
  const { closeSheet } = useOverlays();
  const initialText = String(initialValue ?? '');
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function saveValue() {
    const result = parseText(text);
    if (result.error) {
      setError(formatError(result.error));
      return;
    }
    onSave(result.value);
    closeSheet();
  }

  return (
    <Sheet
      isDirty={text !== initialText}
      footer={<Button label={MESSAGES.common.save} onPress={saveValue} />}
      {...sheetProps}
    >
      <LabeledInput
        label={label}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={saveValue}
        error={error}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
