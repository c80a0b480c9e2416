import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput } from 'react-native';

import { MAX_FONT_SCALE } from '../constants';
import usePalette from '../hooks/usePalette';
import { SheetContext } from './sheetContext';

/** An unframed, themed text input. Inside a sheet it makes the sheet follow the keyboard. */
export default function AppTextInput({ style, ...inputProps }) {
  const palette = usePalette();
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Input
      // Autocorrection replaces drug names and clinical abbreviations with other words.
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={palette.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE.flowing}
      placeholderTextColor={palette.onSurfaceMuted}
      cursorColor={palette.tones.orange.foreground}
      // The caller's frame shows the focus.
      style={[{ color: palette.onSurface, outlineStyle: 'solid', outlineWidth: 0 }, style]}
      {...inputProps}
    />
  );
}
