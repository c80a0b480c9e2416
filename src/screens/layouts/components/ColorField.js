import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '../../../components';
import { RADIUS, TARGET_SIZE } from '../../../constants';
import { TONE_COLORS } from '../../../domain/colors';
import usePalette from '../../../hooks/usePalette';
import { MESSAGES } from '../../../i18n';

// Padding instead of a gap keeps seven full-size targets on one line of a narrow phone.
const SWATCH_PADDING = 2;

/** A choice among TONE_COLORS. `value` is the stored hex. */
export default function ColorField({ value, onChange }) {
  const { tones } = usePalette();

  return (
    <View role="radiogroup" aria-label={MESSAGES.layouts.color} style={styles.group}>
      {Object.entries(TONE_COLORS).map(([toneName, color]) => (
        <Touchable
          key={toneName}
          role="radio"
          aria-label={MESSAGES.layouts.toneNames[toneName]}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: tones[toneName].foreground }]}>
            {color === value && <Icon name="checkmark" size={28} color="surface" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', marginHorizontal: -SWATCH_PADDING },
  target: { flex: 1, paddingHorizontal: SWATCH_PADDING },
  swatch: {
    height: TARGET_SIZE.regular,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
