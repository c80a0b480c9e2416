import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants';
import { PaletteContext } from '../hooks/usePalette';
import { useConfigStore } from '../hooks/useStores';

/** Provides the palette of settings.colorScheme, and matches the system's views to it. */
export default function PaletteProvider({ children }) {
  const systemScheme = useColorScheme();
  const selectedScheme = useConfigStore((state) => state.settings.colorScheme);
  const isDark = (selectedScheme === 'system' ? systemScheme : selectedScheme) === 'dark';

  // Scroll indicators, text menus and the share sheet follow the native scheme.
  useEffect(() => {
    Appearance.setColorScheme(selectedScheme === 'system' ? 'unspecified' : selectedScheme);
  }, [selectedScheme]);

  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
