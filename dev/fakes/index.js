import { createFakeAppState } from './appState';
import { createFakeAudio } from './audio';
import { createFakeClock } from './clock';
import { createFakeIdGenerator } from './generateId';
import { createFakeHaptics } from './haptics';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeNotifications } from './notifications';
import { createFakePrinter } from './printer';
import { createFakeStorage } from './storage';
import { createFakeWatchLink } from './watchLink';

/** Returns a fake of every service of <App>, plus `fakeWatchLink` with both ends of the link. */
export function createFakeServices({
  clock = createFakeClock(),
  fakeWatchLink = createFakeWatchLink(),
  ...overrides
} = {}) {
  return {
    appState: createFakeAppState(),
    audio: createFakeAudio(),
    clock,
    generateId: createFakeIdGenerator(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    notifications: createFakeNotifications({ clock }),
    printer: createFakePrinter(),
    storage: createFakeStorage(),
    watchLink: fakeWatchLink.phone,
    fakeWatchLink,
    ...overrides,
  };
}
