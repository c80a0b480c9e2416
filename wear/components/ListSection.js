import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../src/constants';
import useScreenMetrics from '../hooks/useScreenMetrics';
import WatchText from './WatchText';

export default function ListSection({ title, children }) {
  const { gap, listInset } = useScreenMetrics();

  return (
    <View style={{ gap, marginHorizontal: listInset }}>
      {title && (
        <WatchText variant="overline" color="onSurfaceMuted" role="heading" style={styles.title}>
          {title}
        </WatchText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.small },
});
