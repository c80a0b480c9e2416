import { ScrollView, StyleSheet, View } from 'react-native';

import { BACKGROUND_COLOR } from '../constants';
import useScreenMetrics from '../hooks/useScreenMetrics';
import SwipeToDismiss from './SwipeToDismiss';

// Lets the last row scroll up to where a round screen is wide enough for it.
const END_PADDING = 44;

/** A list that scrolls under a fixed `header`, which keeps the timer and Undo visible. */
export default function ListScreen({ header, headerHeight, onDismiss, children }) {
  const { gap } = useScreenMetrics();

  return (
    <SwipeToDismiss onDismiss={onDismiss}>
      <View style={[styles.header, { height: headerHeight, paddingBottom: gap }]}>{header}</View>
      <ScrollView
        contentContainerStyle={{ gap, paddingTop: headerHeight, paddingBottom: END_PADDING }}
      >
        {children}
      </ScrollView>
    </SwipeToDismiss>
  );
}

const styles = StyleSheet.create({
  // An overlay, because Android draws the curved scroll bar only for a view that fills the screen.
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'flex-end',
    backgroundColor: BACKGROUND_COLOR,
  },
});
