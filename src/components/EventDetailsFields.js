import { StyleSheet } from 'react-native';

import { TARGET_SIZE } from '../constants';
import { LIMITS } from '../domain/limits';
import { MESSAGES } from '../i18n';
import LabeledInput from './LabeledInput';
import OutsideTimeActions from './OutsideTimeActions';
import SwitchField from './SwitchField';
import TimeField from './TimeField';

/** Time, note and "Before our care", bound to `form` from useEventForm. */
export default function EventDetailsFields({
  form,
  hasTime = true,
  hasNote = true,
  hasPriorToCare = true,
  priorToCareLabel = MESSAGES.eventEntry.priorToCare,
}) {
  const messages = MESSAGES.eventEntry;
  const formatShift = form.target.mode === 'log' ? messages.formatTapShift : messages.formatShift;
  const hint = form.timeShiftMs === 0 ? null : formatShift(form.timeShiftMs);

  return (
    <>
      {hasTime && (
        <TimeField label={messages.time} input={form.time} hint={hint}>
          <OutsideTimeActions form={form} hasNote={hasNote} />
        </TimeField>
      )}
      {hasNote && (
        <LabeledInput
          label={messages.note}
          value={form.note}
          onChangeText={form.setNote}
          error={form.noteError}
          maxLength={LIMITS.noteLength}
          hasReminder
          multiline
        />
      )}
      {hasPriorToCare && (
        <SwitchField
          label={priorToCareLabel}
          value={form.isPriorToCare}
          onChange={form.setIsPriorToCare}
          style={styles.switchRow}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: TARGET_SIZE.regular, paddingHorizontal: 0, paddingVertical: 0 },
});
