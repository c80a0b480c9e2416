import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** Fills and centers in its parent. EmptyCard is the outlined variant. */
export default function EmptyState({ icon, tone, title, message, actionLabel, onAction, style }) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={64} />
      {Boolean(title) && (
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
      )}
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
      {onAction && (
        <Button label={actionLabel} variant="tinted" size="regular" onPress={onAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.large,
  },
});
