import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import appConfig from '../../../app.json';
import { createNotificationsService } from '../notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REQUEST = { id: 'first', title: 'Title', body: 'Body', fireAtMs: 120_000, hasSound: true };

/** The mocked scheduler completes asynchronously, like the native one. */
function setUpNotifications() {
  const pendingRequests = [];
  jest.clearAllMocks();
  jest.useRealTimers();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    await new Promise((resolve) => setTimeout(resolve));
    pendingRequests.push(request);
  });
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    pendingRequests.length = 0;
  });
  return { service: createNotificationsService(), pendingRequests };
}

test('a request becomes a time-sensitive notification with a date trigger', async () => {
  const { service, pendingRequests } = setUpNotifications();

  await service.replaceSchedule([REQUEST]);

  expect(pendingRequests).toMatchObject([
    {
      identifier: 'first',
      content: { title: 'Title', body: 'Body', interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', date: 120_000, channelId: 'cycle-end' },
    },
  ]);
});

test.each([true, false])('app.json bundles the sound for hasSound %s', async (hasSound) => {
  const { service, pendingRequests } = setUpNotifications();
  const [, pluginOptions] = appConfig.expo.plugins.find(([name]) => name === 'expo-notifications');

  await service.replaceSchedule([{ ...REQUEST, hasSound }]);

  expect(pluginOptions.sounds).toContain(`./assets/sounds/${pendingRequests[0].content.sound}`);
});

test('a request without sound still vibrates', async () => {
  const { service, pendingRequests } = setUpNotifications();

  await service.replaceSchedule([{ ...REQUEST, hasSound: false }]);

  expect(pendingRequests[0]).toMatchObject({
    content: { sound: 'silence.wav', vibrate: expect.any(Array) },
    trigger: { channelId: 'cycle-end-vibration' },
  });
});

test('a cancellation runs after the schedule requested before it', async () => {
  const { service, pendingRequests } = setUpNotifications();

  await Promise.all([service.replaceSchedule([REQUEST]), service.replaceSchedule([])]);

  expect(pendingRequests).toEqual([]);
});

test('a rejected request does not prevent the later ones', async () => {
  const { service, pendingRequests } = setUpNotifications();
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Date is in the past'));

  await expect(service.replaceSchedule([REQUEST, { ...REQUEST, id: 'second' }])).rejects.toThrow(
    'Date is in the past',
  );

  expect(pendingRequests).toMatchObject([{ identifier: 'second' }]);
});

test('a failed replacement does not block the next', async () => {
  const { service, pendingRequests } = setUpNotifications();
  Notifications.cancelAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('Failed'));

  await Promise.allSettled([service.replaceSchedule([]), service.replaceSchedule([REQUEST])]);

  expect(pendingRequests).toHaveLength(1);
});

test('a "denied" status before the first prompt keeps canAskAgain', async () => {
  const { service } = setUpNotifications();
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await service.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
});

test('a permission request creates an audible and a vibration channel on Android only', async () => {
  const { service } = setUpNotifications();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  const androidChannels = [
    ['cycle-end', { sound: 'cycle_end.wav', enableVibrate: true }],
    ['cycle-end-vibration', { sound: null, enableVibrate: true }],
  ];

  await service.requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? androidChannels : [],
  );
});

test('a notification is presented while the app is inactive', async () => {
  setUpNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});
