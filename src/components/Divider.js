import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import useStyleSheet from '../hooks/useStyleSheet';

/** The inset line between the rows of a card. */
export default memo(function Divider() {
  return <View style={useStyleSheet(createStyles).line} />;
});

const createStyles = (palette) =>
  StyleSheet.create({
    line: { height: 1, marginHorizontal: SPACING.page, backgroundColor: palette.outline },
  });
