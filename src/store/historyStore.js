import { createStore } from 'zustand/vanilla';

/** Holds the IndexEntry of each ended call, newest first. Launch loads only the newest ones. */
export function createHistoryStore({ repository }) {
  return createStore((set) => ({
    entries: [],
    isComplete: false,

    /** Resolves to a Result. */
    loadAllEntries: () => repository.loadAllEntries(),

    /** Resolves to a Result with a snapshot of the call. To change a call, use openCall. */
    readRecord: (callId) => repository.readRecord(callId),

    refreshEntries: () => set(repository.getHistory()),
  }));
}
