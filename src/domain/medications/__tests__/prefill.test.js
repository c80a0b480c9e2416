import { findPrefillSources, findRepeatableDose } from '../prefill';
import {
  createCprEvent,
  createDose,
  createRecord,
  createStart,
  createStop,
  createTitration,
  EPINEPHRINE,
  FENTANYL,
} from './fixtures';

describe('findRepeatableDose', () => {
  const pushDose = createDose(1, EPINEPHRINE, 20, { unit: 'mcg' });
  const cprStart = createCprEvent(2, 'start');
  const arrestDose = createDose(3, EPINEPHRINE, 1);
  const rosc = createCprEvent(5, 'rosc');

  test.each([
    ['no push dose during CPR', [pushDose, cprStart], null],
    ['the arrest dose during CPR', [pushDose, cprStart, arrestDose], arrestDose],
    [
      'the arrest dose while CPR is paused',
      [cprStart, arrestDose, createCprEvent(4, 'pause')],
      arrestDose,
    ],
    ['no arrest dose after ROSC', [cprStart, arrestDose, rosc], null],
    ['the push dose after ROSC', [pushDose, cprStart, arrestDose, rosc], pushDose],
    [
      'the arrest dose in a second arrest',
      [cprStart, arrestDose, rosc, createCprEvent(8, 'resume')],
      arrestDose,
    ],
  ])('returns %s', (_, events, expectedDose) => {
    expect(findRepeatableDose(createRecord(events), EPINEPHRINE.id)).toEqual(expectedDose);
  });

  test.each([
    ['a push dose that a backdated start', [pushDose, createCprEvent(0.5, 'start')]],
    ['an arrest dose that a backdated ROSC', [cprStart, arrestDose, createCprEvent(2.5, 'rosc')]],
  ])('skips %s has moved across the arrest boundary', (_, events) => {
    expect(findRepeatableDose(createRecord(events), EPINEPHRINE.id)).toBeNull();
  });

  test('skips, after ROSC, an arrest dose that was backdated to before the start', () => {
    const record = createRecord([cprStart, createDose(1.5, EPINEPHRINE, 1), rosc]);

    expect(findRepeatableDose(record, EPINEPHRINE.id)).toBeNull();
  });

  test.each([
    ['was deleted', createDose(2, FENTANYL, 100, { deleted: true })],
    ['has no amount', createDose(2, FENTANYL, null)],
    ['has isPriorToCare', createDose(2, FENTANYL, 200, { isPriorToCare: true })],
    ['is of another drug', createDose(2, EPINEPHRINE, 1)],
  ])('skips a later dose that %s', (_, laterDose) => {
    const record = createRecord([createDose(1, FENTANYL, 50), laterDose]);

    expect(findRepeatableDose(record, FENTANYL.id).amount).toBe(50);
  });
});

test('amount and rate have separate prefill sources', () => {
  const doseEvent = createDose(1, FENTANYL, 50);
  const rateEvent = createTitration(3, FENTANYL, 75);
  const record = createRecord([
    doseEvent,
    createStart(2, FENTANYL, 25),
    rateEvent,
    createStop(4, FENTANYL),
  ]);

  expect(findPrefillSources(record, FENTANYL.id, false)).toEqual({ doseEvent, rateEvent });
});

test('an arrest dose that was added after ROSC prefills the next missed arrest dose', () => {
  const doseEvent = createDose(3, EPINEPHRINE, 1, { isAddedLater: true });
  const record = createRecord([createCprEvent(2, 'start'), createCprEvent(5, 'rosc'), doseEvent]);

  expect(findPrefillSources(record, EPINEPHRINE.id, true).doseEvent).toBe(doseEvent);
});
