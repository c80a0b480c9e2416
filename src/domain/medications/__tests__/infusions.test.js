import { getTimeMs } from '../../__tests__/recordFixtures';
import {
  findInfusionAt,
  findInfusionOrderError,
  getHighestRates,
  getInfusionCourses,
  getPreviousRateEvent,
  getRunningInfusions,
  getStoppedInfusions,
} from '../infusions';
import {
  createDose,
  createStart,
  createStop,
  createTitration,
  NOREPINEPHRINE,
  PROPOFOL,
} from './fixtures';

const start = createStart(10, NOREPINEPHRINE, 4);
const titration = createTitration(20, NOREPINEPHRINE, 8);
const stop = createStop(30, NOREPINEPHRINE);
const deletedStart = { ...start, deleted: true };

function getRunningRates(events) {
  return getRunningInfusions(events).map((course) => course.lastRateEvent.rate);
}

function moveEvent(event, offsetMinutes) {
  return { ...event, occurredAt: new Date(getTimeMs(offsetMinutes * 60)).toISOString() };
}

describe('getRunningInfusions', () => {
  test.each([
    ['a start', [start], [4]],
    ['a titration', [start, titration], [8]],
    ['a stop', [start, titration, stop], []],
    ['a bolus', [start, createDose(15, NOREPINEPHRINE, 16, { kind: 'bolus' })], [4]],
    ['a deleted titration', [start, { ...titration, deleted: true }], [4]],
    ['a deleted stop', [start, { ...stop, deleted: true }], [4]],
    ['a deleted start', [deletedStart, titration], [8]],
    [
      'a stop of another drug',
      [start, createStart(11, PROPOFOL, 20), createStop(12, PROPOFOL)],
      [4],
    ],
    ['a backdated titration', [start, titration, createTitration(15, NOREPINEPHRINE, 6)], [8]],
    ['a restart', [start, stop, createStart(40, NOREPINEPHRINE, 2)], [2]],
  ])('returns the current rates after %s', (_, events, expectedRates) => {
    expect(getRunningRates(events)).toEqual(expectedRates);
  });

  test('keeps the order of the starts after a titration', () => {
    expect(getRunningRates([start, createStart(11, PROPOFOL, 20), titration])).toEqual([8, 20]);
  });
});

test('a restart is a separate course', () => {
  const restart = createStart(40, NOREPINEPHRINE, 2);

  expect(getInfusionCourses([start, titration, stop, restart])).toMatchObject([
    { firstRateEvent: start, lastRateEvent: titration, stopEvent: stop },
    { firstRateEvent: restart, lastRateEvent: restart, stopEvent: null },
  ]);
});

test('a restarted drug is not listed as stopped', () => {
  const events = [
    start,
    stop,
    createStart(40, NOREPINEPHRINE, 2),
    createStart(41, PROPOFOL, 20),
    createStop(42, PROPOFOL),
  ];

  expect(getStoppedInfusions(events)).toMatchObject([{ drugName: 'Propofol' }]);
});

test('the highest rate is reported for each unit', () => {
  const unitChange = createTitration(25, NOREPINEPHRINE, 0.2, 'mcg/kg/min');
  const [course] = getInfusionCourses([
    start,
    titration,
    createTitration(22, NOREPINEPHRINE, 6),
    unitChange,
  ]);

  expect(getHighestRates(course)).toEqual([
    { rate: 8, rateUnit: 'mcg/min' },
    { rate: 0.2, rateUnit: 'mcg/kg/min' },
  ]);
});

test('the previous rate of a titration belongs to the same drug', () => {
  expect(getPreviousRateEvent([start, createStart(15, PROPOFOL, 20), titration], titration)).toBe(
    start,
  );
});

test.each([
  [9, undefined],
  [10, 4],
  [25, 8],
  [30, undefined],
])('findInfusionAt minute %d returns the rate %s', (offsetMinutes, expectedRate) => {
  const course = findInfusionAt(
    [start, titration, stop],
    NOREPINEPHRINE.id,
    getTimeMs(offsetMinutes * 60),
  );

  expect(course?.lastRateEvent.rate).toBe(expectedRate);
});

describe('findInfusionOrderError', () => {
  const events = [start, titration, stop];

  test.each([
    ['a titration moved before the start', [start, moveEvent(titration, 5), stop]],
    ['a titration moved after the stop', [start, moveEvent(titration, 35), stop]],
    ['a start moved after a titration', [moveEvent(start, 25), titration, stop]],
    ['a stop moved before a titration', [start, titration, moveEvent(stop, 15)]],
    ['a start changed to another drug', [{ ...start, drugId: PROPOFOL.id }, titration, stop]],
    ['a second stop', [...events, createStop(31, NOREPINEPHRINE)]],
    ['a titration of a drug that never started', [...events, createTitration(15, PROPOFOL, 30)]],
  ])('rejects %s', (_, nextEvents) => {
    expect(findInfusionOrderError(events, nextEvents).code).toBe('infusionNotRunning');
  });

  test('rejects a start added inside a running infusion', () => {
    const nextEvents = [...events, createStart(15, NOREPINEPHRINE, 6)];

    expect(findInfusionOrderError(events, nextEvents).code).toBe('infusionAlreadyRunning');
  });

  test.each([
    ['a titration moved within its infusion', [start, moveEvent(titration, 29), stop]],
    ['a titration added within the infusion', [...events, createTitration(15, NOREPINEPHRINE, 6)]],
    ['the start of a missed earlier course', [...events, createStart(2, NOREPINEPHRINE, 2)]],
  ])('accepts %s', (_, nextEvents) => {
    expect(findInfusionOrderError(events, nextEvents)).toBeNull();
  });

  test('accepts the stop of an infusion whose start was deleted', () => {
    expect(
      findInfusionOrderError([deletedStart, titration], [deletedStart, titration, stop]),
    ).toBeNull();
  });

  test('accepts reordered titrations of an infusion whose start was deleted', () => {
    const laterTitration = createTitration(25, NOREPINEPHRINE, 12);
    const previousEvents = [deletedStart, titration, laterTitration];
    const nextEvents = [deletedStart, moveEvent(titration, 26), laterTitration];

    expect(findInfusionOrderError(previousEvents, nextEvents)).toBeNull();
  });
});
