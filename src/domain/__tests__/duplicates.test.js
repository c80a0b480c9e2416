import { isPossibleDuplicate } from '../duplicates';
import { createTestEvent } from './recordFixtures';

const DOSE = { type: 'medication', label: 'Fentanyl', kind: 'dose', amount: 50, unit: 'mcg' };
const FIRST_DOSE = createTestEvent('first', 0, DOSE);

const getFlags = (events) => events.map((event) => isPossibleDuplicate(events, event));

test('only the second event of a double tap is a possible duplicate', () => {
  expect(getFlags([FIRST_DOSE, createTestEvent('second', 0.2, DOSE)])).toEqual([false, true]);
});

test.each([
  ['2 s later', 2, {}],
  ['of another drug', 0.2, { label: 'Phenylephrine' }],
  ['of another amount', 0.2, { amount: 25 }],
])('a dose %s is not a possible duplicate', (_, seconds, fields) => {
  const secondDose = createTestEvent('second', seconds, { ...DOSE, ...fields });

  expect(getFlags([FIRST_DOSE, secondDose])).toEqual([false, false]);
});

test('a deleted event has no possible duplicate', () => {
  const events = [{ ...FIRST_DOSE, deleted: true }, createTestEvent('second', 0.2, DOSE)];

  expect(getFlags(events)).toEqual([false, false]);
});
