import { createEnvelope } from '../envelopes';
import { getSnapshotVersion } from './snapshots';

export function createRequestEnvelope(state, nowMs) {
  const payload = {
    operation: 'request',
    configVersion: getSnapshotVersion(state, 'config'),
    callStateVersion: getSnapshotVersion(state, 'callState'),
  };
  return createWatchEnvelope(state, { kind: 'config', payload }, nowMs);
}

export function createAcknowledgeEnvelope(state, nowMs) {
  const payload = { operation: 'acknowledge', configVersion: getSnapshotVersion(state, 'config') };
  return createWatchEnvelope(state, { kind: 'config', payload }, nowMs);
}

/** `operation` is an element of state.outbox. */
export function createOperationEnvelope(state, operation, nowMs) {
  const oldestSequenceNumber = state.outbox[0].payload.sequenceNumber;
  const payload = { ...operation.payload, oldestSequenceNumber };
  return createWatchEnvelope(state, { kind: operation.kind, payload }, nowMs);
}

function createWatchEnvelope(state, { kind, payload }, nowMs) {
  const { installationId } = state;
  const version = getSnapshotVersion(state, 'config');
  return createEnvelope({ kind, version, payload: { ...payload, installationId } }, nowMs);
}
