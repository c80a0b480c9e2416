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
  // The title of lastTap must not outlive its call, which may have been deleted.
  const isLastTapObsolete = outbox.length === 0 && state.lastTap?.callId !== payload.call?.id;
  const lastTap = isLastTapObsolete ? null : state.lastTap;
  const isConfigCurrent =
    payload.configVersion === state.config?.version &&
    payload.buttonCount === state.config.payload.buttons.length;
  return {
    state: { ...state, callState: envelope, outbox, lastTap },
    reply: isConfigCurrent ? null : 'request',
  };
}

/** Returns 0 before the first snapshot of `kind`. */
export function getSnapshotVersion(state, kind) {
  return state[kind]?.version ?? 0;
}
