import { act, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import App from '../../App';
import { CONFIG_KEY } from '../../src/storage/keys';
import { createFakeServices } from '../fakes';
import { seedConfig } from '../sampleData/seedConfig';
import { seedStorage } from '../sampleData/seedStorage';
import { getStoredRecords } from './getStoredRecords';

export const TEST_START_TIME = '2027-01-08T14:02:00.000Z';

export const user = userEvent.setup({ advanceTimers: advanceTime });

/**
 * Renders the whole app over fakes, with fake timers that start at `startTime`. Storage is seeded
 * through the real stores before the launch:
 * - `drugs`: `[{ name, defaultUnit?, defaultRateUnit? }]`
 * - `buttons`: labels, or `{ label, drugName?, ...EventButton fields }`, for the active layout
 * - `hasActiveCall`: starts a call, so the app opens on Active Call
 * - `arrange(stores, services)`: any further set-up; `jest.advanceTimersByTime` moves the clock
 * `isFirstRun` seeds nothing. `sibling` is an element to render beside the app.
 */
export async function renderApp({
  startTime = TEST_START_TIME,
  services = createFakeServices(),
  isFirstRun = false,
  sibling = null,
  ...seedOptions
} = {}) {
  jest.useFakeTimers({ now: Date.parse(startTime) });
  if (!isFirstRun)
    await seedStorage(services, (stores) => seedStores(stores, services, seedOptions));

  let launchCount = 0;
  const createTree = () => (
    <View>
      <App key={launchCount} services={services} />
      {sibling}
    </View>
  );
  render(createTree());
  await advanceTime(0);

  /** Discards everything in memory and launches again over the same storage. */
  async function restartApp({ downtimeMs = 0 } = {}) {
    launchCount += 1;
    jest.setSystemTime(Date.now() + downtimeMs);
    screen.rerender(createTree());
    await advanceTime(0);
  }

  async function readStoredRecords() {
    await advanceTime(0);
    return getStoredRecords(services.storage);
  }

  async function readStoredEvents() {
    return (await readStoredRecords()).flatMap((record) => record.events);
  }

  async function readStoredConfig() {
    await advanceTime(0);
    return JSON.parse(services.storage.values.get(CONFIG_KEY));
  }

  function setAppActive(isActive) {
    return act(async () => services.appState.setIsActive(isActive));
  }

  return {
    user,
    services,
    advanceTime,
    restartApp,
    setAppActive,
    readStoredConfig,
    readStoredRecords,
    readStoredEvents,
  };
}

export function renderActiveCall(options) {
  return renderApp({ hasActiveCall: true, ...options });
}

/** Moves the clock by durationMs, running timers, promises and the renders that they cause. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function seedStores(stores, services, { settings, hasActiveCall, arrange, ...config }) {
  stores.config.getState().updateSettings({ disclaimerAcceptedAt: TEST_START_TIME, ...settings });
  seedConfig(stores, config);
  if (hasActiveCall) stores.calls.getState().startCall();
  await arrange?.(stores, services);
}
