import { dismissNotificationAsync, getPresentedNotificationsAsync } from 'expo-notifications';

import { createWatchNotificationsService } from '../notifications';

jest.mock('expo-notifications', () => ({
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('dismissDelivered keeps the sticky notification of the Ongoing Activity', async () => {
  getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'ongoing-activity', content: { sticky: true } } },
    { request: { identifier: 'cycle-end', content: { sticky: false } } },
  ]);

  await createWatchNotificationsService().dismissDelivered();

  expect(dismissNotificationAsync.mock.calls).toEqual([['cycle-end']]);
});
