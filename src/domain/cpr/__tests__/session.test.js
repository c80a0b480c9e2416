import { getTimeMs } from '../../__tests__/recordFixtures';
import { getCprStatus } from '../session';
import { createRecord, getCycleEndSeconds, parseActions } from './cprRecords';

function readTimer(actions, seconds) {
  const record = createRecord(actions, seconds);
  const status = getCprStatus(record.cprSession, getTimeMs(seconds));
  return {
    state: status.state,
    total: status.totalMs / 1000,
    cycle: status.cycleNumber,
    remaining: status.state === 'running' ? status.remainingMs / 1000 : null,
    cycleEnds: getCycleEndSeconds(record),
  };
}

test.each`
  events                                    | readAt | state        | total  | cycle | remaining | cycleEnds
  ${'nothing'}                              | ${120} | ${'running'} | ${120} | ${2}  | ${120}    | ${[120]}
  ${'nothing'}                              | ${500} | ${'running'} | ${500} | ${5}  | ${100}    | ${[120, 240, 360, 480]}
  ${'pulseCheck 50, rosc 58'}               | ${300} | ${'rosc'}    | ${50}  | ${1}  | ${null}   | ${[]}
  ${'pause 50, resume 70'}                  | ${140} | ${'running'} | ${120} | ${2}  | ${120}    | ${[140]}
  ${'pulseCheck 115, resume 123'}           | ${123} | ${'running'} | ${115} | ${2}  | ${120}    | ${[]}
  ${'pulseCheck 120, resume 128'}           | ${128} | ${'running'} | ${120} | ${2}  | ${120}    | ${[120]}
  ${'pulseCheck 150, resume 158'}           | ${158} | ${'running'} | ${150} | ${2}  | ${120}    | ${[120]}
  ${'pulseCheck 151, resume 159'}           | ${159} | ${'running'} | ${151} | ${3}  | ${120}    | ${[120]}
  ${'pause 50, shock 54, resume 57'}        | ${57}  | ${'running'} | ${50}  | ${2}  | ${120}    | ${[]}
  ${'pulseCheck 125, rosc 130, resume 430'} | ${440} | ${'running'} | ${135} | ${3}  | ${110}    | ${[120]}
  ${'rosc 200'}                             | ${500} | ${'rosc'}    | ${200} | ${2}  | ${null}   | ${[120]}
  ${'stop 200'}                             | ${500} | ${'idle'}    | ${200} | ${2}  | ${null}   | ${[120]}
  ${'start 4'}                              | ${120} | ${'running'} | ${120} | ${2}  | ${120}    | ${[120]}
`(
  'start 0, then $events, is $state in cycle $cycle at $readAt s',
  ({ events, readAt, ...expected }) => {
    expect(readTimer([['start', 0], ...parseActions(events)], readAt)).toEqual(expected);
  },
);

test('a shock while running does not affect the countdown', () => {
  expect(readTimer(parseActions('start 0, shock 50'), 60)).toMatchObject({
    cycle: 1,
    remaining: 60,
  });
});

test('a rhythm while paused does not close the cycle', () => {
  const timer = readTimer(parseActions('start 0, pause 50, rhythm 52, resume 55'), 55);

  expect(timer).toMatchObject({ cycle: 1, remaining: 70 });
});

test('a pulse check while paused closes the cycle', () => {
  const timer = readTimer(parseActions('start 0, pause 50, pulseCheck 52, resume 55'), 55);

  expect(timer).toMatchObject({ cycle: 2, remaining: 120 });
});

test('the pause is timed from the end of compressions, not from a later pulse check', () => {
  const { cprSession } = createRecord(parseActions('start 0, pause 50, pulseCheck 55'));

  expect(getCprStatus(cprSession, getTimeMs(62)).stateElapsedMs).toBe(12_000);
});

test.each([
  [10, 1],
  [11, 2],
])('in a 40 s cycle, a pulse check at %i s leads to cycle %i', (seconds, expectedCycle) => {
  const actions = [
    ['start', 0, { cycleSeconds: 40 }],
    ['pulseCheck', seconds],
    ['resume', 20],
  ];

  expect(readTimer(actions, 20).cycle).toBe(expectedCycle);
});

test('a cycle length changed during a pause applies from the next cycle', () => {
  const actions = [
    ['start', 0],
    ['pause', 50],
    ['resume', 70, { cycleSeconds: 60 }],
  ];

  expect(readTimer(actions, 270).cycleEnds).toEqual([140, 200, 260]);
});

test('a start after Stop begins a full cycle with the next number and keeps the total', () => {
  const timer = readTimer(parseActions('start 0, stop 10, start 300'), 305);

  expect(timer).toMatchObject({ total: 15, cycle: 2, remaining: 115 });
});

test.each([
  ['nothing', 'pause'],
  ['nothing', 'stop'],
  ['start 0, pause 10', 'pause'],
  ['start 0, rosc 10', 'pause'],
  ['start 0, rosc 10', 'rosc'],
  ['start 0, rosc 10', 'stop'],
])('after %s, a %s event leaves the session unchanged', (events, action) => {
  const record = createRecord([...parseActions(events), [action, 20]]);

  expect(record.cprSession).toEqual(createRecord(parseActions(events)).cprSession);
});
