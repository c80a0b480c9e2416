import { createContext, useContext } from 'react';

import { LARGE_SCREEN_DIAMETER, SCREEN_METRICS } from '../constants';

export const DiameterContext = createContext(0);

/** Returns the measured `diameter` of the screen and its entry of SCREEN_METRICS. */
export default function useScreenMetrics() {
  const diameter = useContext(DiameterContext);
  return { diameter, ...SCREEN_METRICS[diameter >= LARGE_SCREEN_DIAMETER ? 'large' : 'small'] };
}
