import { parseEnvelope, parseSequenceFields } from '../envelopes';
import { controlSchema, operationSchema } from '../envelopeSchemas';
import { applyOperation } from './applyOperation';
import { createPublisher } from './createPublisher';
import { guardLink } from './guardLink';
import { addNotice, findParallelNotice } from './notices';
import { createCallPayload, createConfigPayload } from './snapshotPayloads';

/**
 * Returns the phone's side of the link. Messages are handled through enqueueTask, one at a time.
 * onStatusChange receives the status fields that changed.
 */
export function createPhoneEndpoint({ syncState, enqueueTask, onStatusChange, ...dependencies }) {
  const { services, config, calls, history } = dependencies;
  const watchLink = guardLink(services.watchLink);
  const publisher = createPublisher({
    watchLink,
    clock: services.clock,
    enqueueTask,
    getConfigPayload: () => createConfigPayload(config.getState()),
    readCallPayload,
    onConfigStatusChange: (isConfigAcknowledged) => onStatusChange({ isConfigAcknowledged }),
  });
  // Snapshots acknowledge the installation that sent the latest message.
  let installationId = null;

  const getParallelCallId = () => findParallelNotice(syncState.getNotices())?.callId;

  async function readCallPayload() {
    const parallelCallId = getParallelCallId();
    const parallel = parallelCallId ? await history.getState().readRecord(parallelCallId) : {};
    // Falling back to the active call would move the watch to what may be another patient.
    if (parallel.error?.isReadError) return null;

    return {
      ...createCallPayload(parallel.value ?? getActiveRecord(calls.getState())),
      installationId,
      sequenceNumber: syncState.getStoredSequenceNumber(installationId),
      appliedSequenceNumber: syncState.getAppliedSequenceNumber(installationId),
    };
  }

  async function receiveOperation(message, { sequenceNumber, oldestSequenceNumber }) {
    const nextSequenceNumber = syncState.getAppliedSequenceNumber(installationId) + 1;
    if (sequenceNumber !== Math.max(nextSequenceNumber, oldestSequenceNumber)) return;

    // The write is not awaited, so operations continue while the write queue is stopped.
    function commitOperation(notices) {
      syncState
        .recordOperation({ installationId, sequenceNumber, notices })
        .then(publisher.publishSnapshots);
    }

    const envelope = parseEnvelope(operationSchema, message);
    if (envelope) {
      const context = { ...dependencies, getNotices: syncState.getNotices };
      await applyOperation(envelope, context, commitOperation);
    } else {
      const entryId = `${installationId}:${sequenceNumber}`;
      commitOperation(addNotice(syncState.getNotices(), { type: 'invalidEntry', entryId }));
    }
  }

  async function receiveMessage(message) {
    const control = parseEnvelope(controlSchema, message)?.payload;
    if (control) {
      installationId = control.installationId;
      if (control.operation === 'request') publisher.receiveRequest(control);
      else publisher.receiveAcknowledgement(control);
      return;
    }

    const sequenceFields = parseSequenceFields(message);
    if (!sequenceFields) return;
    installationId = sequenceFields.installationId;
    await receiveOperation(message, sequenceFields);
    publisher.publishSnapshots();
  }

  /** The watch shows the active call or its parallel call, and Call Review can edit either. */
  function hasWatchCallChanged(state, previousState) {
    const parallelCallId = getParallelCallId();
    return (
      getActiveRecord(state) !== getActiveRecord(previousState) ||
      state.records[parallelCallId] !== previousState.records[parallelCallId]
    );
  }

  function handleStatusChange() {
    onStatusChange({ isPaired: watchLink.isPaired(), isReachable: watchLink.isReachable() });
    if (watchLink.isPaired()) publisher.publishWithConfig();
  }

  return {
    schedulePublish: publisher.schedulePublish,

    /** Starts receiving and publishing. Returns the function that stops both. */
    connect() {
      const subscriptions = [
        watchLink.onMessage((message) => enqueueTask(() => receiveMessage(message))),
        watchLink.onStatusChange(handleStatusChange),
        config.subscribe(publisher.schedulePublish),
        calls.subscribe((state, previousState) => {
          if (hasWatchCallChanged(state, previousState)) publisher.schedulePublish();
        }),
      ];
      publisher.start();
      handleStatusChange();

      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        publisher.stop();
      };
    },
  };
}

function getActiveRecord({ records, activeCallId }) {
  return records[activeCallId] ?? null;
}
