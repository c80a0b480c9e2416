import { createFreeTextDraft } from '../../src/domain/events';
import { MINUTE_MS } from '../../src/domain/time';

/**
 * Returns an `arrange` function for renderApp that stores one ended call for each of `calls`,
 * oldest first. A call is a label, or `{ label, eventCount?, documentedCount?, durationMs? }`.
 */
export function seedCalls(calls) {
  return (stores) => {
    for (const call of calls) seedCall(stores, typeof call === 'string' ? { label: call } : call);
  };
}

export function createCallLabels(count) {
  return Array.from({ length: count }, (_, index) => `Flight ${index + 1}`);
}

function seedCall(stores, { label, eventCount = 0, documentedCount = 0, durationMs = MINUTE_MS }) {
  const actions = stores.calls.getState();
  const callId = actions.startCall();
  actions.renameCall(callId, label);
  const draft = createFreeTextDraft('Vitals').value;
  const eventIds = Array.from(
    { length: eventCount },
    () => actions.logEvent(draft, Date.now()).value.id,
  );
  actions.setDocumented(callId, eventIds.slice(0, documentedCount), true);
  jest.advanceTimersByTime(durationMs);
  actions.endCall();
}
