import { createFakeClock } from './clock';

/** Models the system scheduler: a request is delivered once `clock` reaches its fireAtMs. */
export function createFakeNotifications({ clock = createFakeClock() } = {}) {
  let permission = { isGranted: true, canAskAgain: true };
  let scheduledRequests = [];
  const deliveredRequests = [];
  let dismissedCount = 0;

  function deliverDueRequests() {
    const nowMs = clock.getNowMs();
    const dueRequests = scheduledRequests.filter((request) => request.fireAtMs <= nowMs);
    scheduledRequests = scheduledRequests.filter((request) => request.fireAtMs > nowMs);
    if (permission.isGranted) deliveredRequests.push(...dueRequests);
  }

  const notifications = {
    promptCount: 0,
    openSettingsCount: 0,

    getPermission: async () => permission,

    /** The simulated user accepts the prompt whenever the system can show it. */
    async requestPermission() {
      notifications.promptCount += 1;
      if (permission.canAskAgain) notifications.setDenied(false);
      return permission;
    },

    async openSettings() {
      notifications.openSettingsCount += 1;
    },

    async replaceSchedule(requests) {
      deliverDueRequests();
      scheduledRequests = requests;
    },

    async dismissDelivered() {
      dismissedCount = notifications.getDelivered().length;
    },

    getScheduled() {
      deliverDueRequests();
      return scheduledRequests;
    },

    /** Returns every delivered request, dismissed ones included. */
    getDelivered() {
      deliverDueRequests();
      return [...deliveredRequests];
    },

    /** Returns the delivered requests that are still in the notification center. */
    getPresented: () => notifications.getDelivered().slice(dismissedCount),

    setPermission(nextPermission) {
      deliverDueRequests();
      permission = nextPermission;
    },

    setDenied(isDenied) {
      notifications.setPermission({ isGranted: !isDenied, canAskAgain: !isDenied });
    },
  };
  return notifications;
}
