import { createStore } from 'zustand/vanilla';

import { runBestEffort } from '../services/runBestEffort';

export function createPermissionStore({ services }) {
  const { notifications } = services;

  return createStore((set, get) => {
    async function storePermission(readPermission) {
      const notificationPermission = await runBestEffort(readPermission);
      if (notificationPermission) set({ notificationPermission });
    }

    return {
      /** `{ isGranted, canAskAgain }`, or null until it has been read. */
      notificationPermission: null,

      refreshNotificationPermission: () => storePermission(() => notifications.getPermission()),

      /** Shows the system prompt if the system still allows one. Never leaves the app. */
      promptNotificationPermission: () => storePermission(() => notifications.requestPermission()),

      /** For a "Turn on" control: opens the system settings once the prompt is unavailable. */
      requestNotificationPermission() {
        return get().notificationPermission?.canAskAgain === false
          ? runBestEffort(() => notifications.openSettings())
          : get().promptNotificationPermission();
      },
    };
  });
}
