import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { getLabelFontSize } from '../../../components/tileMetrics';
import { BORDER_WIDTH, RADIUS } from '../../../constants';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';

export const RATE_STEP_BUTTON_WIDTH = 64;

// A longer label shows only its sign.
const MAX_LABEL_LENGTH = 7;
const LABEL_METRICS = { width: RATE_STEP_BUTTON_WIDTH, padding: 4, maxFontSize: 22 };

export default function RateStepButton({ delta, disabled, onPress }) {
  const styles = useStyleSheet(createStyles);
  const { formatStep } = MESSAGES.medications.sheet;
  const label = formatStep(delta);
  const visibleLength = label.length > MAX_LABEL_LENGTH ? 1 : label.length;
  // Measured with the plus sign, so that both buttons use one size.
  const fontSize = getLabelFontSize(
    formatStep(Math.abs(delta)).slice(0, visibleLength),
    LABEL_METRICS,
    1,
  );

  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <AppText variant="title" allowFontScaling={false} isCentered style={{ fontSize }}>
        {label.slice(0, visibleLength)}
      </AppText>
    </Touchable>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    button: {
      width: RATE_STEP_BUTTON_WIDTH,
      justifyContent: 'center',
      borderRadius: RADIUS.button,
      borderWidth: BORDER_WIDTH,
      borderColor: palette.outline,
    },
  });
