import { StyleSheet } from 'react-native';

import { Button, Sheet } from '../../../components';
import { SPACING, TARGET_SIZE } from '../../../constants';
import { formatClockTime } from '../../../domain/time';
import useLogCprAction from '../../../hooks/useLogCprAction';
import useOverlays from '../../../hooks/useOverlays';
import useTimeFormat from '../../../hooks/useTimeFormat';
import { MESSAGES } from '../../../i18n';
import { ACTION_APPEARANCE, RHYTHM_OPTIONS } from '../options';

/** Logs the chosen rhythm at tapTimeMs, the time of the tap that opened the sheet. */
export default function RhythmSheet({ call, tapTimeMs }) {
  const { closeSheet } = useOverlays();
  const logAction = useLogCprAction();
  const timeFormat = useTimeFormat(call);

  function logRhythm(rhythm) {
    logAction('rhythm', tapTimeMs, { rhythm });
    closeSheet();
  }

  return (
    <Sheet
      {...ACTION_APPEARANCE.rhythm}
      title={MESSAGES.cpr.actions.rhythm}
      subtitle={formatClockTime(tapTimeMs, timeFormat)}
      gap={SPACING.small}
      closesOnBackdrop
    >
      {RHYTHM_OPTIONS.map(({ value, label }) => (
        <Button
          key={value}
          label={label}
          detail={MESSAGES.cpr.rhythmDescriptions[value]}
          variant="tinted"
          tone={ACTION_APPEARANCE.rhythm.tone}
          onPress={() => logRhythm(value)}
          style={styles.option}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: TARGET_SIZE.gloved },
});
