export function createFakeWearSystem() {
  const wearSystem = {
    isRotaryScrollingEnabled: false,
    /** `{ title, elapsedMs }` while the Ongoing Activity is shown. */
    ongoingActivity: null,
    exitCount: 0,

    async enableRotaryScrolling() {
      wearSystem.isRotaryScrollingEnabled = true;
    },
    async showOngoingActivity(ongoingActivity) {
      wearSystem.ongoingActivity = ongoingActivity;
    },
    async hideOngoingActivity() {
      wearSystem.ongoingActivity = null;
    },
    returnToWatchFace() {
      wearSystem.exitCount += 1;
    },
  };
  return wearSystem;
}
