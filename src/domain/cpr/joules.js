import { LIMITS } from '../limits';
import { accept } from '../result';
import { parseInteger } from './integerInput';

export const COMMON_JOULES = [120, 150, 200, 360];

/** Returns a Result with the energy in `text` ("200", " 200 J"), or with null for blank text. */
export function parseJoules(text) {
  if (text.trim() === '') return accept(null);
  return parseInteger(text.replace(/j(oules?)?\s*$/i, ''), LIMITS.joules);
}
