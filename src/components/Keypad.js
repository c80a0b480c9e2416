import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants';
import useKeypadMetrics from '../hooks/useKeypadMetrics';
import useStyleSheet from '../hooks/useStyleSheet';
import { MESSAGES } from '../i18n';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

const KEY_NAMES = {
  '.': MESSAGES.common.keypad.decimalPoint,
  backspace: MESSAGES.common.keypad.backspace,
};

export default function Keypad({ isIntegerOnly = false, onKeyPress }) {
  const styles = useStyleSheet(createStyles);
  const { gap, keyHeight } = useKeypadMetrics();

  return KEY_ROWS.map((keys) => (
    <View key={keys[0]} style={[styles.row, { gap }]}>
      {keys.map((key) => (
        <Touchable
          key={key}
          aria-label={KEY_NAMES[key] ?? key}
          disabled={isIntegerOnly && key === '.'}
          onPress={() => onKeyPress(key)}
          style={[styles.key, { height: keyHeight }]}
        >
          {key === 'backspace' ? (
            <Icon name="backspace-outline" size={26} />
          ) : (
            <AppText variant="display" isFixedSlot style={styles.digit}>
              {key}
            </AppText>
          )}
        </Touchable>
      ))}
    </View>
  ));
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: palette.surfaceVariant,
    },
    digit: { fontWeight: '600' },
  });
