import { createFakeNotifications } from '../../../dev/fakes/notifications';
import { createPermissionStore } from '../permissionStore';

async function createLoadedStore(permission) {
  const notifications = createFakeNotifications();
  notifications.setPermission(permission);
  const store = createPermissionStore({ services: { notifications } });
  await store.getState().refreshNotificationPermission();
  return { store, notifications };
}

test('a request stores the result of the system prompt', async () => {
  const { store } = await createLoadedStore({ isGranted: false, canAskAgain: true });

  await store.getState().requestNotificationPermission();

  expect(store.getState().notificationPermission.isGranted).toBe(true);
});

test('a request opens the system settings when canAskAgain is false', async () => {
  const { store, notifications } = await createLoadedStore({
    isGranted: false,
    canAskAgain: false,
  });

  await store.getState().requestNotificationPermission();

  expect(notifications.openSettingsCount).toBe(1);
});

test('a prompt never opens the system settings', async () => {
  const { store, notifications } = await createLoadedStore({
    isGranted: false,
    canAskAgain: false,
  });

  await store.getState().promptNotificationPermission();

  expect(notifications.openSettingsCount).toBe(0);
});

test('a failed read keeps the last known permission', async () => {
  const { store, notifications } = await createLoadedStore({ isGranted: true, canAskAgain: true });
  notifications.getPermission = () => Promise.reject(new Error('Module unavailable'));

  await store.getState().refreshNotificationPermission();

  expect(store.getState().notificationPermission.isGranted).toBe(true);
});
