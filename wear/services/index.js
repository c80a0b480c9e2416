import { createClockService } from '../../src/services/clock';
import { generateId } from '../../src/services/generateId';
import { createHapticsService } from '../../src/services/haptics';
import { createKeepAwakeService } from '../../src/services/keepAwake';
import { createStorageService } from '../../src/services/storage';
import { createWatchLinkService } from '../../src/services/watchLink';
import { createWatchAppStateService } from './appState';
import { createWatchNotificationsService } from './notifications';
import { createWearSystemService } from './wearSystem';

export function createWatchServices() {
  return {
    appState: createWatchAppStateService(),
    clock: createClockService(),
    generateId,
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    notifications: createWatchNotificationsService(),
    storage: createStorageService(),
    watchLink: createWatchLinkService(),
    wearSystem: createWearSystemService(),
  };
}
