import { requireOptionalNativeModule } from 'expo';

import { runBestEffort } from './runBestEffort';

/** The link of a build that lacks modules/watch-link. It behaves as if no watch were paired. */
const UNAVAILABLE_LINK = {
  send: () => Promise.reject(new Error('The native module WatchLink is not linked')),
  onMessage: () => () => {},
  onStatusChange: () => () => {},
  isPaired: () => false,
  isReachable: () => false,
};

/** Returns the link to the other device. The phone app and the Wear OS app both use it. */
export function createWatchLinkService() {
  const nativeModule = requireOptionalNativeModule('WatchLink');
  if (!nativeModule) return UNAVAILABLE_LINK;

  const messageHandlers = new Set();

  // Messages stay in the native inbox while there is no handler.
  async function drainInbox() {
    if (messageHandlers.size === 0) return;
    for (const json of await nativeModule.takeMessages()) {
      // Malformed JSON or a handler's error must not discard the remaining messages.
      messageHandlers.forEach((handler) => runBestEffort(() => handler(JSON.parse(json))));
    }
  }

  nativeModule.addListener('onInboxChange', () => runBestEffort(drainInbox));

  return {
    send: (envelope) => nativeModule.sendMessage(envelope.kind, JSON.stringify(envelope)),
    onMessage(handler) {
      messageHandlers.add(handler);
      runBestEffort(drainInbox);
      return () => messageHandlers.delete(handler);
    },
    onStatusChange(listener) {
      const subscription = nativeModule.addListener('onStatusChange', () => listener());
      return () => subscription.remove();
    },
    isPaired: () => nativeModule.isPaired(),
    isReachable: () => nativeModule.isReachable(),
  };
}
