export function createFakeKeepAwake() {
  const keepAwake = {
    isActivated: false,
    async activate() {
      keepAwake.isActivated = true;
    },
    async deactivate() {
      keepAwake.isActivated = false;
    },
  };
  return keepAwake;
}
