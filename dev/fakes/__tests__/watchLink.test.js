import { createFakeWatchLink } from '../watchLink';

function createObservedLink(faults = {}) {
  jest.useFakeTimers();
  const link = createFakeWatchLink();
  const receivedMessages = [];
  link.phone.onMessage((message) => receivedMessages.push(message));
  link.setFaults(faults);

  async function receiveAfter(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return receivedMessages.splice(0);
  }
  return { link, receiveAfter };
}

test.each([
  [{}, ['first']],
  [{ isDropping: true }, []],
  [{ isDuplicating: true }, ['first', 'first']],
])('with the faults %j a message arrives as %j', async (faults, expectedMessages) => {
  const { link, receiveAfter } = createObservedLink(faults);

  await link.watch.send('first');

  expect(await receiveAfter(0)).toEqual(expectedMessages);
});

test.each([
  ['unreachable', (link) => link.setReachable(false)],
  ['unpaired', (link) => link.setPaired(false)],
  ['refusing', (link) => link.setFaults({ isRefusing: true })],
])('send rejects while the link is %s', async (_, change) => {
  const { link } = createObservedLink();

  change(link);

  await expect(link.watch.send('first')).rejects.toThrow('send failed');
});

test('a delayed message arrives after delayMs', async () => {
  const { link, receiveAfter } = createObservedLink({ delayMs: 500 });

  await link.watch.send('first');

  expect([await receiveAfter(499), await receiveAfter(1)]).toEqual([[], ['first']]);
});

test('held messages arrive in the order in which they are released', async () => {
  const { link, receiveAfter } = createObservedLink({ isHolding: true });
  await link.watch.send('first');
  await link.watch.send('second');

  link.releaseHeldMessages((deliveries) => deliveries.reverse());

  expect(await receiveAfter(0)).toEqual(['second', 'first']);
});

test('a message waits in the inbox until there is a handler', async () => {
  const { link, receiveAfter } = createObservedLink();
  const handler = jest.fn();
  await link.phone.send('first');
  await receiveAfter(1000);

  link.watch.onMessage(handler);
  await receiveAfter(0);

  expect(handler.mock.calls).toEqual([['first']]);
});
