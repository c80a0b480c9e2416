import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '../../../components';
import { SPACING } from '../../../constants';
import { MESSAGES } from '../../../i18n';
import useDrugForm from '../hooks/useDrugForm';
import DrugFields from './DrugFields';

/** Adds a drug from inside the picker. `onAdded` receives the Drug. */
export default function NewDrugForm({ initialName, onAdded, onCancel }) {
  const form = useDrugForm({ initialName });

  function addDrug() {
    const result = form.saveDrug();
    if (!result.error) onAdded(result.value);
  }

  return (
    <View style={styles.form}>
      <AppText variant="rowTitle" role="heading">
        {MESSAGES.medications.editor.newTitle}
      </AppText>
      <DrugFields form={form} />
      {form.openChoiceField ? (
        <Button
          variant="outlined"
          size="regular"
          label={MESSAGES.common.cancel}
          onPress={() => form.setOpenChoiceField(null)}
        />
      ) : (
        <View style={styles.actions}>
          <Button
            variant="outlined"
            label={MESSAGES.common.cancel}
            onPress={onCancel}
            style={styles.cancelButton}
          />
          <Button
            label={MESSAGES.medications.list.add}
            onPress={addDrug}
            style={styles.addButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.medium },
  actions: { flexDirection: 'row', gap: SPACING.small },
  cancelButton: { flex: 1 },
  addButton: { flex: 2 },
});
