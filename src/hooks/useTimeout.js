import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `trigger` has held the same truthy value for delayMs. */
export default function useTimeout(trigger, delayMs, onTimeout) {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!trigger) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [trigger, delayMs]);
}
