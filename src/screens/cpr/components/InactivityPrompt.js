import { StyleSheet } from 'react-native';

import { Button } from '../../../components';
import { TARGET_SIZE } from '../../../constants';
import useOverlays from '../../../hooks/useOverlays';
import { MESSAGES } from '../../../i18n';
import CprEventSheet from '../CprEventSheet';
import WarningRow from './WarningRow';

const { question, yes, no } = MESSAGES.cpr.inactivity;

/** Asks whether CPR is still running. "No" logs its end at a time that the user chooses. */
export default function InactivityPrompt({ callId, onConfirm }) {
  const { openSheet } = useOverlays();

  function openEndSheet() {
    openSheet(CprEventSheet, {
      target: { mode: 'add', callId },
      title: MESSAGES.cpr.eventSheet.endTitle,
      actions: ['rosc', 'stop'],
    });
  }

  return (
    <WarningRow text={question}>
      <Button
        label={yes}
        variant="outlined"
        size="regular"
        onPress={onConfirm}
        style={styles.answer}
      />
      <Button
        label={no}
        variant="outlined"
        size="regular"
        onPress={openEndSheet}
        style={styles.answer}
      />
    </WarningRow>
  );
}

const styles = StyleSheet.create({
  answer: { minWidth: TARGET_SIZE.gloved },
});
