import { Big } from 'big.js';

import { countDecimalPlaces, parseQuantity } from './quantity';

/**
 * Returns the step of the − and + controls: the size of the last titration of course if it was in
 * rateUnit, otherwise one unit of the last digit of rateText. course may be null.
 */
export function getRateStep(course, rateText, rateUnit) {
  const lastDigitUnit = Number(`1e-${countDecimalPlaces(rateText)}`);
  return findLastTitrationSize(course?.rateEvents ?? [], rateUnit) ?? lastDigitUnit;
}

/** Returns the text of rateText plus delta, or null if either is not a valid rate. */
export function stepRate(rateText, delta) {
  const { value: rate, error } = parseQuantity(rateText, 'rate');
  if (error) return null;
  const steppedText = new Big(rate).plus(delta).toFixed();
  return parseQuantity(steppedText, 'rate').error ? null : steppedText;
}

function findLastTitrationSize(rateEvents, rateUnit) {
  const current = rateEvents.at(-1);
  if (current?.rateUnit !== rateUnit) return null;
  const previous = rateEvents.findLast(
    (event) => event.rate !== current.rate || event.rateUnit !== rateUnit,
  );
  if (previous?.rateUnit !== rateUnit) return null;
  return new Big(current.rate).minus(previous.rate).abs().toNumber();
}
