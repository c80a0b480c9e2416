import { accept, reject } from '../result';
import { isDoseKind, isRateKind } from './drafts';
import { parseQuantity } from './quantity';
import { createQuantityField, setFieldText } from './quantityField';

// An entry is the state of the medication form: { kind, amount, rate }. amount and rate are
// separate quantity fields, so a number typed as a dose never becomes a rate.

/** Returns the key of the entry field that kind uses: 'amount', 'rate', or null for a stop. */
export function getFieldName(kind) {
  if (isDoseKind(kind)) return 'amount';
  return isRateKind(kind) ? 'rate' : null;
}

/** Creates an entry from doseEvent and rateEvent; for a null one, from the drug's default unit. */
export function createPrefilledEntry(drug, kind, { doseEvent, rateEvent, isArrest }) {
  return {
    kind,
    isArrest,
    amount: doseEvent
      ? { ...createAmountField(doseEvent), isPrefilled: true }
      : createQuantityField({ unit: drug.defaultUnit }),
    rate: rateEvent
      ? { ...createRateField(rateEvent), isPrefilled: true }
      : createQuantityField({ unit: drug.defaultRateUnit }),
    sources: { amount: doseEvent, rate: rateEvent },
  };
}

/** Creates the entry that edits event. A null amount stays blank; it is never prefilled. */
export function createStoredEntry(drug, event) {
  return {
    kind: event.kind,
    isArrest: null,
    amount: createAmountField({ ...event, unit: event.unit ?? drug.defaultUnit }),
    rate: createRateField({ ...event, rateUnit: event.rateUnit ?? drug.defaultRateUnit }),
    sources: { amount: null, rate: null },
  };
}

export function createAmountField({ amount, unit, route }) {
  return createQuantityField({ quantity: amount, unit, route });
}

/** Clears a prefilled amount when an edited time has moved the entry into or out of an arrest. */
export function applyArrestState(entry, isArrest) {
  if (entry.isArrest === isArrest) return entry;
  const amount = entry.amount.isPrefilled ? setFieldText(entry.amount, '') : entry.amount;
  return { ...entry, isArrest, amount, sources: { ...entry.sources, amount: null } };
}

/**
 * Returns the kind that the form opens with: that of the later of doseEvent and rateEvent, and
 * never a stop. During an arrest it is never an infusion kind.
 */
export function getDefaultKind({ doseEvent, rateEvent, isArrest, isRunning }) {
  const isRateLatest = rateEvent && (!doseEvent || rateEvent.occurredAt >= doseEvent.occurredAt);
  if (isRateLatest && !isArrest) return isRunning ? 'titrate' : 'infusionStart';
  return doseEvent?.kind ?? 'dose';
}

export function isKindAvailable(kind, isRunning) {
  if (isDoseKind(kind)) return true;
  return kind === 'infusionStart' ? !isRunning : isRunning;
}

/** Returns a Result with the values that createMedicationDraft takes. */
export function parseEntry({ kind, amount, rate }) {
  if (kind === 'infusionStop') return accept({ kind });
  const result = isDoseKind(kind) ? parseAmountField(amount) : parseRateField(rate);
  return result.error ? result : accept({ kind, ...result.value });
}

/** Returns a Result with `{ amount, unit, route }`. */
export function parseAmountField({ text, unit, route }) {
  const amount = parseQuantity(text, 'amount');
  if (amount.error) return amount;
  if (!unit) return reject('choiceRequired', { field: 'unit' });
  return accept({ amount: amount.value, unit, route });
}

function parseRateField({ text, unit, route }) {
  const rate = parseQuantity(text, 'rate');
  if (rate.error) return rate;
  if (!unit) return reject('choiceRequired', { field: 'rateUnit' });
  return accept({ rate: rate.value, rateUnit: unit, route });
}

function createRateField({ rate, rateUnit, route }) {
  return createQuantityField({ quantity: rate, unit: rateUnit, route });
}
