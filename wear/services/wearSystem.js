import { requireNativeModule } from 'expo';
import { BackHandler } from 'react-native';

export function createWearSystemService() {
  const nativeModule = requireNativeModule('WearSystem');

  return {
    enableRotaryScrolling: () => nativeModule.enableRotaryScrolling(),
    showOngoingActivity: ({ title, elapsedMs }) =>
      nativeModule.showOngoingActivity(title, elapsedMs),
    hideOngoingActivity: () => nativeModule.hideOngoingActivity(),
    returnToWatchFace: () => BackHandler.exitApp(),
  };
}
