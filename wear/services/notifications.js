import { dismissNotificationAsync, getPresentedNotificationsAsync } from 'expo-notifications';

import { createNotificationsService } from '../../src/services/notifications';

export function createWatchNotificationsService() {
  return {
    ...createNotificationsService(),

    // The Ongoing Activity is a sticky notification, which dismissing all would also remove.
    async dismissDelivered() {
      for (const { request } of await getPresentedNotificationsAsync()) {
        if (!request.content.sticky) await dismissNotificationAsync(request.identifier);
      }
    },
  };
}
