import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING, TARGET_SIZE } from '../constants';
import useStyleSheet from '../hooks/useStyleSheet';
import AppTextInput from './AppTextInput';

/** An AppTextInput in a border that shows focus and error, between `leading` and `trailing`. */
export default function InputFrame({
  leading,
  trailing,
  hasError = false,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyleSheet(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <AppTextInput
        aria-invalid={hasError}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputStyle]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.medium,
      borderRadius: RADIUS.control,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.outlineStrong,
      backgroundColor: palette.pageBackground,
    },
    focused: { borderColor: palette.tones.orange.foreground },
    invalid: { borderColor: palette.tones.red.foreground },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TARGET_SIZE.regular,
      paddingVertical: SPACING.medium,
      paddingHorizontal: 0,
      fontSize: 16,
    },
  });
