import { ScrollView, StyleSheet } from 'react-native';

import Card from './Card';
import EmptyState from './EmptyState';

/** An EmptyState in a Card that fills its parent, and scrolls when large text overflows it. */
export default function EmptyCard(emptyStateProps) {
  return (
    <Card isPadded={false} style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState {...emptyStateProps} />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { flexGrow: 1 },
});
