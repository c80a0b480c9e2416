import { StyleSheet } from 'react-native';

import { countCharacters, normalizeText } from '../domain/text';
import AppText from './AppText';
import ErrorText from './ErrorText';
import InputFrame from './InputFrame';
import LabeledGroup from './LabeledGroup';
import ReminderHint from './ReminderHint';

/**
 * A text input with its label, error and optional identifying-data reminder. `maxLength` only
 * drives the counter: longer text is kept, for the form to reject with a message.
 */
export default function LabeledInput({
  label,
  value,
  error,
  maxLength,
  hasReminder = false,
  multiline = false,
  ...frameProps
}) {
  return (
    <LabeledGroup
      label={label}
      trailing={maxLength && <CharacterCounter text={value} maxLength={maxLength} />}
    >
      <InputFrame
        aria-label={label}
        value={value}
        hasError={Boolean(error)}
        multiline={multiline}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        inputStyle={multiline && styles.multiline}
        {...frameProps}
      />
      <ErrorText text={error} />
      {hasReminder && <ReminderHint />}
    </LabeledGroup>
  );
}

function CharacterCounter({ text, maxLength }) {
  const length = countCharacters(normalizeText(text));

  return (
    <AppText variant="caption" color={length > maxLength ? 'red' : 'onSurfaceMuted'}>
      {`${length}/${maxLength}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 64, maxHeight: 120, textAlignVertical: 'top' },
});
