import { screen } from '@testing-library/react-native';

import { getButton, pressControl, queryButton } from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';

async function acceptDisclaimer() {
  const app = await renderApp({ isFirstRun: true });
  await pressControl('I understand');
  return app;
}

test('acceptance check 1: a fresh install shows the disclaimer instead of Home', async () => {
  await renderApp({ isFirstRun: true });

  expect(screen.getByText(/does not replace your official patient care/)).toBeOnTheScreen();
  expect(screen.getByText(/Do not enter patient-identifiable information/)).toBeOnTheScreen();
  expect(queryButton(/^Start call/)).toBeNull();
});

test('acceptance check 1: Home shows its empty state after the disclaimer', async () => {
  await acceptDisclaimer();

  expect(screen.getByText('No calls yet. Start a call to begin logging.')).toBeOnTheScreen();
});

test('acceptance check 1: History is empty after the disclaimer', async () => {
  await acceptDisclaimer();

  await pressControl('History');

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
  const { services } = await renderApp({ settings, hasActiveCall: true });

  await pressControl('I understand');

  expect(services.notifications.promptCount).toBe(0);
});
