import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import useFrame from '../hooks/useFrame';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A row of a CardList. `value` is text at its end. With `onPress` it is a control and ends in a
 * chevron, unless `trailing` replaces that.
 */
export default function ListRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" color="onSurfaceMuted" />,
  style,
  ...touchableProps
}) {
  const { isTextLarge } = useFrame();
  const valueText = Boolean(value) && (
    <AppText color="onSurfaceVariant" style={!isTextLarge && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={38} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="onSurfaceMuted">
            {subtitle}
          </AppText>
        )}
        {isTextLarge && valueText}
      </View>
      {!isTextLarge && valueText}
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;

  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 60,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.medium,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
