import * as fc from 'fast-check';

import { advanceTime, createDevicePair } from './createDevicePair';
import { createModel, runStep, stepsArbitrary } from './simulation/commands';
import { assertInvariants } from './simulation/invariants';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 1000);
const MIN_CASE_RATIO = 0.05;
const TIMEOUT_MS = RUN_COUNT * 600;

async function clearFaults({ phone, watch, link, model }) {
  link.setFaults({});
  link.releaseHeldMessages((deliveries) => deliveries.reverse());
  if (!link.phone.isReachable()) link.setReachable(true);
  if (model.isPhoneStorageFaulty) await phone.launch();
  await advanceTime(35_000);
  expect(watch.getDisplay().pendingCount).toBe(0);

  // The phone's retries are bounded, so a long outage ends with the user opening the watch app.
  await watch.refresh();
  await advanceTime(2000);
}

test(
  `every tap is stored once, in order, at its time and in its call in ${RUN_COUNT} faulty runs`,
  async () => {
    const runCounts = {
      parallelCall: 0,
      separateCall: 0,
      recoveredCall: 0,
      lateEvents: 0,
      merge: 0,
    };

    async function simulateRun(steps) {
      const run = { ...(await createDevicePair()), model: createModel() };
      const reachedCases = new Set();
      for (const step of steps) {
        await runStep(run, step);
        run.phone.getNotices().forEach(({ type }) => reachedCases.add(type));
      }
      await clearFaults(run);

      assertInvariants(run);
      expect(reachedCases).not.toContain('invalidEntry');
      if (run.model.merges.length > 0) reachedCases.add('merge');
      reachedCases.forEach((name) => (runCounts[name] += 1));
    }

    await fc.assert(fc.asyncProperty(stepsArbitrary, simulateRun), {
      seed: SEED,
      numRuns: RUN_COUNT,
    });

    // Guards against a generator that no longer reaches the difficult cases.
    const rareCases = Object.entries(runCounts).filter(
      ([, count]) => count < RUN_COUNT * MIN_CASE_RATIO,
    );
    expect(rareCases).toEqual([]);
  },
  TIMEOUT_MS,
);
