import { StyleSheet } from 'react-native';

import Icon from '../../src/components/Icon';
import { SPACING, TARGET_SIZE } from '../../src/constants';
import usePalette from '../../src/hooks/usePalette';
import { PILL_RADIUS } from '../constants';
import GuardedTouchable from './GuardedTouchable';
import WatchText from './WatchText';

/** Tinted with `tone`, or filled with the accent color without one. `children` follow the label. */
export default function PillButton({
  label,
  tone,
  icon,
  textVariant = 'button',
  isHalfWidth = false,
  style,
  children,
  ...touchableProps
}) {
  const palette = usePalette();
  const backgroundColor = tone ? palette.tones[tone].tint : palette.accentFill;
  const color = tone ?? 'onFill';

  return (
    <GuardedTouchable
      style={[styles.pill, isHalfWidth && styles.halfWidth, { backgroundColor }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <WatchText variant={textVariant} color={color} style={styles.label}>
        {label}
      </WatchText>
      {children}
    </GuardedTouchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TARGET_SIZE.regular,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 3,
    borderRadius: PILL_RADIUS,
  },
  halfWidth: { paddingHorizontal: 2 },
  label: { flexShrink: 1, maxWidth: '100%' },
});
