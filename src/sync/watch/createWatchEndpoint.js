import { createStore } from 'zustand/vanilla';

import { accept, reject } from '../../domain/result';
import { createTaskQueue } from '../../domain/taskQueue';
import { parseEnvelope } from '../envelopes';
import { snapshotSchema } from '../envelopeSchemas';
import { createWatchSender } from './createWatchSender';
import { getWatchDisplay } from './display';
import { applySnapshot } from './snapshots';
import { createWatchState, parseWatchState } from './state';
import * as taps from './taps';

export const WATCH_STATE_KEY = 'watchState';

/** Returns the store that the watch screens read and call. It owns the watch's side of the link. */
export function createWatchEndpoint({ watchLink, storage, clock, generateId }) {
  let state = createWatchState(null);
  let subscriptions = [];
  let isStarted = false;
  const enqueueTask = createTaskQueue();
  const sender = createWatchSender({ watchLink, clock, getState: () => state });

  function commitState(nextState) {
    state = nextState;
    store.setState({ display: getWatchDisplay(state) });
  }

  async function trySaveState(nextState) {
    try {
      await storage.writeValue(WATCH_STATE_KEY, JSON.stringify(nextState));
      return true;
    } catch {
      return false;
    }
  }

  // An operation that was sent without being stored could have its sequenceNumber reused after a
  // restart, and the phone would then discard the new operation as a duplicate.
  function applyTap(transition) {
    return enqueueTask(async () => {
      const nextState = transition();
      if (nextState === state) return reject('tapIgnored');
      if (!(await trySaveState(nextState))) return reject('watchSaveFailed');

      commitState(nextState);
      const operation = state.outbox.at(-1);
      if (isStarted) sender.sendOperation(operation);
      return accept(operation.payload);
    });
  }

  // The tap belongs to the call on screen, even if a queued snapshot is about to replace it.
  async function applyLogTap(transition, details) {
    const { isConfigured, call } = getWatchDisplay(state);
    if (!isConfigured || !call) return reject('tapIgnored');
    const tap = { ...details, callId: call.id, eventId: generateId(), nowMs: clock.getNowMs() };
    return applyTap(() => transition(state, tap));
  }

  async function receiveMessage(message) {
    const envelope = parseEnvelope(snapshotSchema, message);
    if (!envelope || !isStarted) return;

    const previousState = state;
    const { state: nextState, reply } = applySnapshot(state, envelope);
    commitState(nextState);
    sender.replyToSnapshot(reply, state.outbox.length < previousState.outbox.length);
    // A failure loses nothing: the phone answers the next request with the same data.
    if (state !== previousState) await trySaveState(state);
  }

  function handleStatusChange() {
    const isReachable = watchLink.isReachable();
    store.setState({ isReachable });
    if (isReachable) sender.synchronize();
    else sender.cancelRetry();
  }

  async function loadAndConnect() {
    const storedState = parseWatchState(await storage.readValue(WATCH_STATE_KEY));
    if (!isStarted || subscriptions.length > 0) return;

    commitState(storedState ?? createWatchState(generateId()));
    subscriptions = [
      watchLink.onMessage((message) => enqueueTask(() => receiveMessage(message))),
      watchLink.onStatusChange(handleStatusChange),
    ];
    store.setState({ isLoaded: true, isReachable: watchLink.isReachable() });
    sender.synchronize();
  }

  const store = createStore(() => ({
    isLoaded: false,
    isReachable: false,
    display: getWatchDisplay(state),

    /** Rejects when storage cannot be read, since starting empty would overwrite the outbox. */
    start() {
      isStarted = true;
      return enqueueTask(loadAndConnect);
    },

    stop() {
      isStarted = false;
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      sender.cancelRetry();
    },

    /** For a return to the foreground. */
    refresh() {
      if (subscriptions.length > 0) sender.synchronize();
    },

    // Each tap resolves to a Result after the outbox is stored.

    startCall(tapTimeMs) {
      const tap = { id: generateId(), tapTimeMs, utcOffsetMinutes: clock.getUtcOffsetMinutes() };
      return applyTap(() => taps.startCall(state, tap));
    },

    logButton: (button, tapTimeMs) => applyLogTap(taps.logButton, { button, tapTimeMs }),

    logCpr: (action, tapTimeMs, rhythm = null) =>
      applyLogTap(taps.logCpr, { action, rhythm, tapTimeMs }),

    undoLastTap: (tapTimeMs = clock.getNowMs()) =>
      applyTap(() => taps.undoLastTap(state, tapTimeMs)),
  }));

  return store;
}
