import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Keypad, QuantityDisplay, Sheet } from '../../../components';
import {
  applyKey,
  createQuantityField,
  setFieldText,
} from '../../../domain/medications/quantityField';
import useFrame from '../../../hooks/useFrame';
import useKeypadMetrics from '../../../hooks/useKeypadMetrics';
import useOverlays from '../../../hooks/useOverlays';
import { formatError, MESSAGES } from '../../../i18n';

/**
 * Asks for one integer on the in-app keypad, whose keys suit gloves. `parseText(text)` returns a
 * Result. Other props go to the Sheet.
 */
export default function IntegerSheet({
  label,
  unit,
  initialValue,
  parseText,
  onSave,
  ...sheetProps
}) {
  const { closeSheet } = useOverlays();
  const { contentWidth } = useFrame();
  const { gap } = useKeypadMetrics();
  const [field, setField] = useState(() => createQuantityField({ quantity: initialValue, unit }));
  const [error, setError] = useState(null);

  function changeField(nextField) {
    setField(nextField);
    setError(null);
  }

  function saveValue() {
    const result = parseText(field.text);
    if (result.error) {
      setError(formatError(result.error));
      return;
    }
    onSave(result.value);
    closeSheet();
  }

  return (
    <Sheet
      gap={gap}
      isDirty={field.text !== String(initialValue ?? '')}
      footer={<Button label={MESSAGES.common.save} onPress={saveValue} />}
      {...sheetProps}
    >
      <View style={styles.displayRow}>
        <QuantityDisplay
          label={label}
          field={field}
          error={error}
          width={contentWidth}
          onChangeText={(text) => changeField(setFieldText(field, text))}
        />
      </View>
      <Keypad isIntegerOnly onKeyPress={(key) => changeField(applyKey(field, key))} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  displayRow: { flexDirection: 'row' },
});
