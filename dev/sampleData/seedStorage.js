import { createStores } from '../../src/store/createStores';

/** Runs `populate(stores)` on temporary stores over `services`, and waits for their writes. */
export async function seedStorage(services, populate) {
  const stores = createStores(services);
  await stores.lifecycle.getState().launch();
  await populate(stores);
  await stores.lifecycle.getState().waitForWrites();
}
