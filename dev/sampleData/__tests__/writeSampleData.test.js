import { createStores } from '../../../src/store/createStores';
import { createFakeServices } from '../../fakes';
import { writeSampleData } from '../writeSampleData';

async function readSampleHistory() {
  const services = createFakeServices();
  await writeSampleData(services);
  const stores = createStores(services);
  await stores.lifecycle.getState().launch();
  return stores.history.getState().entries;
}

test('the sample data opens with 22 calls', async () => {
  expect(await readSampleHistory()).toHaveLength(22);
});

test('no sample call overlaps the next one', async () => {
  const times = (await readSampleHistory()).flatMap((entry) => [entry.endedAt, entry.startedAt]);

  expect(times).toEqual([...times].sort().reverse());
});
