import { endCallAtLastEvent } from '../domain/calls';
import { reconcileCpr } from '../domain/cpr/reconcile';
import { recordEpinephrineDrug } from '../domain/medications/epinephrine';
import { accept, reject } from '../domain/result';
import { runBestEffort } from '../services/runBestEffort';
import { compareByStartedAt } from '../storage/indexEntries';

/** Returns the part of the call store that loads, saves and releases CallRecords. */
export function createRecordActions({ set, get, services, repository, config }) {
  // A handle is `{ openCount, loadPromise }`, shared by everyone who has the call open.
  const handlesById = new Map();

  function reconcileRecord(record, previousRecord = null) {
    const { clock, generateId } = services;
    const { epinephrineDrugId } = config.getState().settings;
    const nextRecord = recordEpinephrineDrug(previousRecord, record, epinephrineDrugId);
    return reconcileCpr(nextRecord, { nowMs: clock.getNowMs(), generateId });
  }

  // Saves before it sets state, so whatever a subscriber writes is queued after the record.
  function commitRecord(record) {
    const { id, status } = record.call;
    const otherActiveCallId = get().activeCallId === id ? null : get().activeCallId;
    if (status === 'active' && otherActiveCallId !== null) return reject('callAlreadyActive');

    repository.saveRecord(record);
    if (!handlesById.has(id)) repository.flushEntry(record);
    set({
      records: { ...getRetainedRecords(), [id]: record },
      activeCallId: status === 'active' ? id : otherActiveCallId,
    });
    return accept(record);
  }

  function getRetainedRecords() {
    const { records, activeCallId } = get();
    return Object.fromEntries(
      Object.entries(records).filter(([id]) => id === activeCallId || handlesById.has(id)),
    );
  }

  /** For a stored call that is active but cannot be the active call. */
  function endStaleCall(record) {
    return commitRecord(reconcileRecord(endCallAtLastEvent(record)));
  }

  async function loadRecord(callId, handle) {
    const result = await repository.readRecord(callId);
    // The call may have been closed, deleted or inserted during the read.
    if (handlesById.get(callId) !== handle) return reject('callNotFound');
    if (get().records[callId]) return accept(get().records[callId]);
    if (result.error) {
      handlesById.delete(callId);
      return result;
    }

    // Both cases follow a launch that could not read this call.
    const record = result.value;
    if (record.call.status === 'active') return endStaleCall(record);
    if (repository.getEntry(callId)?.isUnreadable) return commitRecord(record);

    set({ records: { ...get().records, [callId]: record } });
    return result;
  }

  return {
    activeCallId: null,

    /** By id: the active call, the open calls, and the call that was changed last. */
    records: {},

    /** Loads the call into `records` until the matching closeCall. Resolves to a Result. */
    async openCall(callId) {
      const handle = handlesById.get(callId) ?? { openCount: 0, loadPromise: null };
      handle.openCount += 1;
      handlesById.set(callId, handle);

      if (get().records[callId]) return accept(get().records[callId]);
      handle.loadPromise ??= loadRecord(callId, handle);
      return handle.loadPromise;
    },

    /** Does nothing after a failed openCall. */
    closeCall(callId) {
      const handle = handlesById.get(callId);
      if (!handle) return;
      handle.openCount -= 1;
      if (handle.openCount > 0) return;

      handlesById.delete(callId);
      if (get().records[callId]) repository.flushEntry(get().records[callId]);
      set({ records: getRetainedRecords() });
    },

    /** Saves a new call. Returns a Result. */
    insertRecord: (record) => commitRecord(reconcileRecord(record)),

    /** Applies and saves `change`, a function from a loaded record to a Result. Returns a Result. */
    updateRecord(callId, change) {
      const previousRecord = get().records[callId];
      if (!previousRecord) return reject('callNotFound');
      const result = change(previousRecord);
      if (result.error) return result;

      const record = reconcileRecord(result.value, previousRecord);
      return record === previousRecord ? accept(record) : commitRecord(record);
    },

    deleteCall(callId) {
      const { activeCallId, lastEntry } = get();
      if (callId === activeCallId) return reject('callIsActive');
      if (!repository.getEntry(callId)) return reject('callNotFound');

      handlesById.delete(callId);
      repository.deleteRecord(callId);
      set({
        records: getRetainedRecords(),
        lastEntry: lastEntry?.event.callId === callId ? null : lastEntry,
      });
      runBestEffort(() => services.printer.clearCache());
      return accept(callId);
    },

    /** For launch: the newest active record becomes the active call. */
    restore(dirtyRecords) {
      const activeRecords = dirtyRecords
        .filter(({ call }) => call.status === 'active')
        .sort((first, second) => compareByStartedAt(first.call, second.call));
      const record = activeRecords.pop();
      if (!record) return;

      activeRecords.forEach(endStaleCall);
      set({ activeCallId: record.call.id, records: { [record.call.id]: record } });
      get().logDueCycleEnds();
    },

    /** For Delete all data. Does not save. */
    reset() {
      handlesById.clear();
      set({ activeCallId: null, records: {}, lastEntry: null });
    },
  };
}
