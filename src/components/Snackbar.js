import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TARGET_SIZE } from '../constants';
import useAnnouncement from '../hooks/useAnnouncement';
import useStyleSheet from '../hooks/useStyleSheet';
import AppText from './AppText';
import FadeIn from './FadeIn';
import Icon from './Icon';
import Touchable from './Touchable';

const SEVERITY_ICONS = {
  success: { name: 'checkmark-circle', color: 'inverseSuccess' },
  info: { name: 'information-circle', color: 'onInverseSurface' },
  error: { name: 'alert-circle', color: 'inverseWarning' },
};

/**
 * A brief message with an optional action. With `detail` it has at most three lines: `title`,
 * `value` and `detail`, which a two-line `value` truncates.
 */
export default function Snackbar({ severity, title, value, detail, actionLabel, onAction, style }) {
  const styles = useStyleSheet(createStyles);
  useAnnouncement([title, value, detail].filter(Boolean).join(', '));

  return (
    <FadeIn style={[styles.bar, style]}>
      <Icon size={22} {...SEVERITY_ICONS[severity]} />
      <View role="status" accessible style={styles.texts}>
        <AppText
          variant="control"
          color="onInverseSurface"
          numberOfLines={detail ? 1 : 0}
          isFixedSlot
        >
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText
            variant="caption"
            color="onInverseSurface"
            numberOfLines={2}
            isFixedSlot
            style={styles.detail}
          >
            {value ? `${value}\n${detail}` : detail}
          </AppText>
        )}
      </View>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="action" color="inverseAccent" isFixedSlot>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </FadeIn>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    bar: {
      minHeight: TARGET_SIZE.large,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.medium,
      borderRadius: RADIUS.button,
      backgroundColor: palette.inverseSurface,
    },
    texts: { flex: 1, paddingHorizontal: SPACING.small, paddingVertical: SPACING.tiny },
    detail: { lineHeight: 15 },
    action: {
      alignSelf: 'stretch',
      justifyContent: 'center',
      paddingHorizontal: SPACING.page,
      borderLeftWidth: 1,
      borderLeftColor: palette.onFillOverlay,
    },
  });
