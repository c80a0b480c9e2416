import { StyleSheet } from 'react-native';

import { BORDER_WIDTH, RADIUS, TARGET_SIZE } from '../constants';
import useStyleSheet from '../hooks/useStyleSheet';
import Icon from './Icon';
import Touchable from './Touchable';

/** A square button without text. `label` is its accessible name. */
export default function IconButton({ icon, label, isFilled = false, style, ...touchableProps }) {
  const styles = useStyleSheet(createStyles);

  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={isFilled ? 'onFill' : 'onSurface'} />
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      width: TARGET_SIZE.regular,
      height: TARGET_SIZE.regular,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    filled: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
  });
