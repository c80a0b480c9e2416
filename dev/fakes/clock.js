/** Follows Date.now(), which Jest and Playwright can fake, plus a shift that tests control. */
export function createFakeClock({ utcOffsetMinutes = 0 } = {}) {
  let shiftMs = 0;
  let currentOffsetMinutes = utcOffsetMinutes;

  return {
    getNowMs: () => Date.now() + shiftMs,
    getUtcOffsetMinutes: () => currentOffsetMinutes,

    /** Moves the device clock by deltaMs without running any timer. */
    shiftTime(deltaMs) {
      shiftMs += deltaMs;
    },

    setUtcOffsetMinutes(offsetMinutes) {
      currentOffsetMinutes = offsetMinutes;
    },
  };
}

/** Returns a clock that changes only through setNowMs, in the zone of `deviceClock`. */
export function createManualClock(deviceClock) {
  let nowMs = deviceClock.getNowMs();
  return {
    getUtcOffsetMinutes: deviceClock.getUtcOffsetMinutes,
    getNowMs: () => nowMs,
    setNowMs(timeMs) {
      nowMs = Math.round(timeMs);
    },
  };
}
