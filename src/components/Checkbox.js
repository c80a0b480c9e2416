import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants';
import useStyleSheet from '../hooks/useStyleSheet';
import Icon from './Icon';

/** The box alone. The enclosing Touchable carries role="checkbox" and aria-checked. */
export default function Checkbox({ isChecked }) {
  const styles = useStyleSheet(createStyles);

  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" color="onFill" />}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    box: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.badge,
      borderWidth: 2,
      borderColor: palette.outlineStrong,
    },
    checked: { backgroundColor: palette.successFill, borderColor: palette.successFill },
  });
