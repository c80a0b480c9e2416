import { flushPromises } from '../../../dev/testing/flushPromises';
import { getCallKey } from '../../storage/keys';
import { advanceTime, createDevicePair } from './createDevicePair';

test('a phone tap is one storage write with a watch connected', async () => {
  const { phone, watch } = await createDevicePair();
  phone.storage.writtenKeys.length = 0;

  await phone.logText('Lift off');
  await advanceTime(60_000);

  expect(phone.storage.writtenKeys).toEqual([getCallKey(phone.getActiveCallId())]);
  expect(watch.getDisplay().recentEvents).toMatchObject([{ title: 'Lift off' }]);
});

describe('two phone taps in one task', () => {
  async function logTwoTaps() {
    const { phone, link } = await createDevicePair();
    const send = jest.spyOn(link.phone, 'send');
    const draft = { type: 'freeText', category: 'event', label: 'Lift off' };
    phone.stores.calls.getState().logEvent(draft, Date.now());
    phone.stores.calls.getState().logEvent(draft, Date.now());
    await flushPromises();
    return send;
  }

  test('send nothing before the next macrotask', async () => {
    expect(await logTwoTaps()).not.toHaveBeenCalled();
  });

  test('are published in one snapshot', async () => {
    const send = await logTwoTaps();

    await advanceTime();

    expect(send).toHaveBeenCalledTimes(1);
  });
});
