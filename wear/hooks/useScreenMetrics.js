import { createContext, useContext } from 'react';

export const ScreenMetricsContext = createContext(null);

/** Returns the entry of SCREEN_METRICS for the measured screen. */
export default function useScreenMetrics() {
  return useContext(ScreenMetricsContext);
}
