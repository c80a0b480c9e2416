import { createFakeAppState } from './appState';
import { createFakeClock } from './clock';
import { createFakeIdGenerator } from './generateId';
import { createFakeHaptics } from './haptics';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeNotifications } from './notifications';
import { createFakeStorage } from './storage';
import { createFakeWearSystem } from './wearSystem';

const WATCH_DEVICE_INDEX = 1;

/** Returns a fake of every service of <WatchApp>. `watchLink` is the watch's end of a fake link. */
export function createFakeWatchServices({ watchLink, clock = createFakeClock(), ...overrides }) {
  return {
    appState: createFakeAppState(),
    clock,
    generateId: createFakeIdGenerator(WATCH_DEVICE_INDEX),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    notifications: createFakeNotifications({ clock }),
    storage: createFakeStorage(),
    watchLink,
    wearSystem: createFakeWearSystem(),
    ...overrides,
  };
}
