import { createContext, useContext } from 'react';

import { DARK_PALETTE } from '../constants';

export const PaletteContext = createContext(DARK_PALETTE);

/** Returns the color tokens of the current theme. */
export default function usePalette() {
  return useContext(PaletteContext);
}
