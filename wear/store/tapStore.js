import { createStore } from 'zustand/vanilla';

import { createCprDraft } from '../../src/domain/cpr/drafts';
import { runBestEffort } from '../../src/services/runBestEffort';
import { getEventTitle } from '../../src/sync/eventTitles';
import { WATCH_MESSAGES } from '../messages';

/** Passes each tap to `endpoint`, and confirms it with a haptic only after it is stored. */
export function createTapStore({ services, endpoint }) {
  const { startCall, logButton, logCpr, undoLastTap } = endpoint.getState();
  const getCallId = () => endpoint.getState().display.call?.id;
  const confirmTap = () => runBestEffort(() => services.haptics.confirmTap());
  let pendingWriteCount = 0;

  return createStore((set, get) => {
    async function submitTap({ title, tapTimeMs, saveTap, isRetry = false }) {
      const tap = { title, tapTimeMs, saveTap, isRetry, callId: getCallId() };
      pendingWriteCount += 1;
      const { error } = await saveTap();
      pendingWriteCount -= 1;
      if (!error) {
        confirmTap();
        set({ undoResult: null });
      } else if (error.code === 'watchSaveFailed') {
        set({ unsavedTaps: [...get().unsavedTaps, tap] });
      }
    }

    return {
      /** Taps whose write failed, oldest first. */
      unsavedTaps: [],
      /** `{ title, isRemoved }` of the latest Undo, or null. */
      undoResult: null,

      startCall: (tapTimeMs) =>
        submitTap({
          title: WATCH_MESSAGES.startCall,
          tapTimeMs,
          saveTap: () => startCall(tapTimeMs),
        }),

      logButton: (button, tapTimeMs) =>
        submitTap({ title: button.title, tapTimeMs, saveTap: () => logButton(button, tapTimeMs) }),

      logCpr: (action, tapTimeMs, rhythm = null) =>
        submitTap({
          title: getEventTitle(createCprDraft(action, { rhythm })),
          tapTimeMs,
          saveTap: () => logCpr(action, tapTimeMs, rhythm),
        }),

      async undoTap({ title }, tapTimeMs) {
        // The endpoint would undo the tap being written, not the one that `title` names.
        if (pendingWriteCount > 0) return;
        const { error } = await undoLastTap(tapTimeMs);
        if (error?.code === 'tapIgnored') return;
        if (!error) confirmTap();
        set({ undoResult: { title, isRemoved: !error } });
      },

      clearUndoResult: () => set({ undoResult: null }),

      /** Saves `tap`, one of unsavedTaps, with its original time. */
      async retryTap(tap) {
        if (!get().unsavedTaps.includes(tap)) return;
        get().discardTap(tap);
        await submitTap({ ...tap, isRetry: true });
      },

      discardTap: (tap) => set({ unsavedTaps: get().unsavedTaps.filter((other) => other !== tap) }),
    };
  });
}
