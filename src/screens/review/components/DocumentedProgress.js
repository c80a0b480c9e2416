import { StyleSheet, View } from 'react-native';

import { AppText, Badge } from '../../../components';
import { SPACING, TYPOGRAPHY } from '../../../constants';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';

const TEXT = MESSAGES.review;

export default function DocumentedProgress({ documentedCount, eventCount }) {
  const styles = useStyleSheet(createStyles);
  const remainingCount = eventCount - documentedCount;
  const fraction = `${documentedCount}/${eventCount}`;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={TEXT.progressLabel}
      aria-valuemin={0}
      aria-valuemax={eventCount}
      aria-valuenow={documentedCount}
      aria-valuetext={`${fraction} ${TEXT.documented}`}
      style={styles.container}
    >
      <View style={styles.texts}>
        <AppText color="onSurfaceVariant" isFixedSlot style={styles.count}>
          <AppText variant="display" isFixedSlot>
            {fraction}
          </AppText>{' '}
          {TEXT.documented}
        </AppText>
        {remainingCount === 0 ? (
          <Badge icon="checkmark" tone="green" label={TEXT.allDocumented} />
        ) : (
          <AppText variant="caption" color="onSurfaceMuted" isFixedSlot>
            {TEXT.formatRemainingCount(remainingCount)}
          </AppText>
        )}
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(documentedCount / eventCount) * 100}%` }]} />
      </View>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    container: { gap: 6, paddingHorizontal: 2, paddingVertical: SPACING.tiny },
    texts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    count: { lineHeight: TYPOGRAPHY.display.lineHeight },
    track: { height: 6, borderRadius: 3, backgroundColor: palette.outline },
    fill: { height: 6, borderRadius: 3, backgroundColor: palette.tones.green.foreground },
  });
