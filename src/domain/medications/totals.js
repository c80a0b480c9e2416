import { Big } from 'big.js';

import { getTimeline } from '../events';
import { memoizeByReference } from '../memoize';
import { isDoseEvent } from './drafts';

/**
 * Totals the doses and boluses of each drug, ordered by first dose. given and priorToCare are
 * separate subtotals; each is null when it has no dose.
 */
export const getDoseTotals = memoizeByReference((events) => {
  const dosesByDrugId = new Map();
  for (const dose of getTimeline(events).filter(isDoseEvent)) {
    if (!dosesByDrugId.has(dose.drugId)) dosesByDrugId.set(dose.drugId, []);
    dosesByDrugId.get(dose.drugId).push(dose);
  }
  return [...dosesByDrugId].map(([drugId, doses]) => ({
    drugId,
    drugName: doses.at(-1).label,
    given: createSubtotal(doses.filter((dose) => !dose.isPriorToCare)),
    priorToCare: createSubtotal(doses.filter((dose) => dose.isPriorToCare)),
  }));
});

function createSubtotal(doses) {
  if (doses.length === 0) return null;
  const dosesWithAmount = doses.filter((dose) => dose.amount !== null);
  return {
    doseCount: doses.length,
    amounts: sumAmountsByUnit(dosesWithAmount),
    missingAmountCount: doses.length - dosesWithAmount.length,
    lastEvent: doses.at(-1),
  };
}

function sumAmountsByUnit(doses) {
  const sums = new Map();
  for (const { amount, unit } of doses) {
    sums.set(unit, new Big(amount).plus(sums.get(unit) ?? 0));
  }
  return [...sums].map(([unit, sum]) => ({ amount: sum.toNumber(), unit }));
}
