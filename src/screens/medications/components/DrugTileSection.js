import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, LabeledGroup, Touchable } from '../../../components';
import { getLabelFontSize, getTileMetrics } from '../../../components/tileMetrics';
import { BORDER_WIDTH, getTintStyle, RADIUS, SPACING, TARGET_SIZE } from '../../../constants';
import useDeferredItems from '../../../hooks/useDeferredItems';
import useFrame from '../../../hooks/useFrame';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';
import { formatDrugUnits } from '../drugDisplay';

const COLUMN_COUNT = 2;

/** A labeled two-column grid of drugs. Renders nothing when `drugs` is empty. */
export default function DrugTileSection({
  label,
  drugs,
  selectedDrugId = null,
  icon,
  isTinted = false,
  onSelect,
}) {
  const styles = useStyleSheet(createStyles);
  const metrics = { ...getTileMetrics(useFrame().contentWidth, COLUMN_COUNT), maxFontSize: 16 };
  const { fontScale } = useWindowDimensions();
  const mountedDrugs = useDeferredItems(drugs, COLUMN_COUNT);
  if (drugs.length === 0) return null;

  function renderTile(drug) {
    const isSelected = drug.id === selectedDrugId;
    const iconName = isSelected ? 'checkmark-circle' : icon;
    const caption = formatDrugUnits(drug) || MESSAGES.medications.picker.deleted;
    const fontSize = getLabelFontSize(drug.name, metrics, fontScale);
    const sizeStyle = { width: Math.floor(metrics.width), paddingHorizontal: metrics.padding };

    return (
      <Touchable
        key={drug.id ?? drug.name}
        aria-label={`${drug.name}, ${caption}`}
        onPress={() => onSelect(drug)}
        style={[styles.tile, sizeStyle, isTinted && styles.tinted, isSelected && styles.selected]}
      >
        <AppText
          variant="tile"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {drug.name}
        </AppText>
        <View style={styles.captionRow}>
          <AppText variant="caption" color="onSurfaceVariant" isFixedSlot style={styles.caption}>
            {caption}
          </AppText>
          {iconName && <Icon name={iconName} size={17} color="orange" />}
        </View>
      </Touchable>
    );
  }

  return (
    <LabeledGroup label={label} gap={SPACING.small}>
      <View style={styles.grid}>{mountedDrugs.map(renderTile)}</View>
    </LabeledGroup>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
    tile: {
      justifyContent: 'center',
      gap: 2,
      minHeight: TARGET_SIZE.gloved,
      paddingVertical: SPACING.small,
      borderRadius: RADIUS.card,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.outline,
      backgroundColor: palette.surfaceVariant,
    },
    tinted: getTintStyle(palette, 'purple'),
    selected: { borderColor: palette.tones.orange.foreground },
    captionRow: { flexDirection: 'row', alignItems: 'center' },
    caption: { flex: 1 },
  });
