import { useState } from 'react';

import Touchable from '../../src/components/Touchable';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/domain/limits';
import useServices from '../../src/hooks/useServices';

/**
 * A Touchable that ignores a touch within DOUBLE_TAP_INTERVAL_MS of mounting. Controls cover the
 * whole screen, so the second touch of a double tap that changes screens would log an event.
 */
export default function GuardedTouchable({ onPress, ...touchableProps }) {
  const { clock } = useServices();
  const [mountTimeMs] = useState(() => clock.getNowMs());

  function handlePress(tapTimeMs) {
    if (Math.abs(tapTimeMs - mountTimeMs) >= DOUBLE_TAP_INTERVAL_MS) onPress(tapTimeMs);
  }

  return <Touchable onPress={handlePress} {...touchableProps} />;
}
