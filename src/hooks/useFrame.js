import { createContext, useContext } from 'react';

export const FrameContext = createContext(null);

/**
 * Returns `{ contentWidth, height, isCompact, isTextLarge }`. contentWidth excludes the page
 * padding; isCompact is true on a short screen; isTextLarge tells a row to stack its texts.
 */
export default function useFrame() {
  return useContext(FrameContext);
}
