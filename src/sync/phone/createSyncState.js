const INITIAL_STATE = { lastAppliedSequenceNumbers: {}, notices: [] };

/** Holds the value of the `sync` key twice: as applied in memory, and as last stored. */
export function createSyncState({ saveSyncState, onNoticesChange }) {
  let state = INITIAL_STATE;
  let storedState = INITIAL_STATE;

  function setState(nextState) {
    state = nextState;
    onNoticesChange(state.notices);
  }

  async function saveState(nextState) {
    setState(nextState);
    await saveSyncState(nextState);
    storedState = nextState;
  }

  return {
    getNotices: () => state.notices,
    getAppliedSequenceNumber: (installationId) => getSequenceNumber(state, installationId),
    getStoredSequenceNumber: (installationId) => getSequenceNumber(storedState, installationId),

    saveNotices: (notices) => saveState({ ...state, notices }),

    /** Resolves once the operation, whose call was queued earlier, is stored. */
    recordOperation({ installationId, sequenceNumber, notices }) {
      const lastAppliedSequenceNumbers = {
        ...state.lastAppliedSequenceNumbers,
        [installationId]: sequenceNumber,
      };
      return saveState({ lastAppliedSequenceNumbers, notices });
    },

    restore(restoredState) {
      storedState = restoredState ?? INITIAL_STATE;
      setState(storedState);
    },

    /** Returns the value to store. The numbers stay, so that a retry restores no deleted event. */
    reset() {
      setState({ ...state, notices: [] });
      return state;
    },
  };
}

function getSequenceNumber({ lastAppliedSequenceNumbers }, installationId) {
  return lastAppliedSequenceNumbers[installationId] ?? 0;
}
