import { getTimeMs } from '../../__tests__/recordFixtures';
import { endCall } from '../../calls';
import { getCprStatus } from '../session';
import {
  appendAction,
  createRecord,
  getCycleEndEvents,
  getCycleEndSeconds,
  parseActions,
  patchFirstEvent,
  reconcileAt,
} from './cprRecords';

const HOUR_SECONDS = 3600;
const YEAR_SECONDS = 365 * 24 * HOUR_SECONDS;

const createRunningRecord = (nowSeconds) => createRecord([['start', 0]], nowSeconds);

test('returns the same record between cycle boundaries', () => {
  const record = createRunningRecord(130);

  expect(reconcileAt(record, 239)).toBe(record);
});

test('a new cycleEnd keeps the identity of the other events', () => {
  const record = createRunningRecord(130);

  const { events } = reconcileAt(record, 240);

  expect(events.filter((event) => record.events.includes(event))).toEqual(record.events);
});

test('a cycleEnd carries the number of the cycle that ended', () => {
  const cycleEnds = getCycleEndEvents(createRunningRecord(250));

  expect(cycleEnds.map((event) => event.cycleNumber)).toEqual([1, 2]);
});

test('a shock carries the number of the cycle in which it occurred', () => {
  const { events } = createRecord(parseActions('start 0, shock 130'), 500);

  expect(events.find((event) => event.action === 'shock').cycleNumber).toBe(2);
});

test('a ROSC at 200 s received at 500 s removes the cycleEnd events after it', () => {
  const record = reconcileAt(appendAction(createRunningRecord(500), ['rosc', 200]), 500);

  expect(getCycleEndSeconds(record)).toEqual([120]);
});

test('a ROSC at 200 s received at 500 s stops the session at 200 s', () => {
  const record = reconcileAt(appendAction(createRunningRecord(500), ['rosc', 200]), 500);

  expect(record.cprSession).toMatchObject({
    state: 'rosc',
    accumulatedMs: 200_000,
    cycleNumber: 2,
  });
});

test('a cycleEnd that is still implied keeps its id, note and documented flag', () => {
  const patch = { note: 'Compressor changed', documented: true };
  const record = patchFirstEvent(createRunningRecord(500), 'cycleEnd', patch);

  const reconciled = reconcileAt(appendAction(record, ['rosc', 200]), 500);

  expect(getCycleEndEvents(reconciled)).toEqual([getCycleEndEvents(record)[0]]);
});

test('a cycleEnd moved by an added pause keeps its note and loses its documented flag', () => {
  const patch = { note: 'Compressor changed', documented: true };
  const record = patchFirstEvent(createRunningRecord(200), 'cycleEnd', patch);

  const reconciled = reconcileAt(
    parseActions('pause 50, resume 60').reduce(appendAction, record),
    200,
  );

  expect(getCycleEndSeconds(reconciled)).toEqual([130]);
  expect(getCycleEndEvents(reconciled)).toMatchObject([{ note: patch.note, documented: false }]);
});

test('a deleted cycleEnd is not written again', () => {
  const record = patchFirstEvent(createRunningRecord(130), 'cycleEnd', { deleted: true });

  expect(getCycleEndSeconds(reconcileAt(record, 250))).toEqual([240]);
});

test('deleting a pause restores the cycles that it interrupted', () => {
  const record = createRecord(parseActions('start 0, pause 50'), 250);

  const reconciled = reconcileAt(patchFirstEvent(record, 'pause', { deleted: true }), 250);

  expect(getCycleEndSeconds(reconciled)).toEqual([120, 240]);
});

test('the timer of an ended call stops at endedAt', () => {
  const record = endCall(createRunningRecord(0), getTimeMs(250));

  expect(getCycleEndSeconds(reconcileAt(record, 1000))).toEqual([120, 240]);
});

describe('with the device clock set forward a year', () => {
  test('one start produces 120 cycleEnd events', () => {
    expect(getCycleEndEvents(createRunningRecord(YEAR_SECONDS))).toHaveLength(120);
  });

  test('the timer is still exact', () => {
    const { cprSession } = createRunningRecord(YEAR_SECONDS);

    expect(getCprStatus(cprSession, getTimeMs(YEAR_SECONDS + 5))).toMatchObject({
      totalMs: (YEAR_SECONDS + 5) * 1000,
      cycleNumber: YEAR_SECONDS / 120 + 1,
      remainingMs: 115_000,
    });
  });

  test('a resume produces cycleEnd events again', () => {
    const actions = [
      ['start', 0],
      ['pause', YEAR_SECONDS],
      ['resume', YEAR_SECONDS],
    ];

    expect(getCycleEndEvents(createRecord(actions, YEAR_SECONDS + 240))).toHaveLength(122);
  });

  test('correcting the clock restores the record', () => {
    const record = createRunningRecord(120);

    expect(reconcileAt(reconcileAt(record, YEAR_SECONDS), 130)).toEqual(record);
  });
});

describe('with the device clock set back an hour', () => {
  test('a cycleEnd that the app observed is kept', () => {
    const record = reconcileAt(createRunningRecord(120.02), 130 - HOUR_SECONDS);

    expect(getCycleEndSeconds(record)).toEqual([120]);
  });

  test('the running segment is clamped at 0', () => {
    const { cprSession } = reconcileAt(createRunningRecord(120), 130 - HOUR_SECONDS);

    expect(getCprStatus(cprSession, getTimeMs(130 - HOUR_SECONDS))).toMatchObject({
      totalMs: 120_000,
      remainingMs: 120_000,
      stateElapsedMs: 0,
    });
  });
});
