import { requireNativeModule } from 'expo';

export function createWearSystemService() {
  const nativeModule = requireNativeModule('WearSystem');

  return {
    enableRotaryScrolling: () => nativeModule.enableRotaryScrolling(),
    showOngoingActivity: ({ title, elapsedMs }) =>
      nativeModule.showOngoingActivity(title, elapsedMs),
    hideOngoingActivity: () => nativeModule.hideOngoingActivity(),
    returnToWatchFace: () => nativeModule.returnToWatchFace(),
  };
}
