import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { getLabelFontSize } from '../../../components/tileMetrics';
import { BORDER_WIDTH, getTintStyle, RADIUS, SPACING, TARGET_SIZE } from '../../../constants';
import { formatClockTime } from '../../../domain/time';
import useFrame from '../../../hooks/useFrame';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';
import { isLongName } from '../drugDisplay';

const ICON_SIZE = 18;
const TIME_WIDTH_24H = 82;
const TIME_WIDTH_12H = 106;
const MIN_WIDTH_BESIDE_TIME = 275;

/** The drug control and the time control. The latter is tinted when its pane holds any input. */
export default function EntryHeader({ form, drugName, onDrugPress, onTimePress }) {
  const messages = MESSAGES.medications.sheet;
  const styles = useStyleSheet(createStyles);
  const { contentWidth } = useFrame();
  const time = formatClockTime(form.time.timeMs, form.timeFormat);
  const hasDetails = form.note.trim() !== '' || form.isPriorToCare || form.timeShiftMs !== 0;
  const timeColor = hasDetails ? 'amber' : 'onSurface';
  const timeTextWidth = form.timeFormat.use24h ? TIME_WIDTH_24H : TIME_WIDTH_12H;
  // On a narrow screen the icon is omitted, which widens the drug control.
  const hasTimeIcon = contentWidth - timeTextWidth >= MIN_WIDTH_BESIDE_TIME;
  const timeWidth = timeTextWidth + (hasTimeIcon ? ICON_SIZE + SPACING.tiny : 0);
  const drugWidth = contentWidth - timeWidth - TARGET_SIZE.regular - 2 * SPACING.small;

  return (
    <>
      <Touchable
        aria-label={messages.formatDrugControl(drugName)}
        onPress={onDrugPress}
        style={[styles.control, styles.drug]}
      >
        <AppText
          variant="tile"
          numberOfLines={2}
          allowFontScaling={false}
          style={[styles.name, getNameStyle(drugName, drugWidth)]}
        >
          {drugName}
        </AppText>
        <Icon name="chevron-down" size={ICON_SIZE} />
      </Touchable>
      <Touchable
        aria-label={messages.formatTimeControl(time)}
        onPress={onTimePress}
        style={[styles.control, { width: timeWidth }, hasDetails && styles.tinted]}
      >
        {hasTimeIcon && <Icon name="time-outline" size={ICON_SIZE} color={timeColor} />}
        <AppText variant="control" color={timeColor} allowFontScaling={false}>
          {time}
        </AppText>
      </Touchable>
    </>
  );
}

function getNameStyle(drugName, controlWidth) {
  const maxFontSize = isLongName(drugName) ? 14 : 18;
  const metrics = { width: controlWidth - ICON_SIZE, padding: SPACING.small, maxFontSize };
  const fontSize = getLabelFontSize(drugName, metrics, 1);
  return { fontSize, lineHeight: fontSize + 3 };
}

const createStyles = (palette) =>
  StyleSheet.create({
    control: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.tiny,
      height: TARGET_SIZE.regular,
      borderRadius: RADIUS.control,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.outline,
    },
    drug: { flex: 1, gap: 0, paddingLeft: 10, paddingRight: 6 },
    name: { flex: 1 },
    tinted: getTintStyle(palette, 'amber'),
  });
