import { act } from '@testing-library/react-native';

import { createFakeIdGenerator } from '../../../../dev/fakes/generateId';
import { createFakeStorage } from '../../../../dev/fakes/storage';
import { advanceTime, renderApp } from '../../../../dev/testing/renderApp';
import { createWatchEndpoint } from '../../../sync/watch/createWatchEndpoint';

const STEP_DURATION_MS = 2000;

async function runStep(action) {
  await act(async () => action());
  await advanceTime(STEP_DURATION_MS);
}

/** Renders the phone app, linked to a watch endpoint without screens. Each step takes 2 s. */
export async function renderAppWithWatch(options) {
  const app = await renderApp({ buttons: ['Intubation'], ...options });
  const { clock, fakeWatchLink } = app.services;
  const { getState } = createWatchEndpoint({
    clock,
    watchLink: fakeWatchLink.watch,
    storage: createFakeStorage(),
    generateId: createFakeIdGenerator(1),
  });
  await runStep(getState().start);

  return {
    ...app,
    changeLink: (change) => runStep(() => change(fakeWatchLink)),
    setReachable: (value) => runStep(() => fakeWatchLink.setReachable(value)),
    startWatchCall: () => runStep(() => getState().startCall(clock.getNowMs())),
    tapWatchButton: (button = getState().display.buttons[0]) =>
      runStep(() => getState().logButton(button, clock.getNowMs())),
    undoWatchTap: () => runStep(() => getState().undoLastTap()),
    getWatchCallId: () => getState().display.call?.id ?? null,
  };
}
