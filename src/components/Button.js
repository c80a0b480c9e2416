import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, getTintStyle, RADIUS, SPACING, TARGET_SIZE } from '../constants';
import usePalette from '../hooks/usePalette';
import useStyleSheet from '../hooks/useStyleSheet';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = { filled: 'onFill', danger: 'onFill', outlined: 'onSurface' };
const LABEL_VARIANTS = { large: 'action', regular: 'control' };

/**
 * `variant` is 'filled', 'danger', 'outlined' or 'tinted' (in `tone`). `size` is 'large' (56) or
 * 'regular' (48). `detail` is a second line.
 */
export default function Button({
  label,
  detail,
  icon,
  variant = 'filled',
  tone = 'orange',
  size = 'large',
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const styles = useStyleSheet(createStyles);
  const color = LABEL_COLORS[variant] ?? tone;
  const surfaceStyle = variant === 'tinted' ? getTintStyle(palette, tone) : styles[variant];

  return (
    <Touchable
      aria-label={detail ? `${label} ${detail}` : label}
      style={[styles.button, styles[size], surfaceStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.labels}>
        <AppText variant={LABEL_VARIANTS[size]} color={color} isCentered isFixedSlot>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText
            variant="captionStrong"
            color={variant === 'outlined' ? 'onSurfaceVariant' : color}
            isCentered
            isFixedSlot
          >
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.medium,
      paddingVertical: SPACING.tiny,
      borderWidth: BORDER_WIDTH,
    },
    large: { minHeight: TARGET_SIZE.large, borderRadius: RADIUS.button },
    regular: { minHeight: TARGET_SIZE.regular, borderRadius: RADIUS.control },
    filled: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
    danger: { backgroundColor: palette.dangerFill, borderColor: palette.dangerFill },
    outlined: { backgroundColor: palette.surface, borderColor: palette.outline },
    labels: { flexShrink: 1 },
  });
