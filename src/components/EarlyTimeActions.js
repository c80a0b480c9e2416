import { StyleSheet, View } from 'react-native';

import { MESSAGES } from '../i18n';
import Button from './Button';

/**
 * The two remedies for a time before the call's start: the event preceded our care, or the call
 * was started late. `form` comes from useEventForm.
 */
export default function EarlyTimeActions({ form, hasNote }) {
  const { keepTimeInNote, moveCallStart } = MESSAGES.eventEntry;
  const buttonProps = { variant: 'tinted', size: 'regular', style: styles.button };

  return (
    <View style={styles.row}>
      {hasNote && <Button label={keepTimeInNote} onPress={form.moveTimeToNote} {...buttonProps} />}
      <Button label={moveCallStart} onPress={form.moveCallStart} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  button: { flex: 1 },
});
