import { StyleSheet, View } from 'react-native';

import SwipeToDismiss from './SwipeToDismiss';

/** Keeps `children` at the center of the screen, whatever the heights of `above` and `below`. */
export default function CenteredScreen({ above, below, children }) {
  return (
    <SwipeToDismiss>
      <View style={styles.above}>{above}</View>
      <View style={styles.center}>{children}</View>
      <View style={styles.below}>{below}</View>
    </SwipeToDismiss>
  );
}

const styles = StyleSheet.create({
  above: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  center: { marginHorizontal: '11%', marginVertical: 6, gap: 2 },
  below: { flex: 1, width: '66%', alignSelf: 'center' },
});
