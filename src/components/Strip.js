import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, getTintStyle, RADIUS, SPACING, TARGET_SIZE } from '../constants';
import usePalette from '../hooks/usePalette';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A banner of fixed height, with one line or, if `isTall`, two. With `onPress` it is a control and
 * ends in a chevron.
 */
export default function Strip({
  icon,
  text,
  tone = 'slate',
  isTall = false,
  trailing,
  onPress,
  ...touchableProps
}) {
  const stripStyle = [styles.strip, isTall && styles.tall, getTintStyle(usePalette(), tone)];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <AppText
        color={tone}
        numberOfLines={isTall ? 2 : 1}
        adjustsFontSizeToFit
        isFixedSlot
        style={[styles.text, onPress && styles.controlText]}
      >
        {text}
      </AppText>
      {trailing}
    </>
  );
  if (!onPress) return <View style={stripStyle}>{content}</View>;

  return (
    <Touchable onPress={onPress} hitSlop={SPACING.tiny} style={stripStyle} {...touchableProps}>
      {content}
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: TARGET_SIZE.compact,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 10,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
  tall: { height: TARGET_SIZE.gloved, borderRadius: RADIUS.button },
  text: { flex: 1, fontSize: 13, fontWeight: '500' },
  controlText: { fontSize: 14, fontWeight: '600' },
});
