import {
  createStart,
  createTitration,
  NOREPINEPHRINE,
} from '../../domain/medications/__tests__/fixtures';
import { formatCompactEventValue } from '../eventDisplay';

test('the compact value of a titration has only its new rate', () => {
  const titration = createTitration(5, NOREPINEPHRINE, 8);
  const events = [createStart(0, NOREPINEPHRINE, 4), titration];

  expect(formatCompactEventValue(events, titration)).toBe('→ 8 mcg/min');
});
