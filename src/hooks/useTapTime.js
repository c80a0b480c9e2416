import { useRef } from 'react';

import useServices from './useServices';

// onPress follows onPressOut within this interval when both belong to one touch.
const RELEASE_TO_PRESS_MS = 100;

/** Tracks touch-down for a Pressable. `takeTapTimeMs` is called from onPress or onLongPress. */
export default function useTapTime() {
  const { clock } = useServices();
  const touchRef = useRef(null);

  function recordTouchDown() {
    touchRef.current = { downMs: clock.getNowMs(), releaseMs: Infinity };
  }

  function recordRelease() {
    if (touchRef.current) touchRef.current.releaseMs = clock.getNowMs();
  }

  // A scroll leaves a touch-down without a press, and a screen reader presses without one.
  function takeTapTimeMs() {
    const nowMs = clock.getNowMs();
    const touch = touchRef.current;
    touchRef.current = null;
    return touch && nowMs - touch.releaseMs < RELEASE_TO_PRESS_MS ? touch.downMs : nowMs;
  }

  return { recordTouchDown, recordRelease, takeTapTimeMs };
}
