import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, ListRow, Touchable } from '../../../components';
import { SPACING, TARGET_SIZE } from '../../../constants';
import { parseInteger } from '../../../domain/cpr/integerInput';
import useOverlays from '../../../hooks/useOverlays';
import { MESSAGES } from '../../../i18n';
import IntegerSheet from './IntegerSheet';

/** An integer setting within `range`. − and + move it by `step`; a tap on it opens a keypad. */
export default function StepperRow({
  label,
  description,
  unitLabel,
  value,
  valueText = String(value),
  range,
  step,
  onChange,
}) {
  const { openSheet } = useOverlays();

  function openValueSheet() {
    openSheet(IntegerSheet, {
      title: label,
      subtitle: description,
      label: unitLabel,
      initialValue: value,
      parseText: (text) => parseInteger(text, range),
      onSave: onChange,
    });
  }

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={MESSAGES.cpr.settings.formatDecrease(label)}
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - step))}
      />
      <Touchable
        aria-label={`${valueText}, ${label}`}
        onPress={openValueSheet}
        style={styles.value}
      >
        <AppText variant="action" isCentered isFixedSlot>
          {valueText}
        </AppText>
      </Touchable>
      <IconButton
        icon="add"
        label={MESSAGES.cpr.settings.formatIncrease(label)}
        disabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + step))}
      />
    </View>
  );

  return <ListRow title={label} subtitle={description} trailing={stepper} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.small },
  stepper: { flexDirection: 'row' },
  value: { minWidth: 68, minHeight: TARGET_SIZE.regular, justifyContent: 'center' },
});
