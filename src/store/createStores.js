import { createRepository } from '../storage/repository';
import { createWriteQueue } from '../storage/writeQueue';
import { createCallStore } from './callStore';
import { createClockStore } from './clockStore';
import { createConfigStore } from './configStore';
import { createHistoryStore } from './historyStore';
import { createLifecycleStore } from './lifecycleStore';
import { createOverlayStore } from './overlayStore';
import { createPermissionStore } from './permissionStore';
import { createSyncStore } from './syncStore';

/** Creates the app's stores over `services`. They are empty until lifecycle's launch() resolves. */
export function createStores(services) {
  const writeQueue = createWriteQueue({
    onFailureChange: (hasFailed) => lifecycle.getState().setSaveError(hasFailed),
  });
  const repository = createRepository({
    storage: services.storage,
    writeQueue,
    onHistoryChange: () => history.getState().refreshEntries(),
  });
  const { saveSyncState } = repository;

  const config = createConfigStore({ services, repository });
  const calls = createCallStore({ services, repository, config });
  const history = createHistoryStore({ repository });
  const sync = createSyncStore({ services, saveSyncState, config, calls, history });
  const lifecycle = createLifecycleStore({ services, repository, writeQueue, config, calls, sync });

  return {
    config,
    calls,
    history,
    sync,
    lifecycle,
    overlays: createOverlayStore(),
    clock: createClockStore({ services }),
    permissions: createPermissionStore({ services }),
  };
}
