import { createCall, createCallRecord, endCallAtLastEvent } from '../../domain/calls';
import { getActiveLayout } from '../../domain/config';
import { createCprDraft } from '../../domain/cpr/drafts';
import { createButtonDraft, createEvent } from '../../domain/events';
import { createShortcutDraft } from '../../domain/medications/drafts';
import { MESSAGES } from '../../i18n';

/** Returns the active CallRecord of a WatchCall. */
export function createWatchCallRecord({ id, startedAt, utcOffsetMinutes }, config) {
  return createCallRecord(
    createCall({
      id,
      startedAtMs: Date.parse(startedAt),
      utcOffsetMinutes,
      layoutId: getActiveLayout(config).id,
      createdOn: 'watch',
    }),
  );
}

/** Returns an ended CallRecord of zero duration, whose times extend as events are added. */
export function createRecoveredRecord(watchCall, config) {
  const record = endCallAtLastEvent(createWatchCallRecord(watchCall, config));
  return { ...record, call: { ...record.call, label: MESSAGES.watch.recoveredCallLabel } };
}

/** Returns the Event of a `log` operation. It reads no config, which may have changed since. */
export function createWatchEvent({ kind, payload }, { callId, nowMs }) {
  const draft =
    kind === 'cpr'
      ? createCprDraft(payload.action, payload)
      : createWatchButtonDraft(payload.button);
  return createEvent(draft, {
    id: payload.eventId,
    callId,
    occurredAtMs: Date.parse(payload.occurredAt),
    loggedAtMs: nowMs,
    source: 'watch',
  });
}

function createWatchButtonDraft(button) {
  if (!button.dose) return createButtonDraft(button);
  const { drugId, drugName, ...dosePreset } = button.dose;
  return createShortcutDraft({ ...button, dosePreset }, { id: drugId, name: drugName });
}
