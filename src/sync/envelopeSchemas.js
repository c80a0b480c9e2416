import * as v from 'valibot';

import { RHYTHMS } from '../domain/cpr/drafts';
import { CATEGORIES } from '../domain/events';
import { LIMITS } from '../domain/limits';
import { countCharacters } from '../domain/text';

// The wire format, described in docs/watch-protocol.md.

const WATCH_CPR_ACTIONS = ['start', 'pause', 'resume', 'pulseCheck', 'shock', 'rhythm', 'rosc'];
const MAX_ID_LENGTH = 100;
const MAX_EPOCH_MS = 8.64e15;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** Swift's encoder omits nil, so an absent key equals null. */
const allowNull = (schema) => v.nullish(schema, null);

const createRangeSchema = ({ min, max }) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
// The phone increments a version that the watch reports, which must remain a safe integer.
const reportedVersion = v.pipe(count, v.maxValue(MAX_EPOCH_MS));
const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));
const text = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check((value) => countCharacters(value) <= LIMITS.eventLabelLength),
);
// toJSON returns null for an invalid date, and otherwise the only format that is accepted.
const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((value) => new Date(value).toJSON() === value),
);

const watchCall = v.object({
  id,
  startedAt: timestamp,
  utcOffsetMinutes: createRangeSchema({
    min: -MAX_UTC_OFFSET_MINUTES,
    max: MAX_UTC_OFFSET_MINUTES,
  }),
});

const dose = v.pipe(
  v.object({
    drugId: id,
    drugName: text,
    amount: allowNull(v.pipe(v.number(), v.gtValue(0), v.maxValue(LIMITS.maxQuantity))),
    unit: allowNull(text),
    route: allowNull(text),
  }),
  v.check(({ amount, unit }) => (amount === null) === (unit === null)),
);

const watchButton = v.object({
  id,
  label: text,
  title: v.string(),
  category: v.picklist(CATEGORIES),
  color: v.pipe(v.string(), v.hexColor()),
  dose: allowNull(dose),
});

const cprSession = v.object({
  callId: id,
  state: v.picklist(['idle', 'running', 'paused', 'rosc']),
  stateChangedAt: allowNull(timestamp),
  cycleStartedAt: allowNull(timestamp),
  cycleNumber: count,
  accumulatedMs: count,
  cycleElapsedMs: count,
  cycleDurationMs: v.pipe(count, v.minValue(1)),
  nextCycleDurationMs: v.pipe(count, v.minValue(1)),
  isCycleClosed: v.boolean(),
});

const sequenceFields = { installationId: id, sequenceNumber: count, oldestSequenceNumber: count };
const eventFields = { ...sequenceFields, callId: id, eventId: id };

function createEnvelopeSchema(kind, operation, payloadFields) {
  return v.object({
    kind: v.literal(kind),
    sentAt: timestamp,
    version: count,
    payload: v.object({ operation: v.literal(operation), ...payloadFields }),
  });
}

const configSnapshot = createEnvelopeSchema('config', 'snapshot', {
  buttons: v.pipe(v.array(watchButton), v.maxLength(LIMITS.buttonsPerLayout)),
  settings: v.object({
    cycleSeconds: createRangeSchema(LIMITS.cycleSeconds),
    soundOn: v.boolean(),
    use24h: v.boolean(),
  }),
});

const callStateSnapshot = v.pipe(
  createEnvelopeSchema('callState', 'snapshot', {
    call: allowNull(watchCall),
    cprSession: allowNull(cprSession),
    lastCprEventAt: allowNull(timestamp),
    recentEvents: v.array(v.object({ id, title: v.string(), occurredAt: timestamp })),
    configVersion: count,
    buttonCount: count,
    installationId: allowNull(id),
    sequenceNumber: count,
    appliedSequenceNumber: count,
  }),
  v.check(({ payload }) => (payload.call === null) === (payload.cprSession === null)),
);

/** Phone to watch. */
export const snapshotSchema = v.union([configSnapshot, callStateSnapshot]);

/** Watch to phone: the messages that are not stored in the outbox. */
export const controlSchema = v.union([
  createEnvelopeSchema('config', 'request', {
    installationId: id,
    configVersion: reportedVersion,
    callStateVersion: reportedVersion,
  }),
  createEnvelopeSchema('config', 'acknowledge', {
    installationId: id,
    configVersion: reportedVersion,
  }),
]);

/** Watch to phone: the outbox operations. */
export const operationSchema = v.union([
  createEnvelopeSchema('callState', 'start', { ...sequenceFields, call: watchCall }),
  createEnvelopeSchema('event', 'log', {
    ...eventFields,
    occurredAt: timestamp,
    button: watchButton,
  }),
  createEnvelopeSchema('event', 'undo', eventFields),
  createEnvelopeSchema('cpr', 'log', {
    ...eventFields,
    occurredAt: timestamp,
    action: v.picklist(WATCH_CPR_ACTIONS),
    rhythm: allowNull(v.picklist(RHYTHMS)),
    cycleSeconds: allowNull(createRangeSchema(LIMITS.cycleSeconds)),
  }),
]);

/** The part of an operation that the phone needs to acknowledge it, even if the rest is invalid. */
export const sequenceSchema = v.object({ payload: v.object(sequenceFields) });
