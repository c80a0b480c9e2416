import { createStore } from 'zustand/vanilla';

import * as calls from '../domain/calls';
import { getActiveLayout } from '../domain/config';
import { accept, reject } from '../domain/result';
import { createEventActions } from './eventActions';
import { createRecordActions } from './recordActions';

/** Holds the active call and the calls that are open, with every action on calls and events. */
export function createCallStore({ services, repository, config }) {
  const { clock, generateId } = services;

  return createStore((set, get) => ({
    ...createRecordActions({ set, get, services, repository, config }),
    ...createEventActions({ set, get, services }),

    /** Returns the id of the active call, which starts at tapTimeMs unless one is running. */
    startCall(tapTimeMs = clock.getNowMs()) {
      if (get().activeCallId !== null) return get().activeCallId;

      const call = calls.createCall({
        id: generateId(),
        startedAtMs: tapTimeMs,
        utcOffsetMinutes: clock.getUtcOffsetMinutes(),
        layoutId: getActiveLayout(config.getState()).id,
      });
      get().insertRecord(calls.createCallRecord(call));
      return call.id;
    },

    endCall() {
      const { activeCallId, updateRecord } = get();
      if (activeCallId === null) return reject('noActiveCall');
      return updateRecord(activeCallId, (record) =>
        accept(calls.endCall(record, clock.getNowMs())),
      );
    },

    renameCall(callId, text) {
      return get().updateRecord(callId, (record) => calls.renameCall(record, text));
    },

    setCallTimes(callId, times) {
      return get().updateRecord(callId, (record) =>
        calls.setCallTimes(record, times, clock.getNowMs()),
      );
    },

    /** Logs the active call's cycleEnd events that are due. Writes nothing when there are none. */
    logDueCycleEnds() {
      const { activeCallId, updateRecord } = get();
      if (activeCallId !== null) updateRecord(activeCallId, accept);
    },
  }));
}
