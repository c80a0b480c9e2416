import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, LabeledInput, OptionGroup } from '../../../components';
import { MAX_UNIT_LENGTH, parseChoice, STANDARD_CHOICES } from '../../../domain/medications/units';
import { formatError, MESSAGES } from '../../../i18n';

/** Every standard choice of choiceField, and an input for the user's own. */
export default function ChoiceList({ choiceField, value, isOptional = false, onChange }) {
  const messages = MESSAGES.medications.choices;
  const [text, setText] = useState('');
  const isBlank = text.trim() === '';
  const typedChoice = parseChoice(text, choiceField);

  const choices = new Set([...STANDARD_CHOICES[choiceField], value].filter(Boolean));
  const options = [...choices, ...(isOptional ? [null] : [])].map((choice) => ({
    value: choice,
    label: choice ?? messages.none,
    style: styles.option,
  }));

  function submitTypedChoice() {
    if (!typedChoice.error) onChange(typedChoice.value);
  }

  return (
    <>
      <OptionGroup
        label={MESSAGES.medications.fields[choiceField]}
        options={options}
        value={value}
        onChange={onChange}
        isWrapped
      />
      <LabeledInput
        label={messages.formatOther(choiceField)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitTypedChoice}
        error={typedChoice.error && !isBlank ? formatError(typedChoice.error) : null}
        maxLength={MAX_UNIT_LENGTH}
        autoCapitalize="none"
      />
      <Button
        label={typedChoice.error ? messages.use : messages.formatUse(typedChoice.value)}
        disabled={Boolean(typedChoice.error)}
        onPress={submitTypedChoice}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: { minWidth: '31%' },
});
