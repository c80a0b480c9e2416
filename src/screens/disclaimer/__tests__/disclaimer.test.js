import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/testing/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

async function acceptDisclaimer() {
  const app = await renderApp({ isFirstRun: true });
  await app.user.press(getButton('I understand'));
  return app;
}

test('acceptance check 1: a fresh install shows the disclaimer instead of Home', async () => {
  await renderApp({ isFirstRun: true });

  expect(screen.getByText(/does not replace your official patient care/)).toBeOnTheScreen();
  expect(screen.getByText(/Do not enter patient-identifiable information/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start call/ })).toBeNull();
});

test('acceptance check 1: Home shows its empty state after the disclaimer', async () => {
  await acceptDisclaimer();

  expect(screen.getByText('No calls yet. Start a call to begin logging.')).toBeOnTheScreen();
});

test('acceptance check 1: History is empty after the disclaimer', async () => {
  const { user } = await acceptDisclaimer();

  await user.press(getButton('History'));

  expect(screen.getByRole('heading', { name: 'No calls yet' })).toBeOnTheScreen();
});

test('an accepted disclaimer is not shown at the next launch', async () => {
  const { restartApp } = await acceptDisclaimer();

  await restartApp();

  expect(getButton(/^Start call/)).toBeOnTheScreen();
});

test('notification permission is not requested before the disclaimer is accepted', async () => {
  const { services } = await renderApp({ isFirstRun: true });

  expect(services.notifications.promptCount).toBe(0);
});

test('notification permission is requested when the disclaimer is accepted', async () => {
  const { services } = await acceptDisclaimer();

  expect(services.notifications.promptCount).toBe(1);
});

test('notification permission is not requested during a call', async () => {
  const settings = { disclaimerAcceptedAt: null };
  const { user, services } = await renderApp({ settings, hasActiveCall: true });

  await user.press(getButton('I understand'));

  expect(services.notifications.promptCount).toBe(0);
});
