import { LIMITS } from '../limits';
import { accept, reject } from '../result';

export const COMMON_JOULES = [120, 150, 200, 360];

const JOULES_PATTERN = /^(\d+)(?:[.,]0?)?\s*(?:j|joules?)?$/i;

/** Returns a Result with the energy in `text` ("200", " 200 J"), or with null for blank text. */
export function parseJoules(text) {
  if (text.trim() === '') return accept(null);

  const match = JOULES_PATTERN.exec(text.trim());
  if (!match) return reject('joulesNotInteger');
  const joules = Number(match[1]);
  const { min, max } = LIMITS.joules;
  return joules >= min && joules <= max ? accept(joules) : reject('joulesOutOfRange', { min, max });
}
