import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants';
import { PaletteContext } from '../hooks/usePalette';
import { useConfigStore } from '../hooks/useStores';

/** Provides the palette of settings.colorScheme, and matches the status bar to it. */
export default function PaletteProvider({ children }) {
  const systemScheme = useColorScheme();
  const selectedScheme = useConfigStore((state) => state.settings.colorScheme);
  const isDark = (selectedScheme === 'system' ? systemScheme : selectedScheme) === 'dark';

  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}
