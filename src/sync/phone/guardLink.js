const NO_OP = () => {};

/** Returns a WatchLink that behaves as unpaired where `watchLink` throws, so logging continues. */
export function guardLink(watchLink) {
  function guardMethod(name, fallback) {
    return (...parameters) => {
      try {
        return watchLink[name](...parameters);
      } catch {
        return fallback;
      }
    };
  }

  return {
    send: async (envelope) => watchLink.send(envelope),
    onMessage: guardMethod('onMessage', NO_OP),
    onStatusChange: guardMethod('onStatusChange', NO_OP),
    isPaired: guardMethod('isPaired', false),
    isReachable: guardMethod('isReachable', false),
  };
}
