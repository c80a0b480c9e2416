/**
 * Applies a validated snapshot envelope. Returns `{ state, reply }`, where reply is the operation
 * to send back: 'acknowledge', 'request' or null.
 */
export function applySnapshot(state, envelope) {
  const { kind, version, payload } = envelope;
  if (version < getSnapshotVersion(state, kind)) return { state, reply: 'request' };
  if (kind === 'config') return { state: { ...state, config: envelope }, reply: 'acknowledge' };

  const outbox =
    payload.installationId === state.installationId
      ? state.outbox.filter(
          (operation) => operation.payload.sequenceNumber > payload.sequenceNumber,
        )
      : state.outbox;
  const isConfigCurrent =
    payload.configVersion === state.config?.version &&
    payload.buttonCount === state.config.payload.buttons.length;
  return {
    state: { ...state, callState: envelope, outbox },
    reply: isConfigCurrent ? null : 'request',
  };
}

/** Returns 0 before the first snapshot of `kind`. */
export function getSnapshotVersion(state, kind) {
  return state[kind]?.version ?? 0;
}
