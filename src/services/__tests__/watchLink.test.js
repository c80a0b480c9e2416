import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { requireOptionalNativeModule } from 'expo';

import { createWatchLinkService } from '../watchLink';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const ENVELOPE = { kind: 'config', sentAt: '2026-03-01T14:00:00.000Z', version: 1, payload: {} };

function createLink({ inbox = [], isPaired = true, isReachable = true } = {}) {
  const emitter = new EventEmitter();
  const nativeModule = {
    sendMessage: jest.fn(async () => {}),
    takeMessages: jest.fn(async () => inbox.splice(0)),
    isPaired: () => isPaired,
    isReachable: () => isReachable,
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  requireOptionalNativeModule.mockImplementation((name) =>
    name === 'WatchLink' ? nativeModule : null,
  );

  async function receiveMessages(...messages) {
    inbox.push(...messages);
    emitter.emit('onInboxChange', {});
    await flushPromises();
  }

  return { link: createWatchLinkService(), nativeModule, emitter, inbox, receiveMessages };
}

function collectMessages(link) {
  const messages = [];
  link.onMessage((message) => messages.push(message));
  return messages;
}

describe('send', () => {
  test('passes the kind and the serialized envelope to the native module', async () => {
    const { link, nativeModule } = createLink();

    await link.send(ENVELOPE);

    expect(nativeModule.sendMessage).toHaveBeenCalledWith('config', JSON.stringify(ENVELOPE));
  });

  test('rejects when the native module refuses the message', async () => {
    const { link, nativeModule } = createLink();
    nativeModule.sendMessage.mockRejectedValue(new Error('No nearby node'));

    await expect(link.send(ENVELOPE)).rejects.toThrow('No nearby node');
  });
});

describe('onMessage', () => {
  test('delivers parsed messages in arrival order', async () => {
    const { link, receiveMessages } = createLink();
    const messages = collectMessages(link);

    await receiveMessages('{"version":1}', '{"version":2}');

    expect(messages).toEqual([{ version: 1 }, { version: 2 }]);
  });

  test('delivers messages that arrived before JavaScript started', async () => {
    const { link } = createLink({ inbox: ['{"version":1}'] });

    const messages = collectMessages(link);
    await flushPromises();

    expect(messages).toEqual([{ version: 1 }]);
  });

  test('delivers a message to every handler', async () => {
    const { link, receiveMessages } = createLink();
    const messagesByHandler = [collectMessages(link), collectMessages(link)];

    await receiveMessages('{"version":1}');

    expect(messagesByHandler).toEqual([[{ version: 1 }], [{ version: 1 }]]);
  });

  test('leaves messages in the inbox after the last handler unsubscribes', async () => {
    const { link, inbox, receiveMessages } = createLink();
    const unsubscribe = link.onMessage(() => {});

    unsubscribe();
    await receiveMessages('{"version":1}');

    expect(inbox).toEqual(['{"version":1}']);
  });

  test('skips malformed JSON and delivers the next message', async () => {
    const { link, receiveMessages } = createLink();
    const messages = collectMessages(link);

    await receiveMessages('{"version":', '{"version":2}');

    expect(messages).toEqual([{ version: 2 }]);
  });

  test('delivers the next message after a handler throws', async () => {
    const { link, receiveMessages } = createLink();
    const handler = jest.fn().mockImplementationOnce(() => {
      throw new Error('Handler failed');
    });
    link.onMessage(handler);

    await receiveMessages('{"version":1}', '{"version":2}');

    expect(handler).toHaveBeenLastCalledWith({ version: 2 });
  });

  test('delivers the messages of a failed inbox read with the next one', async () => {
    const { link, nativeModule, receiveMessages } = createLink();
    const messages = collectMessages(link);
    nativeModule.takeMessages.mockRejectedValueOnce(new Error('Read failed'));

    await receiveMessages('{"version":1}');
    await receiveMessages('{"version":2}');

    expect(messages).toEqual([{ version: 1 }, { version: 2 }]);
  });
});

describe('status', () => {
  test('reports a paired watch that is unreachable', () => {
    const { link } = createLink({ isPaired: true, isReachable: false });

    expect([link.isPaired(), link.isReachable()]).toEqual([true, false]);
  });

  test('notifies a listener until it unsubscribes', () => {
    const { link, emitter } = createLink();
    const listener = jest.fn();
    const unsubscribe = link.onStatusChange(listener);

    emitter.emit('onStatusChange', {});
    unsubscribe();
    emitter.emit('onStatusChange', {});

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('without the native module', () => {
  beforeEach(() => requireOptionalNativeModule.mockReturnValue(null));

  test('reports no watch', () => {
    const link = createWatchLinkService();

    expect([link.isPaired(), link.isReachable()]).toEqual([false, false]);
  });

  test('refuses to send', async () => {
    await expect(createWatchLinkService().send(ENVELOPE)).rejects.toThrow('not linked');
  });

  test.each(['onMessage', 'onStatusChange'])('%s returns an unsubscribe function', (method) => {
    expect(createWatchLinkService()[method](() => {})).toEqual(expect.any(Function));
  });
});
