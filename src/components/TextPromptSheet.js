import { useState } from 'react';

import useOverlays from '../hooks/useOverlays';
import { formatError, MESSAGES } from '../i18n';
import Button from './Button';
import LabeledInput from './LabeledInput';
import Sheet from './Sheet';

/** Asks for one line of text. `onSubmit(text)` returns a Result; an error keeps the sheet open. */
export default function TextPromptSheet({
  title,
  label,
  initialText = '',
  placeholder,
  maxLength,
  submitLabel = MESSAGES.common.save,
  onSubmit,
}) {
  const { closeSheet } = useOverlays();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function submitText() {
    const result = onSubmit(text);
    if (result.error) setError(formatError(result.error));
    else closeSheet();
  }

  return (
    <Sheet
      title={title}
      isDirty={text !== initialText}
      footer={<Button label={submitLabel} onPress={submitText} />}
    >
      <LabeledInput
        label={label}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
        placeholder={placeholder}
        maxLength={maxLength}
        error={error}
        hasReminder
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
