import { StyleSheet, Text } from 'react-native';

import { MAX_FONT_SCALE, resolveColor, TYPOGRAPHY } from '../constants';
import usePalette from '../hooks/usePalette';

/**
 * Text in a TYPOGRAPHY `variant`. `color` names a palette token or a tone. `isFixedSlot` limits
 * system font scaling, for text whose container must not grow.
 */
export default function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  isFixedSlot = false,
  style,
  ...textProps
}) {
  const palette = usePalette();

  return (
    <Text
      maxFontSizeMultiplier={isFixedSlot ? MAX_FONT_SCALE.fixedSlot : MAX_FONT_SCALE.flowing}
      style={[
        styles.text,
        styles[variant],
        isCentered && styles.centered,
        { color: resolveColor(palette, color) },
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  // A lineHeight does not shrink with the font. When pixel rounding makes the view shorter than it,
  // no size fits and the text is drawn at the native minimum of 4.
  fitted: { lineHeight: undefined, includeFontPadding: false },
});
