import { StyleSheet, View } from 'react-native';

import { MESSAGES } from '../i18n';
import Button from './Button';

/**
 * Resolves a rejected time outside the call: the event preceded our care, or the call was started
 * late or ended early. `form` comes from useEventForm.
 */
export default function OutsideTimeActions({ form, hasNote }) {
  const { exceededBound } = form;
  if (!exceededBound) return null;

  const { moveTimeToNote, extendCall } = MESSAGES.eventEntry;
  const buttonProps = { variant: 'tinted', size: 'regular', style: styles.button };

  return (
    <View style={styles.row}>
      {hasNote && exceededBound === 'start' && (
        <Button label={moveTimeToNote} onPress={form.moveTimeToNote} {...buttonProps} />
      )}
      <Button label={extendCall[exceededBound]} onPress={form.extendCall} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  button: { flex: 1 },
});
