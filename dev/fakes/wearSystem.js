export function createFakeWearSystem() {
  const wearSystem = {
    isRotaryScrollingEnabled: false,
    /** `{ title, elapsedMs }` while the Ongoing Activity is shown. */
    ongoingActivity: null,

    async enableRotaryScrolling() {
      wearSystem.isRotaryScrollingEnabled = true;
    },
    async showOngoingActivity(ongoingActivity) {
      wearSystem.ongoingActivity = ongoingActivity;
    },
    async hideOngoingActivity() {
      wearSystem.ongoingActivity = null;
    },
    async returnToWatchFace() {},
  };
  return wearSystem;
}
