const NO_FAULTS = {
  isRefusing: false,
  isDropping: false,
  isDuplicating: false,
  isHolding: false,
  delayMs: 0,
};

/** Like the native module, an inbox keeps the messages that arrive while it has no handler. */
function createInbox() {
  const handlers = new Set();
  const unreadMessages = [];

  function dispatchMessages() {
    while (handlers.size > 0 && unreadMessages.length > 0) {
      const json = unreadMessages.shift();
      handlers.forEach((handler) => handler(JSON.parse(json)));
    }
  }

  return {
    addMessage(json) {
      unreadMessages.push(json);
      Promise.resolve().then(dispatchMessages);
    },
    subscribe(handler) {
      handlers.add(handler);
      Promise.resolve().then(dispatchMessages);
      return () => handlers.delete(handler);
    },
  };
}

/** Creates both ends of an in-memory WatchLink, paired and reachable, with fault controls. */
export function createFakeWatchLink() {
  const phoneInbox = createInbox();
  const watchInbox = createInbox();
  const statusListeners = new Set();
  const heldDeliveries = [];
  let status = { isPaired: true, isReachable: true };
  let faults = NO_FAULTS;

  const isReachable = () => status.isPaired && status.isReachable;

  function updateStatus(changes) {
    status = { ...status, ...changes };
    statusListeners.forEach((listener) => listener());
  }

  function transmitMessage(json, inbox) {
    const deliverMessage = () => inbox.addMessage(json);
    if (faults.isHolding) heldDeliveries.push(deliverMessage);
    else if (faults.delayMs > 0) setTimeout(deliverMessage, faults.delayMs);
    else deliverMessage();
  }

  function createLinkEnd(localInbox, remoteInbox) {
    return {
      async send(envelope) {
        if (!isReachable()) throw new Error('send failed: the other device is unreachable');
        if (faults.isRefusing) throw new Error('send failed: faults.isRefusing is true');
        if (faults.isDropping) return;
        const json = JSON.stringify(envelope);
        transmitMessage(json, remoteInbox);
        if (faults.isDuplicating) transmitMessage(json, remoteInbox);
      },
      onMessage: localInbox.subscribe,
      isReachable,
      isPaired: () => status.isPaired,
      onStatusChange(listener) {
        statusListeners.add(listener);
        return () => statusListeners.delete(listener);
      },
    };
  }

  return {
    phone: createLinkEnd(phoneInbox, watchInbox),
    watch: createLinkEnd(watchInbox, phoneInbox),
    setReachable: (value) => updateStatus({ isReachable: value }),
    setPaired: (value) => updateStatus({ isPaired: value }),
    /** Replaces the faults of both directions. Omitted faults are turned off. */
    setFaults(nextFaults) {
      faults = { ...NO_FAULTS, ...nextFaults };
    },
    /** Delivers the messages sent under faults.isHolding, in the order that reorder returns. */
    releaseHeldMessages(reorder = (deliveries) => deliveries) {
      reorder(heldDeliveries.splice(0)).forEach((deliverMessage) => deliverMessage());
    },
  };
}
