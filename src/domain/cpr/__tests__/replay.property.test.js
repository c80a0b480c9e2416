import * as fc from 'fast-check';

import { getTimeMs } from '../../__tests__/recordFixtures';
import { findDueCue } from '../cues';
import { CPR_ACTIONS } from '../drafts';
import { getArrestEpisodes } from '../episodes';
import { isReplayInput } from '../replay';
import { advanceSession, applyCprEvent, createIdleSession, getCprStatus } from '../session';
import {
  appendAction,
  createRecord,
  getCycleEndEvents,
  getCycleEndSeconds,
  reconcileAt,
} from './cprRecords';

const END_SECONDS = 600;
const EVERY_SECOND = Array.from({ length: END_SECONDS + 1 }, (_, seconds) => seconds);

const secondsArbitrary = fc.integer({ min: 0, max: END_SECONDS * 2 }).map((halves) => halves / 2);
const actionsArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(...CPR_ACTIONS.filter((action) => action !== 'cycleEnd')),
      secondsArbitrary,
      fc.record({ cycleSeconds: fc.constantFrom(30, 47, 120, 300) }),
    ),
    { maxLength: 14, size: 'max' },
  )
  .map((actions) => actions.sort((first, second) => first[1] - second[1]));
const launchTimesArbitrary = fc.array(secondsArbitrary, { maxLength: 5 });

function assertProperty(predicate) {
  fc.assert(fc.property(actionsArbitrary, launchTimesArbitrary, predicate), {
    seed: 4,
    numRuns: 80,
  });
}

/** Reconciles after each action and at each of tickTimes. `reload` runs between the steps. */
function simulateCall(actions, tickTimes, reload = (record) => record) {
  const ticks = [...tickTimes, END_SECONDS].map((seconds) => [null, seconds]);
  const steps = [...actions, ...ticks].sort((first, second) => first[1] - second[1]);
  return steps.reduce((record, step) => {
    const [action, seconds] = step;
    return reload(reconcileAt(action ? appendAction(record, step) : record, seconds));
  }, createRecord([]));
}

const reloadFromJson = (record) => JSON.parse(JSON.stringify(record));

test('the session and cycle ends are the same whether the app ticked or was killed', () => {
  assertProperty((actions, launchTimes) => {
    const ticked = simulateCall(actions, EVERY_SECOND);
    const killed = simulateCall(actions, launchTimes, reloadFromJson);

    expect(killed.cprSession).toEqual(ticked.cprSession);
    expect(getCycleEndSeconds(killed)).toEqual(getCycleEndSeconds(ticked));
  });
});

test('no cycleEnd is written twice', () => {
  assertProperty((actions, launchTimes) => {
    const cycleEnds = getCycleEndEvents(simulateCall(actions, launchTimes, reloadFromJson));

    expect(new Set(cycleEnds.map((event) => event.occurredAt)).size).toBe(cycleEnds.length);
    expect(new Set(cycleEnds.map((event) => event.cycleNumber)).size).toBe(cycleEnds.length);
  });
});

test('total time is never negative or more than the time elapsed', () => {
  assertProperty((actions, readTimes) => {
    for (const seconds of [...readTimes, END_SECONDS]) {
      const { cprSession } = createRecord(actions.filter((action) => action[1] <= seconds));
      const { totalMs } = getCprStatus(cprSession, getTimeMs(seconds));

      expect(totalMs).toBeGreaterThanOrEqual(0);
      expect(totalMs).toBeLessThanOrEqual(seconds * 1000);
    }
  });
});

test('events received late and in reverse order give the same cycle ends', () => {
  assertProperty((allActions) => {
    const actions = allActions.filter((action, index) => action[1] !== allActions[index - 1]?.[1]);

    const reversed = actions.reduceRight(
      (record, action) => reconcileAt(appendAction(record, action), END_SECONDS),
      createRecord([]),
    );

    expect(getCycleEndSeconds(reversed)).toEqual(getCycleEndSeconds(simulateCall(actions, [])));
  });
});

test('applying events one by one, as the watch does, gives the session of the phone', () => {
  assertProperty((actions, launchTimes) => {
    const { events, cprSession } = simulateCall(actions, launchTimes);

    const session = events.filter(isReplayInput).reduce(applyCprEvent, createIdleSession('call'));

    expect(advanceSession(session, getTimeMs(END_SECONDS))).toEqual(cprSession);
  });
});

test('the CPR times of the episodes sum to the total', () => {
  assertProperty((actions) => {
    const record = simulateCall(actions, []);
    const episodes = getArrestEpisodes(record, getTimeMs(END_SECONDS));

    expect(episodes.reduce((sum, episode) => sum + episode.cprTimeMs, 0)).toBe(
      getCprStatus(record.cprSession, getTimeMs(END_SECONDS)).totalMs,
    );
  });
});

test('each threshold is cued exactly once under any tick jitter', () => {
  const intervalsArbitrary = fc.array(fc.integer({ min: 200, max: 2000 }), { minLength: 1 });
  const { cprSession } = createRecord([['start', 0, { cycleSeconds: 30 }]]);

  const property = fc.property(intervalsArbitrary, (intervalsMs) => {
    const cueTimesMs = [];
    for (let index = 0, previousMs = getTimeMs(0); previousMs < getTimeMs(60); index += 1) {
      const nowMs = previousMs + intervalsMs[index % intervalsMs.length];
      cueTimesMs.push(findDueCue(cprSession, previousMs, nowMs)?.timeMs);
      previousMs = nowMs;
    }

    expect(cueTimesMs.filter(Boolean)).toEqual([20, 30, 50, 60].map(getTimeMs));
  });
  fc.assert(property, { seed: 4 });
});
