import { StyleSheet, View } from 'react-native';

import useScreenMetrics from '../hooks/useScreenMetrics';

/** Lays out the buttons `left` and `right` at equal width, `inset` from both sides. */
export default function ButtonPair({ left, right, inset = 0 }) {
  const { gap } = useScreenMetrics();

  return (
    <View style={[styles.row, { gap, marginHorizontal: inset }]}>
      <View style={styles.cell}>{left}</View>
      <View style={styles.cell}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
