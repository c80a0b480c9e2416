import { Big } from 'big.js';

import { stepRate } from './rateSteps';

// The longest valid quantity is "99998.999999".
const MAX_KEYPAD_TEXT_LENGTH = 12;

/**
 * Creates the state of an amount or rate input.
 *
 * - isPrefilled: the number came from another entry, so it is valid only with that entry's unit.
 * - isReplaceable: the next key replaces text, as if it were selected.
 * - stepBaseText: text before any − or + step, so that the step size stays constant.
 */
export function createQuantityField({ quantity = null, unit, route = null, isPrefilled = false }) {
  const text = quantity === null ? '' : new Big(quantity).toFixed();
  return { text, unit, route, isPrefilled, isReplaceable: true, stepBaseText: text };
}

export function setFieldText(field, text) {
  return { ...field, text, isPrefilled: false, isReplaceable: false, stepBaseText: text };
}

/** Applies a keypad key: a digit, '.' or 'backspace'. */
export function applyKey(field, key) {
  const text = field.isReplaceable ? '' : field.text;
  if (key === 'backspace') return setFieldText(field, text.slice(0, -1));
  if (text.length >= MAX_KEYPAD_TEXT_LENGTH) return field;
  if (key === '.') return setFieldText(field, `${text || '0'}${text.endsWith('.') ? '' : '.'}`);
  return setFieldText(field, `${text}${key}`);
}

export function setFieldUnit(field, unit) {
  if (unit === field.unit) return field;
  return { ...(field.isPrefilled ? setFieldText(field, '') : field), unit };
}

export function setFieldRoute(field, route) {
  return { ...field, route };
}

/** Adds delta to the rate in field. A result outside the valid range leaves field unchanged. */
export function applyRateStep(field, delta) {
  const text = stepRate(field.text, delta);
  return text === null ? field : { ...field, text, isReplaceable: true };
}
