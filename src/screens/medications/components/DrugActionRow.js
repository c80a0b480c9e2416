import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Button, Touchable } from '../../../components';
import { getLabelFontSize } from '../../../components/tileMetrics';
import { SPACING, TARGET_SIZE } from '../../../constants';
import useFrame from '../../../hooks/useFrame';

const ACTION_WIDTH = 120;

/**
 * A Meds tab row: drugName over `children`, which `onPress` makes one control, and a button whose
 * props are `action`.
 */
export default function DrugActionRow({ drugName, action, onPress, children }) {
  const { fontScale } = useWindowDimensions();
  const width = useFrame().contentWidth - ACTION_WIDTH - SPACING.small;
  const nameMetrics = { width, padding: SPACING.page, maxFontSize: 17 };
  const fontSize = getLabelFontSize(drugName, nameMetrics, fontScale);

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        <AppText
          variant="action"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {drugName}
        </AppText>
        {children}
      </Touchable>
      <Button
        variant="outlined"
        size="regular"
        aria-label={[action.label, action.detail, drugName].filter(Boolean).join(' ')}
        style={styles.action}
        {...action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.small,
  },
  summary: { flex: 1, justifyContent: 'center', minHeight: TARGET_SIZE.large },
  action: {
    width: ACTION_WIDTH,
    minHeight: TARGET_SIZE.large,
    paddingHorizontal: SPACING.tiny,
  },
});
