import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { BORDER_WIDTH, getTintStyle, RADIUS, SPACING } from '../../../constants';
import usePalette from '../../../hooks/usePalette';
import useStyleSheet from '../../../hooks/useStyleSheet';

/** The second line is `detail`, which may be truncated, then `detailSuffix`, which never is. */
export default function CprButton({
  label,
  detail,
  detailSuffix,
  icon,
  tone,
  isFilled = false,
  ...touchableProps
}) {
  const palette = usePalette();
  const styles = useStyleSheet(createStyles);

  return (
    <Touchable
      aria-label={[label, detail, detailSuffix].filter(Boolean).join(' ')}
      style={[styles.button, isFilled ? styles.filled : getTintStyle(palette, tone)]}
      {...touchableProps}
    >
      <Icon name={icon} size={26} color={isFilled ? 'onFill' : tone} />
      <View style={styles.texts}>
        <AppText
          variant="action"
          color={isFilled ? 'onFill' : 'onSurface'}
          numberOfLines={1}
          adjustsFontSizeToFit
          isFixedSlot
        >
          {label}
        </AppText>
        {Boolean(detail) && (
          <View style={styles.detailRow}>
            <AppText
              variant="captionStrong"
              color={tone}
              numberOfLines={1}
              isFixedSlot
              style={styles.detail}
            >
              {detail}
            </AppText>
            <AppText variant="captionStrong" color={tone} isFixedSlot style={styles.detailSuffix}>
              {detailSuffix}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.small,
      paddingLeft: 10,
      paddingRight: SPACING.tiny,
      borderRadius: RADIUS.card,
      borderWidth: BORDER_WIDTH,
    },
    filled: { backgroundColor: palette.accentFill, borderColor: palette.accentFill },
    texts: { flex: 1 },
    detailRow: { flexDirection: 'row', gap: 3 },
    detail: { flexShrink: 1 },
    detailSuffix: { flexShrink: 0 },
  });
