import { act, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/domain/limits';
import WatchApp from '../../wear/WatchApp';
import { createFakeServices } from '../fakes';
import { createFakeWatchServices } from '../fakes/watchServices';
import { advanceTime, renderApp } from './renderApp';

/**
 * Renders the phone app and the Wear OS app on one fake link. `arrangeWatch(watchServices, link)`
 * runs before either launches; every other option goes to renderApp. `watch` holds the queries
 * that are scoped to the watch.
 */
export async function renderWatchApp({ arrangeWatch, ...phoneOptions } = {}) {
  const services = createFakeServices();
  const link = services.fakeWatchLink;
  const watchServices = createFakeWatchServices({ watchLink: link.watch });
  const launchStore = createStore(() => ({ launchCount: 0 }));
  arrangeWatch?.(watchServices, link);

  const sibling = <WatchHost services={watchServices} launchStore={launchStore} />;
  const phoneApp = await renderApp({ ...phoneOptions, services, sibling });
  const watch = within(screen.getByTestId('watch', { includeHiddenElements: true }));

  /** Waits out the double-tap interval, presses the button, and returns the ISO time of the tap. */
  async function pressWatchButton(name) {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    const tappedAt = new Date(watchServices.clock.getNowMs()).toISOString();
    await phoneApp.user.press(watch.getByRole('button', { name }));
    await advanceTime(0);
    return tappedAt;
  }

  /** Discards the watch's memory and launches it again over the same storage. */
  async function restartWatch() {
    act(() => launchStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1 })));
    await advanceTime(0);
  }

  /** Runs `operation`, a change to a fake, and waits for the renders and messages that it causes. */
  async function applyFakeChange(operation) {
    await act(async () => operation());
    await advanceTime(0);
  }

  return {
    ...phoneApp,
    link,
    watch,
    watchServices,
    pressWatchButton,
    restartWatch,
    setReachable: (isReachable) => applyFakeChange(() => link.setReachable(isReachable)),
    setWatchActive: (isActive) =>
      applyFakeChange(() => watchServices.appState.setIsActive(isActive)),
  };
}

function WatchHost({ services, launchStore }) {
  const launchCount = useStore(launchStore, (state) => state.launchCount);

  return (
    <View testID="watch">
      <WatchApp key={launchCount} services={services} />
    </View>
  );
}
