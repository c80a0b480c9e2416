import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import OptionButton from './OptionButton';

const GROUP_ROLES = { radio: 'radiogroup', tab: 'tablist' };

/**
 * A single choice from `options`, each `{ value, label, icon?, count?, disabled? }`. `label` is the
 * group's accessible name. `onChange` receives (value, tapTimeMs). `role` is 'radio' or 'tab'.
 * `children` follow the options, for an OptionButton such as "More…".
 */
export default function OptionGroup({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  selectedVariant,
  isWrapped = false,
  isEqualWidth = false,
  style,
  children,
}) {
  return (
    <View
      role={GROUP_ROLES[role]}
      aria-label={label}
      style={[styles.group, isWrapped && styles.wrappedGroup, style]}
    >
      {options.map(({ value: optionValue, ...optionProps }) => (
        <OptionButton
          key={optionValue}
          role={role}
          isSelected={optionValue === value}
          selectedVariant={selectedVariant}
          onPress={(tapTimeMs) => onChange(optionValue, tapTimeMs)}
          style={[isWrapped && styles.wrappedOption, isEqualWidth && styles.equalOption]}
          {...optionProps}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 6 },
  wrappedGroup: { flexWrap: 'wrap' },
  wrappedOption: { paddingHorizontal: SPACING.page },
  equalOption: { flexBasis: 0 },
});
