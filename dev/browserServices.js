import { createAppStateService } from '../src/services/appState';
import { createAudioService } from '../src/services/audio';
import { createClockService } from '../src/services/clock';
import { generateId } from '../src/services/generateId';
import { createStorageService } from '../src/services/storage';
import { createFakeServices } from './fakes';

/** Returns the real services that work in a browser, and fakes for the rest. */
export function createBrowserServices() {
  const services = createFakeServices({
    audio: createAudioService(),
    clock: createClockService(),
    generateId,
    storage: addWriteFailureSwitch(createStorageService()),
  });
  // The fake lets the dev panel background the app; hiding the browser tab does so too.
  createAppStateService().subscribe(services.appState.setIsActive);
  return services;
}

function addWriteFailureSwitch(storage) {
  let areWritesFailing = false;

  return {
    ...storage,
    async writeValue(key, json) {
      if (areWritesFailing) throw new Error(`write of ${key} failed: areWritesFailing is true`);
      await storage.writeValue(key, json);
    },
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
  };
}
