import { advanceTime } from '../../dev/testing/renderApp';
import { renderWatchApp } from '../../dev/testing/renderWatchApp';
import { endCallOnPhone } from './phoneActions';

async function renderFailedTap() {
  const app = await renderWatchApp({ hasActiveCall: true, buttons: ['Intubation'] });
  app.watchServices.storage.setWritesFailing(true);
  return { ...app, tappedAt: await app.pressWatchButton('Intubation') };
}

test('a failed write covers the buttons with an error', async () => {
  const { watch } = await renderFailedTap();

  expect(watch.getByRole('heading', { name: 'Could not save' })).toBeVisible();
  expect(watch.queryByRole('button', { name: 'Intubation' })).toBeNull();
});

test('a failed write plays no haptic', async () => {
  const { watchServices } = await renderFailedTap();

  expect(watchServices.haptics.tapCount).toBe(0);
});

test('Retry logs the event once, at its original time', async () => {
  const { watchServices, tappedAt, pressWatchButton, readStoredEvents } = await renderFailedTap();
  await pressWatchButton('Retry');
  await advanceTime(8000);
  watchServices.storage.setWritesFailing(false);

  await pressWatchButton('Retry');

  expect(await readStoredEvents()).toMatchObject([{ label: 'Intubation', occurredAt: tappedAt }]);
});

test('Discard is not offered before a retry', async () => {
  const { watch } = await renderFailedTap();

  expect(watch.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('Discard after a failed retry returns to the call', async () => {
  const { watch, pressWatchButton } = await renderFailedTap();
  await pressWatchButton('Retry');

  await pressWatchButton('Discard');

  expect(watch.getByRole('button', { name: 'Intubation' })).toBeVisible();
});

test('Retry is withdrawn when the call of the tap has ended', async () => {
  const { user, watch } = await renderFailedTap();

  await endCallOnPhone(user);

  expect(watch.getByText(/Add this on your phone/)).toBeVisible();
  expect(watch.queryByRole('button', { name: 'Retry' })).toBeNull();
});
