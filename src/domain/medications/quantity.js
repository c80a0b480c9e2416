import { Big } from 'big.js';

import { LIMITS } from '../limits';
import { accept, reject } from '../result';

const MAX_DECIMAL_PLACES = 6;

const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DECIMAL_NUMBER = /^[1-9]\d{0,2},\d{3}\.\d*$/;
// The comma of "2,500" is a thousands separator in some locales and a decimal one in others.
const AMBIGUOUS_NUMBER = /^0*[1-9]\d{0,2},\d{3}$/;

/**
 * Parses a typed amount or rate into a number, exactly or not at all: nothing is rounded.
 * field ('amount' or 'rate') is copied into the error.
 */
export function parseQuantity(text, field) {
  const input = text.trim();
  if (input === '') return reject('quantityRequired', { field });
  if (/^[-−]/.test(input)) return reject('quantityNegative', { field });
  if (AMBIGUOUS_NUMBER.test(input)) {
    const candidates = [Number(input.replace(',', '')), Number(input.replace(',', '.'))];
    return reject('quantityAmbiguous', { field, input, candidates });
  }
  if (GROUPED_DECIMAL_NUMBER.test(input)) return validateDecimal(input.replace(',', ''), field);
  if (DECIMAL_NUMBER.test(input)) return validateDecimal(input.replace(',', '.'), field);
  if (/^[.,]$/.test(input)) return reject('quantityRequired', { field });
  if (/^[\d.,]+$/.test(input)) return reject('quantityExtraSeparator', { field });
  return reject('quantityNotNumeric', { field });
}

/** Returns the number of digits after the decimal separator of decimalText. */
export function countDecimalPlaces(decimalText) {
  return decimalText.trim().match(/[.,](\d*)$/)?.[1].length ?? 0;
}

function validateDecimal(decimalText, field) {
  const quantity = new Big(decimalText);
  if (quantity.eq(0)) return reject('quantityZero', { field });
  if (quantity.gt(LIMITS.maxQuantity))
    return reject('quantityTooLarge', { field, max: LIMITS.maxQuantity });
  if (countDecimalPlaces(quantity.toFixed()) > MAX_DECIMAL_PLACES) {
    return reject('quantityTooPrecise', { field, maxDecimalPlaces: MAX_DECIMAL_PLACES });
  }
  return accept(quantity.toNumber());
}
