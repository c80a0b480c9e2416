import { createStore } from 'zustand/vanilla';

/** Holds the time of the latest clock tick, for the components that show a running time. */
export function createClockStore({ services }) {
  return createStore((set) => ({
    nowMs: services.clock.getNowMs(),
    updateNow: () => set({ nowMs: services.clock.getNowMs() }),
  }));
}
