import './browserPolyfills';

import { createStore, useStore } from 'zustand';

import App from '../App';
import { createBrowserServices } from './browserServices';
import { createFakeClock } from './fakes/clock';
import { createFakeStorage } from './fakes/storage';

const services = { ...createBrowserServices(), clock: createFakeClock() };
const mountStore = createStore(() => ({ isMounted: false }));

// Without a handler, the fake link would retain every snapshot sent to the watch.
services.fakeWatchLink.watch.onMessage(() => {});

// The interface through which benchmarks/ drives the page.
window.benchmark = {
  services,
  mountApp: () => mountStore.setState({ isMounted: true }),

  /** Stores `entries`, pairs of key and JSON, and sets the clock to nowMs. */
  async loadDataset({ entries, nowMs, usesBrowserStorage }) {
    if (!usesBrowserStorage) services.storage = createFakeStorage();
    for (const [key, json] of entries) await services.storage.writeValue(key, json);
    services.clock.shiftTime(nowMs - Date.now());
  },
};

/** The app alone, mounted when the benchmark has loaded its data. */
export default function BenchmarkRoot() {
  const isMounted = useStore(mountStore, (state) => state.isMounted);
  return isMounted ? <App services={services} /> : null;
}
