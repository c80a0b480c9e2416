import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, SPACING } from '../constants';
import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { MESSAGES } from '../i18n';
import AppText from './AppText';
import ErrorText from './ErrorText';
import Icon from './Icon';
import LabeledInput from './LabeledInput';
import OptionButton from './OptionButton';

const TIME_STEPS_MS = [-5 * MINUTE_MS, -MINUTE_MS, -10 * SECOND_MS, 10 * SECOND_MS, MINUTE_MS];

/** Edits `input`, from useTimeInput, by steps or by typing. `children` follow the error. */
export default function TimeField({ label, input, hint, children }) {
  const trailing = (
    <View style={styles.trailing}>
      <AppText variant="caption" color="onSurfaceMuted" isFixedSlot style={styles.hint}>
        {hint}
      </AppText>
      <Icon name="keypad-outline" color="onSurfaceMuted" />
    </View>
  );

  return (
    <View role="group" style={styles.field}>
      <LabeledInput
        label={label}
        value={input.text}
        onChangeText={input.setText}
        onSubmitEditing={() => input.commitTime()}
        hasError={Boolean(input.error)}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixedSlot}
        inputStyle={styles.input}
        trailing={trailing}
      />
      <ErrorText text={input.error} />
      {children}
      <View style={styles.steps}>
        {TIME_STEPS_MS.map((stepMs) => (
          <OptionButton
            key={stepMs}
            role="button"
            label={MESSAGES.common.formatTimeStep(stepMs)}
            onPress={() => input.commitTime(stepMs)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small },
  input: { fontSize: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
  // Drawn over the input, so that a touch on the hint or the icon focuses it.
  trailing: {
    position: 'absolute',
    right: SPACING.medium,
    maxWidth: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    pointerEvents: 'none',
  },
  hint: { flexShrink: 1, textAlign: 'right' },
  steps: { flexDirection: 'row', gap: 6 },
});
