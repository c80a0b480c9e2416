import { StyleSheet } from 'react-native';

import { SPACING, TARGET_SIZE } from '../constants';
import useStyleSheet from '../hooks/useStyleSheet';
import { MESSAGES } from '../i18n';
import Icon from './Icon';
import InputFrame from './InputFrame';
import Touchable from './Touchable';

/** `label` is both the placeholder and the accessible name. */
export default function SearchInput({ label, value, onChangeText, ...inputProps }) {
  const styles = useStyleSheet(createStyles);
  const clearButton = (
    <Touchable
      aria-label={MESSAGES.common.clearSearch}
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    >
      <Icon name="close-circle" color="onSurfaceMuted" />
    </Touchable>
  );

  return (
    <InputFrame
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      returnKeyType="search"
      leading={<Icon name="search" color="onSurfaceMuted" />}
      trailing={value !== '' && clearButton}
      style={styles.frame}
      {...inputProps}
    />
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    frame: {
      paddingLeft: SPACING.page,
      paddingRight: 0,
      borderRadius: TARGET_SIZE.regular,
      backgroundColor: palette.surface,
    },
    clearButton: {
      width: TARGET_SIZE.regular,
      height: TARGET_SIZE.regular,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
