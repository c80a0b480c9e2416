import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../../components';
import { RADIUS, SPACING, TARGET_SIZE } from '../../../constants';
import { parseEntry } from '../../../domain/medications/entry';
import { MESSAGES } from '../../../i18n';
import { joinDetails } from '../../../i18n/grammar';
import { isLongName } from '../drugDisplay';

/** The save button, labeled with the whole entry, and Delete for a stored event. */
export default function EntryFooter({ form, medication, onSave }) {
  const messages = MESSAGES.medications;
  const { drug, entry, course } = medication;
  const { mode } = form.target;

  const label = messages.sheet.formatSaveLabel({
    mode,
    drugName: drug.name,
    values: parseEntry(entry).value,
    previousRateEvent: course?.lastRateEvent,
  });

  const detail = joinDetails(
    (mode === 'add' || form.time.isDirty) && messages.sheet.formatAtTime(form.time.text),
    form.isPriorToCare && messages.getPriorToCareLabel(entry.kind),
  );

  return (
    <View style={styles.row}>
      {form.confirmDeletion && (
        <IconButton
          icon="trash-outline"
          label={MESSAGES.eventEntry.deleteEvent}
          onPress={form.confirmDeletion}
          style={styles.deleteButton}
        />
      )}
      <Button
        label={preventQuantityWrap(label)}
        detail={detail}
        aria-label={joinDetails(label, detail)}
        onPress={onSave}
        style={[styles.saveButton, isLongName(drug.name) && styles.threeLineButton]}
      />
    </View>
  );
}

/** Keeps each number on the line of its unit, and a rate change on one line. */
function preventQuantityWrap(label) {
  return label.replace(/([\d→]) /g, '$1\u00a0');
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  deleteButton: { width: TARGET_SIZE.large, height: 'auto', borderRadius: RADIUS.button },
  saveButton: { flex: 1 },
  // Reserved from the start, so that the keypad does not move when the label grows.
  threeLineButton: { minHeight: 74 },
});
