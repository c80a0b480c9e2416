export const MEDICATION_KINDS = ['dose', 'bolus', 'infusionStart', 'titrate', 'infusionStop'];

/** Returns whether kind carries amount and unit. */
export function isDoseKind(kind) {
  return kind === 'dose' || kind === 'bolus';
}

/** Returns whether kind carries rate and rateUnit. */
export function isRateKind(kind) {
  return kind === 'infusionStart' || kind === 'titrate';
}

export function isDoseEvent(event) {
  return event.type === 'medication' && isDoseKind(event.kind);
}

export function isInfusionEvent(event) {
  return event.type === 'medication' && !isDoseKind(event.kind);
}

/** Creates the EventDraft of a MedicationEvent. Fields that kind does not use are null. */
export function createMedicationDraft(
  drug,
  { kind, amount = null, unit = null, rate = null, rateUnit = null, route = null, buttonId = null },
) {
  return {
    type: 'medication',
    category: 'medication',
    label: drug.name,
    buttonId,
    drugId: drug.id,
    kind,
    amount: isDoseKind(kind) ? amount : null,
    unit: isDoseKind(kind) ? unit : null,
    rate: isRateKind(kind) ? rate : null,
    rateUnit: isRateKind(kind) ? rateUnit : null,
    route: acceptsRoute(kind) ? route : null,
  };
}

/** A titration or stop continues an infusion, whose route is on its start. */
export function acceptsRoute(kind) {
  return isDoseKind(kind) || kind === 'infusionStart';
}

/** Creates the dose of a medication shortcut. Without button.dosePreset its amount is null. */
export function createShortcutDraft(button, drug) {
  const values = { ...button.dosePreset, kind: 'dose', buttonId: button.id };
  return { ...createMedicationDraft(drug, values), color: button.color };
}

/** Copies the dose of doseEvent, and neither its note nor isPriorToCare. */
export function createRepeatDraft(drug, doseEvent) {
  const { kind, amount, unit, route, buttonId } = doseEvent;
  return createMedicationDraft(drug, { kind, amount, unit, route, buttonId });
}
