import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { getLabelFontSize } from '../../../components/tileMetrics';
import { BORDER_WIDTH, RADIUS } from '../../../constants';
import useStyleSheet from '../../../hooks/useStyleSheet';
import { MESSAGES } from '../../../i18n';

export const RATE_STEP_BUTTON_WIDTH = 64;

const LABEL_METRICS = { width: RATE_STEP_BUTTON_WIDTH, padding: 4, maxFontSize: 22 };

export default function RateStepButton({ delta, disabled, onPress }) {
  const styles = useStyleSheet(createStyles);
  const label = MESSAGES.medications.sheet.formatStep(delta);

  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.button}>
      <AppText
        variant="title"
        allowFontScaling={false}
        isCentered
        style={{ fontSize: getLabelFontSize(label, LABEL_METRICS, 1) }}
      >
        {label}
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
