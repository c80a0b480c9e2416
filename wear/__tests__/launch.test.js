import { renderWatchApp } from '../../dev/testing/renderWatchApp';

const setUnreachable = (watchServices, link) => link.setReachable(false);
const failReads = ({ storage }) => storage.setReadsFailing(true);
const resetPermission = ({ notifications }) =>
  notifications.setPermission({ isGranted: false, canAskAgain: true });

test('asks for the phone app before the first config', async () => {
  const { watch } = await renderWatchApp({ arrangeWatch: setUnreachable });

  expect(watch.getByRole('heading', { name: 'Open Callstamp on your phone' })).toBeVisible();
});

test('offers Start call once the first config arrives', async () => {
  const { watch, setReachable } = await renderWatchApp({ arrangeWatch: setUnreachable });

  await setReachable(true);

  expect(watch.getByRole('button', { name: 'Start call' })).toBeVisible();
});

test.each([
  [true, 'Phone connected'],
  [false, 'Phone out of reach'],
])('with isReachable %s the status reads "%s"', async (isReachable, expectedText) => {
  const { watch, setReachable } = await renderWatchApp();

  await setReachable(isReachable);

  expect(watch.getByText(expectedText)).toBeVisible();
});

test('a read failure writes nothing to the watch storage', async () => {
  const { watch, watchServices } = await renderWatchApp({ arrangeWatch: failReads });

  expect(watch.getByText('Could not load')).toBeVisible();
  expect(watchServices.storage.writtenKeys).toEqual([]);
});

test('Retry after a read failure opens the app', async () => {
  const { watch, watchServices, pressWatchButton } = await renderWatchApp({
    arrangeWatch: failReads,
  });
  watchServices.storage.setReadsFailing(false);

  await pressWatchButton('Retry');

  expect(watch.getByRole('button', { name: 'Start call' })).toBeVisible();
});

test('does not prompt for the notification permission at launch', async () => {
  const { watchServices } = await renderWatchApp({ arrangeWatch: resetPermission });

  expect(watchServices.notifications.promptCount).toBe(0);
});

test('"Allow CPR alerts" is removed once the permission is granted', async () => {
  const { watch, pressWatchButton } = await renderWatchApp({ arrangeWatch: resetPermission });

  await pressWatchButton('Allow CPR alerts');

  expect(watch.queryByRole('button', { name: 'Allow CPR alerts' })).toBeNull();
});

test('granting the permission during a call shows the Ongoing Activity', async () => {
  const { watchServices, pressWatchButton } = await renderWatchApp({
    hasActiveCall: true,
    arrangeWatch: resetPermission,
  });

  await pressWatchButton('Allow CPR alerts');

  expect(watchServices.wearSystem.ongoingActivity).toMatchObject({ title: 'Call in progress' });
});

test('enables rotary scrolling', async () => {
  const { watchServices } = await renderWatchApp();

  expect(watchServices.wearSystem.isRotaryScrollingEnabled).toBe(true);
});
