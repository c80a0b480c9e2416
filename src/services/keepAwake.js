import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'activeCall';

export function createKeepAwakeService() {
  return {
    // Android sets the window flag only for a first tag, and keeps the tag of a destroyed activity.
    activate: () =>
      Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]),
    deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
