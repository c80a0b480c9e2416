import { createAppStateService } from './appState';
import { createAudioService } from './audio';
import { createClockService } from './clock';
import { generateId } from './generateId';
import { createHapticsService } from './haptics';
import { createKeepAwakeService } from './keepAwake';
import { createNotificationsService } from './notifications';
import { createPrinterService } from './printer';
import { createStorageService } from './storage';
import { createWatchLinkService } from './watchLink';

/** Returns the services of <App> on a phone. */
export function createDeviceServices() {
  return {
    appState: createAppStateService(),
    audio: createAudioService(),
    clock: createClockService(),
    generateId,
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    notifications: createNotificationsService(),
    printer: createPrinterService(),
    storage: createStorageService(),
    watchLink: createWatchLinkService(),
  };
}
