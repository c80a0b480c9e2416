import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TARGET_SIZE } from '../constants';
import useAnnouncement from '../hooks/useAnnouncement';
import useKeypadMetrics from '../hooks/useKeypadMetrics';
import usePalette from '../hooks/usePalette';
import { MESSAGES } from '../i18n';
import AppText from './AppText';
import AppTextInput from './AppTextInput';

const FRAME_BORDER_WIDTH = 2;
const MIN_FONT_SIZE = 20;
const MIN_UNIT_FONT_SIZE = 15;
const UNIT_FONT_RATIO = 0.42;
// Upper estimates for the system fonts, in em.
const DIGIT_WIDTH_EM = 0.68;
const UNIT_CHARACTER_WIDTH_EM = 0.58;

/**
 * The number input and its unit, in a frame `width` wide. The system keyboard is suppressed; paste
 * and a hardware keyboard work. `error` replaces `caption`, which is `{ text, isWarning }` or null.
 */
export default function QuantityDisplay({ label, field, caption, error, width, onChangeText }) {
  const palette = usePalette();
  const { displayHeight, maxFontSize } = useKeypadMetrics();
  const isWarning = !error && Boolean(caption?.isWarning);
  const tone = palette.tones[getToneName(error, isWarning)];
  const innerWidth = width - 2 * (SPACING.small + FRAME_BORDER_WIDTH);
  const { fontSize, unitFontSize, inputWidth } = getTextSizes(field, innerWidth, maxFontSize);

  useAnnouncement(error);

  const frameStyle = {
    minHeight: displayHeight,
    borderColor: tone.foreground,
    backgroundColor: isWarning ? tone.tint : palette.pageBackground,
  };
  const inputStyle = { fontSize, width: inputWidth, height: Math.ceil(maxFontSize * 1.2) };

  return (
    <View style={[styles.frame, frameStyle]}>
      <View style={styles.quantity}>
        <AppTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={field.text}
          onChangeText={onChangeText}
          placeholder={MESSAGES.common.keypad.placeholder}
          showSoftInputOnFocus={false}
          selectTextOnFocus
          allowFontScaling={false}
          style={[styles.input, inputStyle, isWarning && { color: tone.foreground }]}
        />
        <AppText
          color={isWarning ? 'amber' : 'onSurfaceVariant'}
          allowFontScaling={false}
          style={[
            styles.unit,
            { fontSize: unitFontSize, paddingTop: (fontSize - unitFontSize) * 0.7 },
          ]}
        >
          {field.unit}
        </AppText>
      </View>
      {error ? (
        <AppText
          key="error"
          role="alert"
          variant="captionStrong"
          color="red"
          isCentered
          isFixedSlot
        >
          {error}
        </AppText>
      ) : (
        <AppText
          variant={isWarning ? 'captionStrong' : 'caption'}
          color={isWarning ? 'amber' : 'onSurfaceMuted'}
          isCentered
          isFixedSlot
        >
          {caption?.text ?? label}
        </AppText>
      )}
    </View>
  );
}

function getToneName(error, isWarning) {
  if (error) return 'red';
  return isWarning ? 'amber' : 'orange';
}

/** Shrinks the number until it fits beside its unit, so that no digit is clipped. */
function getTextSizes({ text, unit }, innerWidth, maxFontSize) {
  const separatorCount = text.match(/[.,]/g)?.length ?? 0;
  const numberWidthEm = Math.max(text.length - separatorCount / 2, 1) * DIGIT_WIDTH_EM;
  const unitWidthEm = (unit?.length ?? 0) * UNIT_CHARACTER_WIDTH_EM;
  const lineWidth = innerWidth - 2 * SPACING.tiny;
  const fittingSize = Math.min(
    lineWidth / (numberWidthEm + unitWidthEm * UNIT_FONT_RATIO),
    (lineWidth - unitWidthEm * MIN_UNIT_FONT_SIZE) / numberWidthEm,
  );
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, Math.floor(fittingSize)));
  return {
    fontSize,
    unitFontSize: Math.max(MIN_UNIT_FONT_SIZE, Math.floor(fontSize * UNIT_FONT_RATIO)),
    inputWidth: Math.min(innerWidth, numberWidthEm * fontSize + SPACING.tiny),
  };
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    paddingBottom: SPACING.tiny,
    borderRadius: RADIUS.button,
    borderWidth: FRAME_BORDER_WIDTH,
  },
  quantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.tiny,
  },
  input: {
    minWidth: TARGET_SIZE.regular,
    padding: 0,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
    includeFontPadding: false,
  },
  unit: { lineHeight: 24, fontWeight: '500' },
});
