import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { getCprStatus } from '../../domain/cpr/session';
import fixtures from '../scenarios/support/fixtures.json';
import { createWatchEndpoint } from '../watch/createWatchEndpoint';
import { canUndoTap } from '../watch/taps';
import { START_TIME_MS } from './createDevicePair';

const SCENARIO_DIRECTORY = join(__dirname, '../scenarios');

export function loadScenarios() {
  return readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(SCENARIO_DIRECTORY, fileName), 'utf8')));
}

/** Runs `scenario` as scenarios/README.md defines. Returns `{ expected, observed }` for each step. */
export async function runScenario(scenario) {
  jest.useFakeTimers({ now: START_TIME_MS });
  const { actions, takeSentEnvelopes, getDisplay } = createScenarioWatch();
  const outcomes = [];

  for (const step of [...fixtures.setups[scenario.setup], ...scenario.steps]) {
    await jest.advanceTimersByTimeAsync(step.advanceMs ?? 0);
    const result = step.action && (await actions[step.action](step));
    const observed = {
      sent: takeSentEnvelopes(),
      result: result?.error?.code ?? 'accepted',
      display: getDisplay(),
    };
    outcomes.push({ expected: step.expected ?? {}, observed });
  }
  return outcomes;
}

function createScenarioWatch() {
  const clock = createFakeClock();
  const storage = createFakeStorage();
  const watchLink = createScriptedLink();
  let idCount = 0;
  let endpoint = null;
  const generateId = () => `id-${++idCount}`;

  const actions = {
    launch() {
      endpoint?.getState().stop();
      endpoint = createWatchEndpoint({ watchLink, storage, clock, generateId });
      return endpoint.getState().start();
    },
    refresh: () => endpoint.getState().refresh(),
    setReachable: ({ value }) => watchLink.setReachable(value),
    setWritesFailing: ({ value }) => storage.setWritesFailing(value),
    shiftClock: ({ deltaMs }) => clock.shiftTime(deltaMs),
    receiveSnapshot: (step) => watchLink.deliverMessage(createSnapshot(step)),
    receiveMessage: ({ message }) => watchLink.deliverMessage(message),
    startCall: () => endpoint.getState().startCall(clock.getNowMs()),
    logButton({ buttonId }) {
      const { display, logButton } = endpoint.getState();
      const button = display.buttons.find(({ id }) => id === buttonId);
      return logButton(button, clock.getNowMs());
    },
    logCpr: ({ cprAction, rhythm }) =>
      endpoint.getState().logCpr(cprAction, clock.getNowMs(), rhythm),
    undoLastTap: () => endpoint.getState().undoLastTap(),
  };

  function getDisplay() {
    if (!endpoint) return null;
    const { cprSession, lastTap, ...display } = endpoint.getState().display;
    return {
      ...display,
      cpr: cprSession && getCprStatus(cprSession, clock.getNowMs()),
      undoTitle: canUndoTap(lastTap, clock.getNowMs()) ? lastTap.title : null,
    };
  }

  return { actions, getDisplay, takeSentEnvelopes: watchLink.takeSentEnvelopes };
}

/** Records every send and delivers messages on demand, whether or not it is reachable. */
function createScriptedLink() {
  const sentEnvelopes = [];
  const listeners = {};
  let isReachable = false;

  function addListener(name, listener) {
    listeners[name] = listener;
    return () => delete listeners[name];
  }

  return {
    send: async (envelope) => sentEnvelopes.push(JSON.parse(JSON.stringify(envelope))),
    onMessage: (handler) => addListener('onMessage', handler),
    onStatusChange: (listener) => addListener('onStatusChange', listener),
    isReachable: () => isReachable,
    setReachable(value) {
      isReachable = value;
      listeners.onStatusChange?.();
    },
    deliverMessage: (message) => listeners.onMessage(message),
    takeSentEnvelopes: () => sentEnvelopes.splice(0),
  };
}

function createSnapshot({ fixture, version, payload }) {
  const snapshot = fixtures.snapshots[fixture];
  return {
    ...snapshot,
    version: version ?? snapshot.version,
    payload: { ...snapshot.payload, ...payload },
  };
}
