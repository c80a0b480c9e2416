import { runBestEffort } from '../../services/runBestEffort';
import {
  createAcknowledgeEnvelope,
  createOperationEnvelope,
  createRequestEnvelope,
} from './outgoingEnvelopes';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Sends the watch's envelopes, and repeats the outbox and an unanswered request with exponential
 * backoff. The outcome of a send is ignored: only a snapshot proves delivery.
 */
export function createWatchSender({ watchLink, clock, getState }) {
  let isRequestPending = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer = null;

  function sendEnvelope(envelope) {
    runBestEffort(() => watchLink.send(envelope));
    scheduleRetry();
  }

  function sendRequest() {
    isRequestPending = true;
    sendEnvelope(createRequestEnvelope(getState(), clock.getNowMs()));
  }

  function sendOperation(operation) {
    sendEnvelope(createOperationEnvelope(getState(), operation, clock.getNowMs()));
  }

  function resendPending() {
    retryTimer = null;
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    if (isRequestPending) sendRequest();
    getState().outbox.forEach(sendOperation);
  }

  function scheduleRetry() {
    const hasPendingMessages = isRequestPending || getState().outbox.length > 0;
    if (hasPendingMessages && watchLink.isReachable()) {
      retryTimer ??= setTimeout(resendPending, retryDelayMs);
    }
  }

  function cancelRetry() {
    clearTimeout(retryTimer);
    retryTimer = null;
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
  }

  return {
    sendOperation,
    cancelRetry,

    /** For launch, foreground and reconnect. */
    synchronize() {
      cancelRetry();
      sendRequest();
      getState().outbox.forEach(sendOperation);
    },

    /** Sends the `reply` of applySnapshot. A shorter outbox restarts the backoff. */
    replyToSnapshot(reply, hasOutboxShrunk) {
      if (reply === null) isRequestPending = false;
      const isIdle = !isRequestPending && getState().outbox.length === 0;
      if (hasOutboxShrunk || isIdle) cancelRetry();

      if (reply === 'acknowledge') {
        sendEnvelope(createAcknowledgeEnvelope(getState(), clock.getNowMs()));
      }
      // Only the timer repeats a pending request, so a lasting mismatch cannot saturate the link.
      if (reply === 'request' && !isRequestPending) sendRequest();
      scheduleRetry();
    },
  };
}
