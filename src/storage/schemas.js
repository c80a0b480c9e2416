import * as v from 'valibot';

// The stored format, described in docs/storage.md. A value that fails its schema cannot be opened,
// so these check only the structure that the app depends on. Lengths and ranges are input rules
// and belong to src/domain. Unknown fields are kept.

export const SCHEMA_VERSION = 1;

const timestamp = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const optionalString = v.nullish(v.string());
const optionalNumber = v.nullish(v.number());
const optionalBoolean = v.nullish(v.boolean());
const category = v.picklist(['procedure', 'intervention', 'event', 'medication', 'cpr']);
const callStatus = v.picklist(['active', 'ended']);

const eventFields = {
  id: v.string(),
  callId: v.string(),
  occurredAt: timestamp,
  loggedAt: timestamp,
  buttonId: optionalString,
  label: v.string(),
  category,
  color: optionalString,
  note: optionalString,
  documented: v.boolean(),
  source: v.string(),
  deleted: v.boolean(),
  isAddedLater: optionalBoolean,
  isTimeEdited: optionalBoolean,
  isPriorToCare: optionalBoolean,
};

const eventSchema = v.variant('type', [
  v.looseObject({ ...eventFields, type: v.picklist(['button', 'freeText']) }),
  v.looseObject({
    ...eventFields,
    type: v.literal('medication'),
    drugId: optionalString,
    kind: v.picklist(['dose', 'bolus', 'infusionStart', 'titrate', 'infusionStop']),
    amount: optionalNumber,
    unit: optionalString,
    rate: optionalNumber,
    rateUnit: optionalString,
    route: optionalString,
  }),
  v.looseObject({
    ...eventFields,
    type: v.literal('cpr'),
    action: v.picklist([
      'start',
      'pause',
      'resume',
      'pulseCheck',
      'shock',
      'rhythm',
      'rosc',
      'stop',
      'cycleEnd',
    ]),
    cycleNumber: optionalNumber,
    joules: optionalNumber,
    rhythm: optionalString,
    cycleSeconds: optionalNumber,
  }),
]);

export const callRecordSchema = v.looseObject({
  call: v.looseObject({
    id: v.string(),
    label: v.string(),
    startedAt: timestamp,
    endedAt: v.nullable(timestamp),
    status: callStatus,
    layoutId: optionalString,
    createdOn: v.string(),
    utcOffsetMinutes: v.number(),
    mergedIntoCallId: optionalString,
    epinephrineDrugIds: v.optional(v.array(v.string()), []),
  }),
  events: v.array(eventSchema),
  // A cache of a value derived from the events.
  cprSession: v.looseObject({ state: v.string() }),
});

const configFieldsSchema = v.looseObject({
  settings: v.looseObject({
    cycleSeconds: v.number(),
    metronomeBpm: v.number(),
    soundOn: v.boolean(),
    use24h: v.boolean(),
    disclaimerAcceptedAt: v.nullable(timestamp),
    colorScheme: v.picklist(['system', 'light', 'dark']),
    metronomeOn: v.boolean(),
    epinephrineDrugId: optionalString,
  }),
  layouts: v.array(
    v.looseObject({
      id: v.string(),
      name: v.string(),
      columns: count,
      buttonIds: v.array(v.string()),
      isActive: v.boolean(),
    }),
  ),
  buttons: v.array(
    v.looseObject({
      id: v.string(),
      label: v.string(),
      category,
      color: optionalString,
      showOnWatch: optionalBoolean,
      drugId: optionalString,
      dosePreset: v.nullish(
        v.looseObject({ amount: v.number(), unit: v.string(), route: optionalString }),
      ),
    }),
  ),
  drugs: v.array(
    v.looseObject({
      id: v.string(),
      name: v.string(),
      defaultUnit: v.string(),
      defaultRateUnit: optionalString,
    }),
  ),
});

export const configSchema = v.pipe(configFieldsSchema, v.check(hasValidReferences));

// Home cannot render without an active layout and its buttons.
function hasValidReferences({ layouts, buttons }) {
  const buttonIds = new Set(buttons.map((button) => button.id));
  return (
    layouts.some((layout) => layout.isActive) &&
    layouts.every((layout) => layout.buttonIds.every((id) => buttonIds.has(id)))
  );
}

export const indexPageSchema = v.array(
  v.looseObject({
    id: v.string(),
    label: v.string(),
    startedAt: v.nullable(timestamp),
    endedAt: v.nullable(timestamp),
    status: callStatus,
    utcOffsetMinutes: v.number(),
    eventCount: count,
    documentedCount: count,
    drugIds: v.array(optionalString),
    isUnreadable: optionalBoolean,
  }),
);

const currentMetadataSchema = v.pipe(
  v.object({
    schemaVersion: count,
    indexPageCount: count,
    dirtyCalls: v.array(v.object({ id: v.string(), page: count })),
    isResetPending: v.boolean(),
  }),
  v.check(({ dirtyCalls, indexPageCount }) =>
    dirtyCalls.every(({ page }) => page < indexPageCount),
  ),
);

// Of a later format, only the version field is known.
const newerMetadataSchema = v.object({ schemaVersion: v.pipe(count, v.gtValue(SCHEMA_VERSION)) });

export const metadataSchema = v.union([newerMetadataSchema, currentMetadataSchema]);
