import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BORDER_WIDTH, CATEGORY_ICONS, getTintStyle, MAX_FONT_SCALE, RADIUS } from '../constants';
import { getToneName } from '../domain/colors';
import { formatDose } from '../domain/medications/format';
import useFrame from '../hooks/useFrame';
import usePalette from '../hooks/usePalette';
import AppText from './AppText';
import Icon from './Icon';
import {
  getLabelFontSize,
  getTileMetrics,
  hyphenateLabel,
  MIN_FONT_SIZE,
  MIN_SIZE_LETTER_SPACING,
} from './tileMetrics';

const MIN_TABLET_HEIGHT = 1000;
const MIN_WIDE_TILE_WIDTH = 100;

/**
 * The tile of an EventButton in a grid of `columns`; the caller makes it pressable. Its lower
 * corner shows `statusText` or `statusIcon`.
 */
export default function EventTile({ button, columns, statusText, statusIcon }) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const frame = useFrame();
  const metrics = getTileMetrics(frame.contentWidth, columns);
  const tone = getToneName(button.color);
  const labelScale = Math.min(fontScale, MAX_FONT_SCALE.fixedSlot);
  const fontSize = getLabelFontSize(button.label, metrics, labelScale);
  const isMinSize = fontSize === MIN_FONT_SIZE;
  const isNarrow = metrics.width < MIN_WIDE_TILE_WIDTH;
  // A narrow tile fits either the icon or a status with a count.
  const hasIcon = !(isNarrow && statusText?.length > 'HH:mm'.length);
  const labelStyle = {
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    letterSpacing: isMinSize ? MIN_SIZE_LETTER_SPACING : 0,
  };

  return (
    <View
      style={[
        styles.tile,
        frame.height >= MIN_TABLET_HEIGHT && styles.tabletTile,
        getTintStyle(palette, tone),
        { paddingHorizontal: metrics.padding },
      ]}
    >
      <View style={styles.labels}>
        <AppText variant="tile" allowFontScaling={false} style={[styles.shrinkable, labelStyle]}>
          {isMinSize ? hyphenateLabel(button.label, metrics) : button.label}
        </AppText>
        {button.dosePreset && (
          <AppText
            variant="captionStrong"
            allowFontScaling={!isNarrow}
            isFixedSlot
            style={styles.shrinkable}
          >
            {formatDose(button.dosePreset)}
          </AppText>
        )}
      </View>
      <View style={styles.footer}>
        {hasIcon && <Icon name={CATEGORY_ICONS[button.category]} size={18} color={tone} />}
        {statusIcon && <Icon name={statusIcon} size={18} color={tone} />}
        {Boolean(statusText) && (
          <AppText
            variant="captionStrong"
            color={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={styles.status}
          >
            {statusText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 79,
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    userSelect: 'none',
  },
  tabletTile: { minHeight: 128, paddingVertical: 12 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
  status: { flexShrink: 1, marginLeft: 'auto' },
  footer: {
    height: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
