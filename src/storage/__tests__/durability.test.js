import * as fc from 'fast-check';

import { createFakeIdGenerator } from '../../../dev/fakes/generateId';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { INDEX_PAGE_SIZE } from '../indexEntries';
import { installFakeTimers, launchApp, logEndedCalls } from './launchApp';
import { CALL_COMMANDS } from './model/callCommands';
import { CONFIG_COMMANDS } from './model/configCommands';
import { createModel } from './model/createModel';
import {
  FAULT_COMMANDS,
  readVerifiedState,
  recoverWrites,
  restartAndVerify,
} from './model/faultCommands';

const commandSequence = fc.commands([...CALL_COMMANDS, ...CONFIG_COMMANDS, ...FAULT_COMMANDS], {
  maxCommands: 60,
  size: 'max',
});

beforeEach(installFakeTimers);

async function runSequence(storedValues, commands) {
  const app = await launchApp({
    storage: createFakeStorage({ values: new Map(storedValues) }),
    generateId: createFakeIdGenerator(1),
  });
  const model = createModel(await readVerifiedState(app));
  const system = { app, openCallId: null };

  await fc.asyncModelRun(() => ({ model, real: system }), commands);

  await recoverWrites({ model, app: system.app });
  await restartAndVerify({ model, system });
}

test.each([
  { origin: 'a fresh install', callCount: 0, numRuns: 1000 },
  { origin: 'an almost full index page', callCount: INDEX_PAGE_SIZE - 1, numRuns: 40 },
])(
  '$numRuns sequences of actions, faults and restarts from $origin lose and restore nothing',
  async ({ callCount, numRuns }) => {
    const app = await launchApp();
    await logEndedCalls(app, callCount);

    await fc.assert(
      fc.asyncProperty(commandSequence, (commands) => runSequence(app.storage.values, commands)),
      { seed: 20260314, numRuns },
    );
  },
);
