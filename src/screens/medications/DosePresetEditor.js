import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { SPACING } from '../../constants';
import { createAmountField, parseAmountField } from '../../domain/medications/entry';
import { formatDose } from '../../domain/medications/format';
import { formatError, MESSAGES } from '../../i18n';
import QuantityChoiceList from './components/QuantityChoiceList';
import QuantityEditor from './components/QuantityEditor';

/** Edits the one-tap dose of a shortcut for `drug`. `onSave` receives it, or null to remove it. */
export default function DosePresetEditor({ drug, dosePreset, onSave }) {
  const messages = MESSAGES.medications;
  const [field, setField] = useState(() =>
    createAmountField(dosePreset ?? { unit: drug.defaultUnit }),
  );
  const [openChoiceField, setOpenChoiceField] = useState(null);
  const [error, setError] = useState(null);
  const dose = parseAmountField(field);

  function changeField(nextField) {
    setField(nextField);
    setError(null);
    setOpenChoiceField(null);
  }

  function saveDose() {
    if (dose.error) setError(formatError(dose.error));
    else onSave(dose.value);
  }

  if (openChoiceField) {
    return (
      <View style={styles.pane}>
        <QuantityChoiceList choiceField={openChoiceField} field={field} onChange={changeField} />
        <Button
          variant="outlined"
          size="regular"
          label={MESSAGES.common.cancel}
          onPress={() => setOpenChoiceField(null)}
        />
      </View>
    );
  }

  return (
    <View style={styles.pane}>
      <QuantityEditor
        fieldName="amount"
        field={field}
        error={error}
        onChange={changeField}
        onOpenChoices={setOpenChoiceField}
      />
      <View style={styles.actions}>
        {dosePreset && (
          <Button variant="outlined" label={messages.preset.remove} onPress={() => onSave(null)} />
        )}
        <Button
          label={
            dose.error
              ? messages.preset.confirm
              : messages.choices.formatUse(formatDose(dose.value))
          }
          onPress={saveDose}
          style={styles.confirmButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.small },
  actions: { flexDirection: 'row', gap: SPACING.small },
  confirmButton: { flex: 1 },
});
