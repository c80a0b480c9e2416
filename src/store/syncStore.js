import { createStore } from 'zustand/vanilla';

import { reject } from '../domain/result';
import { createTaskQueue } from '../domain/taskQueue';
import * as callResolution from '../sync/phone/callResolution';
import { createPhoneEndpoint } from '../sync/phone/createPhoneEndpoint';
import { createSyncState } from '../sync/phone/createSyncState';
import {
  findParallelNotice,
  reconcileParallelNotice,
  getNoticeKey,
  removeNotice,
} from '../sync/phone/notices';

/** Holds the status of the watch and the notices about its calls, with the user's decisions. */
export function createSyncStore({ saveSyncState, ...dependencies }) {
  const { calls, history } = dependencies;
  // Decisions share this queue with watch messages, so a merge never interrupts an operation.
  const enqueueTask = createTaskQueue();

  return createStore((set) => {
    const syncState = createSyncState({
      saveSyncState,
      onNoticesChange: (notices) => set({ notices }),
    });
    const endpoint = createPhoneEndpoint({
      ...dependencies,
      syncState,
      enqueueTask,
      onStatusChange: set,
    });

    function saveNotices(notices) {
      if (notices === syncState.getNotices()) return;
      syncState.saveNotices(notices);
      endpoint.schedulePublish();
    }

    function dismissNotice(notice) {
      saveNotices(removeNotice(syncState.getNotices(), getNoticeKey(notice)));
    }

    function isCallListed({ callId }) {
      if (callId === null || callId === calls.getState().activeCallId) return true;
      return history.getState().entries.some((entry) => entry.id === callId);
    }

    /** Updates the parallelCall notice, and removes the notices of deleted and merged calls. */
    async function reconcileNotices() {
      saveNotices(reconcileParallelNotice(syncState.getNotices(), calls.getState().activeCallId));
      if (syncState.getNotices().every(isCallListed)) return;

      const { error } = await history.getState().loadAllEntries();
      if (!error) saveNotices(syncState.getNotices().filter(isCallListed));
    }

    return {
      isPaired: false,
      isReachable: false,
      isConfigAcknowledged: false,
      /** Newest first. */
      notices: [],

      /** For launch. */
      async restore(storedState, dirtyRecords) {
        syncState.restore(storedState);
        await callResolution.finishInterruptedMerges(calls, dirtyRecords);
        await reconcileNotices();
      },

      /** For Delete all data. Returns the sync state that the caller must store. */
      reset: syncState.reset,

      /** Call after launch. Returns the function that disconnects. */
      connect() {
        const subscriptions = [
          history.subscribe(() => enqueueTask(reconcileNotices)),
          calls.subscribe(({ activeCallId }, previousState) => {
            if (activeCallId !== previousState.activeCallId) enqueueTask(reconcileNotices);
          }),
          endpoint.connect(),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },

      dismissNotice,

      /** Resolves to a Result with the record of targetId. */
      mergeCalls: (sourceId, targetId) =>
        enqueueTask(async () => {
          const result = await callResolution.mergeCalls(calls, sourceId, targetId);
          if (!result.error) {
            saveNotices(syncState.getNotices().filter(({ callId }) => callId !== sourceId));
          }
          return result;
        }),

      /** Continues the watch's parallel call on the phone. Resolves to a Result. */
      activateWatchCall: () =>
        enqueueTask(async () => {
          const notice = findParallelNotice(syncState.getNotices());
          if (!notice) return reject('watchCallUnavailable');
          const result = await callResolution.activateWatchCall(calls, notice.callId);
          if (!result.error) dismissNotice(notice);
          return result;
        }),
    };
  });
}
