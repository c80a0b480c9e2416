import { AppState } from 'react-native';

// currentState is null or 'unknown' during launch, which counts as the foreground.
const INACTIVE_STATES = ['background', 'inactive'];

export function createAppStateService() {
  return {
    isActive: () => !INACTIVE_STATES.includes(AppState.currentState),

    /** Calls `listener(isActive)` on each change. Returns the unsubscribe function. */
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(!INACTIVE_STATES.includes(state)),
      );
      return () => subscription.remove();
    },
  };
}
