import { createClockStore } from '../../src/store/clockStore';
import { createPermissionStore } from '../../src/store/permissionStore';
import { createWatchEndpoint } from '../../src/sync/watch/createWatchEndpoint';
import { createTapStore } from './tapStore';

/** `clock` and `permissions` have the same names as on the phone, so that its hooks work here. */
export function createWatchStores(services) {
  const endpoint = createWatchEndpoint(services);
  return {
    clock: createClockStore({ services }),
    permissions: createPermissionStore({ services }),
    endpoint,
    taps: createTapStore({ services, endpoint }),
  };
}
