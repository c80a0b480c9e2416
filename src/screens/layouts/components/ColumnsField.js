import { StyleSheet } from 'react-native';

import { AppText, Card, SegmentedControl } from '../../../components';
import { SPACING } from '../../../constants';
import { LIMITS } from '../../../domain/limits';
import { useConfigStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';

const { min, max } = LIMITS.columns;
const COLUMN_OPTIONS = Array.from({ length: max - min + 1 }, (_, index) => ({
  value: min + index,
  label: String(min + index),
}));

export default function ColumnsField({ layout }) {
  const setLayoutColumns = useConfigStore((state) => state.setLayoutColumns);

  return (
    <Card style={styles.card}>
      <AppText variant="rowTitle" isFixedSlot style={styles.label}>
        {MESSAGES.layouts.columns}
      </AppText>
      <SegmentedControl
        label={MESSAGES.layouts.columns}
        options={COLUMN_OPTIONS}
        value={layout.columns}
        onChange={(columns) => setLayoutColumns(layout.id, columns)}
        style={styles.options}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.small },
  label: { flex: 1, paddingLeft: 6 },
  options: { width: 180 },
});
