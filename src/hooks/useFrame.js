import { createContext, useContext } from 'react';

export const FrameContext = createContext(null);

/**
 * Returns `{ contentWidth, height, isCompact }`. contentWidth excludes the page padding;
 * isCompact is true on a short screen.
 */
export default function useFrame() {
  return useContext(FrameContext);
}
