import { createEnvelope } from '../envelopes';

// Bounded, since a watch whose app is closed never acknowledges. It sends a request when it opens.
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];

/**
 * Versions and sends the phone's snapshots. Versions are not stored, so publishing costs no write.
 * readCallPayload() resolves to null when the call cannot be read at present.
 */
export function createPublisher({
  watchLink,
  clock,
  enqueueTask,
  getConfigPayload,
  readCallPayload,
  onConfigStatusChange,
}) {
  const versions = { config: 0, callState: 0 };
  let versionedConfigJson = null;
  let isConfigAcknowledged = false;
  let isConfigDue = false;
  let isQueued = false;
  let isStarted = false;
  let retryCount = 0;
  let retryTimer = null;
  let publishTimer = null;

  function advanceVersion(kind) {
    versions[kind] = Math.max(versions[kind] + 1, Math.floor(clock.getNowMs()));
  }

  function setConfigAcknowledged(value) {
    isConfigAcknowledged = value;
    onConfigStatusChange(value);
  }

  function resetRetries() {
    clearTimeout(retryTimer);
    retryTimer = null;
    retryCount = 0;
  }

  function retrySnapshots() {
    retryTimer = null;
    retryCount += 1;
    isConfigDue ||= !isConfigAcknowledged;
    if (isConfigDue) publishSnapshots();
  }

  function scheduleRetry() {
    if (isStarted && watchLink.isReachable() && retryCount < RETRY_DELAYS_MS.length) {
      retryTimer ??= setTimeout(retrySnapshots, RETRY_DELAYS_MS[retryCount]);
    }
  }

  async function sendSnapshot(kind, payload) {
    const envelope = createEnvelope({ kind, version: versions[kind], payload }, clock.getNowMs());
    try {
      await watchLink.send(envelope);
    } catch {
      isConfigDue = true;
      scheduleRetry();
    }
  }

  // An unchanged config keeps its version, so that answering a request causes no new mismatch.
  function sendConfigIfDue(payload) {
    const json = JSON.stringify(payload);
    if (json !== versionedConfigJson) {
      versionedConfigJson = json;
      advanceVersion('config');
      setConfigAcknowledged(false);
    } else if (!isConfigDue) {
      return;
    }
    isConfigDue = false;
    sendSnapshot('config', payload);
  }

  // Sends are not awaited: a slow one must not delay the operations queued behind this task.
  async function sendSnapshots() {
    isQueued = false;
    clearTimeout(publishTimer);
    const callPayload = await readCallPayload();
    if (!isStarted) return;

    const configPayload = getConfigPayload();
    sendConfigIfDue(configPayload);
    if (!isConfigAcknowledged) scheduleRetry();
    if (!callPayload) return;

    advanceVersion('callState');
    sendSnapshot('callState', {
      ...callPayload,
      configVersion: versions.config,
      buttonCount: configPayload.buttons.length,
    });
  }

  /** Uses no timer, so it also works in the background. Calls before it runs are coalesced. */
  function publishSnapshots() {
    if (isQueued) return;
    isQueued = true;
    enqueueTask(sendSnapshots);
  }

  function publishWithConfig() {
    resetRetries();
    isConfigDue = true;
    publishSnapshots();
  }

  function receiveRequest({ configVersion, callStateVersion = 0 }) {
    setConfigAcknowledged(configVersion === versions.config);
    if (configVersion > versions.config) {
      versions.config = configVersion;
      versionedConfigJson = null; // The next send then advances the version.
    }
    versions.callState = Math.max(versions.callState, callStateVersion);
    publishWithConfig();
  }

  return {
    publishSnapshots,
    publishWithConfig,
    receiveRequest,

    /** For a change made on the phone, so that the tap renders before a snapshot is built. */
    schedulePublish() {
      if (!isStarted || !watchLink.isPaired()) return;
      resetRetries();
      clearTimeout(publishTimer);
      publishTimer = setTimeout(publishSnapshots, 0);
    },

    receiveAcknowledgement({ configVersion }) {
      if (configVersion === versions.config) setConfigAcknowledged(true);
      if (configVersion > versions.config) receiveRequest({ configVersion });
    },

    start() {
      isStarted = true;
    },

    stop() {
      isStarted = false;
      clearTimeout(publishTimer);
      resetRetries();
    },
  };
}
