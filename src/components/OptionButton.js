import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, TARGET_SIZE } from '../constants';
import useStyleSheet from '../hooks/useStyleSheet';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const SELECTED_LABEL_COLORS = { filled: 'onFill', tinted: 'orange' };
const STATE_PROPS = { radio: 'aria-checked', checkbox: 'aria-checked', tab: 'aria-selected' };

/** One choice of a group. `selectedVariant` is 'tinted' or 'filled'. */
export default function OptionButton({
  label,
  icon,
  count = 0,
  isSelected = false,
  selectedVariant = 'tinted',
  role = 'radio',
  style,
  ...touchableProps
}) {
  const styles = useStyleSheet(createStyles);
  const color = isSelected ? SELECTED_LABEL_COLORS[selectedVariant] : 'onSurfaceVariant';
  const stateProps = role in STATE_PROPS ? { [STATE_PROPS[role]]: isSelected } : {};

  return (
    <Touchable
      role={role}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      style={[styles.option, isSelected && styles[selectedVariant], style]}
      {...stateProps}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="control" color={color} isCentered isFixedSlot style={styles.label}>
        {label}
      </AppText>
      {count > 0 && (
        <View style={[styles.count, isSelected && styles.selectedCount]}>
          <AppText variant="captionStrong" color={color} isFixedSlot>
            {count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: TARGET_SIZE.regular,
      minHeight: TARGET_SIZE.regular,
      paddingHorizontal: 4,
      borderRadius: RADIUS.control,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    filled: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
    tinted: {
      backgroundColor: palette.tones.orange.tint,
      borderColor: palette.tones.orange.foreground,
    },
    label: { flexShrink: 1 },
    count: { paddingHorizontal: 7, borderRadius: 9, backgroundColor: palette.surfaceVariant },
    selectedCount: { backgroundColor: palette.fillShade },
  });
