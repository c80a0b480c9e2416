import { accept, reject } from '../result';

// One zero at most follows the separator, so that "1,000" is not read as 1.
const INTEGER_PATTERN = /^(\d+)(?:[.,]0?)?$/;

/** Returns a Result with the integer in `text`, which must be from min to max. */
export function parseInteger(text, { min, max }) {
  const match = INTEGER_PATTERN.exec(text.trim());
  if (!match) return reject('notInteger', { min, max });

  const value = Number(match[1]);
  return value >= min && value <= max ? accept(value) : reject('integerOutOfRange', { min, max });
}
