import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Card, Icon, IconButton, ListRow } from '../../../components';
import { SPACING } from '../../../constants';
import { getToneName } from '../../../domain/colors';
import useLayoutButtons from '../../../hooks/useLayoutButtons';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';

const PREVIEW_BUTTON_COUNT = 6;

export default function LayoutCard({ layout, onOpen, onActivate, onOpenMenu }) {
  const { layouts } = MESSAGES;
  const styles = useStyleSheet(createStyles);
  const buttons = useLayoutButtons(layout);
  const hiddenCount = buttons.length - PREVIEW_BUTTON_COUNT;

  return (
    <Card isPadded={false} style={layout.isActive && styles.activeCard}>
      <ListRow
        icon="grid-outline"
        tone={layout.isActive ? 'orange' : 'slate'}
        title={layout.name}
        subtitle={layouts.describeLayout(layout)}
        onPress={onOpen}
      />
      {buttons.length > 0 && (
        <View aria-hidden style={[styles.row, styles.preview]}>
          {buttons.slice(0, PREVIEW_BUTTON_COUNT).map(({ id, label, color }) => (
            <Badge key={id} label={label} tone={getToneName(color)} />
          ))}
          {hiddenCount > 0 && <Badge label={layouts.formatHiddenCount(hiddenCount)} />}
        </View>
      )}
      <View style={styles.row}>
        {layout.isActive ? (
          <>
            <Icon name="checkmark-circle" size={22} color="orange" />
            <AppText variant="control" color="orange" style={styles.filling}>
              {layouts.active}
            </AppText>
          </>
        ) : (
          <Button
            label={layouts.activate}
            aria-label={`${layouts.activate}, ${layout.name}`}
            variant="outlined"
            size="regular"
            onPress={onActivate}
            style={styles.filling}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={layouts.formatActionsLabel(layout.name)}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    activeCard: { borderColor: palette.tones.orange.foreground },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.page,
      paddingBottom: SPACING.medium,
    },
    preview: { flexWrap: 'wrap', gap: 6 },
    filling: { flex: 1 },
  });
