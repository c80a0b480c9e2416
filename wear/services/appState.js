import { requireNativeModule } from 'expo';

import { createAppStateService } from '../../src/services/appState';

/**
 * Reports ambient mode as inactive, so that notifications take over the CPR cues. From Wear OS 6,
 * an app stays in the foreground in ambient mode, where its timers are unreliable.
 */
export function createWatchAppStateService() {
  const appState = createAppStateService();
  const nativeModule = requireNativeModule('WearSystem');
  const isActive = () => appState.isActive() && nativeModule.isInteractive();

  return {
    isActive,

    subscribe(listener) {
      const notifyListener = () => listener(isActive());
      const unsubscribeAppState = appState.subscribe(notifyListener);
      const subscription = nativeModule.addListener('onInteractiveChange', notifyListener);
      return () => {
        unsubscribeAppState();
        subscription.remove();
      };
    },
  };
}
