import { createFakeServices } from '../../../dev/fakes';
import { createFakeClock } from '../../../dev/fakes/clock';
import { createFakeIdGenerator } from '../../../dev/fakes/generateId';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { seedConfig } from '../../../dev/sampleData/seedConfig';
import { flushPromises } from '../../../dev/testing/flushPromises';
import { getStoredRecords } from '../../../dev/testing/getStoredRecords';
import { createCprDraft } from '../../domain/cpr/drafts';
import { SECOND_MS, toIsoString } from '../../domain/time';
import { createStores } from '../../store/createStores';
import { createWatchEndpoint } from '../watch/createWatchEndpoint';

export const START_TIME_MS = Date.parse('2027-01-01T10:00:00.000Z');
const TIMER_STEP_MS = 1000;

/** Returns the timestamp `seconds` after START_TIME_MS. */
export function getTimestamp(seconds) {
  return toIsoString(START_TIME_MS + seconds * SECOND_MS);
}

/** Runs timers and promises for durationMs. Much faster than advanceTimersByTimeAsync. */
export async function advanceTime(durationMs = 0) {
  let remainingMs = durationMs;
  await flushPromises();
  do {
    jest.advanceTimersByTime(Math.min(remainingMs, TIMER_STEP_MS));
    await flushPromises();
    remainingMs -= TIMER_STEP_MS;
  } while (remainingMs > 0);
}

/** Makes `link` reachable and waits for the messages that follow. */
export function reconnectLink(link) {
  link.setReachable(true);
  return advanceTime();
}

/** Returns the real phone stores and the real watch endpoint, connected by the fake link. */
export async function createDevicePair({
  buttons = ['Intubation', 'IO access'],
  drugs = [],
  hasActiveCall = true,
} = {}) {
  jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['setImmediate', 'nextTick'] });
  const services = createFakeServices();
  const phone = createPhone(services);
  const watch = createWatch(services.fakeWatchLink.watch);

  await phone.launch();
  seedConfig(phone.stores, { buttons, drugs });
  if (hasActiveCall) await phone.startCall();
  await watch.launch();
  return { phone, watch, link: services.fakeWatchLink };
}

/** Runs `action`, lets both devices react, and resolves to the action's result. */
async function runAction(action) {
  const result = await action();
  await advanceTime();
  return result;
}

function createPhone(services) {
  let disconnect = () => {};
  const getCalls = () => phone.stores.calls.getState();
  const getSync = () => phone.stores.sync.getState();
  const logDraft = (draft) => runAction(() => getCalls().logEvent(draft, phone.clock.getNowMs()));

  const phone = {
    clock: services.clock,
    storage: services.storage,
    stores: null,

    /** Kills the running app, which loses its pending writes, and starts it again. */
    async launch() {
      disconnect();
      phone.storage.killAfterWrites(0);
      phone.storage = createFakeStorage({ values: phone.storage.values });
      phone.stores = createStores({ ...services, storage: phone.storage });
      await phone.stores.lifecycle.getState().launch();
      disconnect = await runAction(() => getSync().connect());
    },

    startCall: () => runAction(() => getCalls().startCall()),
    endCall: () => runAction(() => getCalls().endCall()),
    deleteCall: (callId) => runAction(() => getCalls().deleteCall(callId)),
    logText: (label) => logDraft({ type: 'freeText', category: 'event', label }),
    logCpr: (action) => logDraft(createCprDraft(action, { cycleSeconds: 120 })),
    changeConfig: (change) => runAction(() => change(phone.stores.config.getState())),
    mergeCalls: (sourceId, targetId) => runAction(() => getSync().mergeCalls(sourceId, targetId)),
    activateWatchCall: () => runAction(() => getSync().activateWatchCall()),
    dismissNotice: (notice) => runAction(() => getSync().dismissNotice(notice)),
    deleteAllData: () => runAction(() => phone.stores.lifecycle.getState().deleteAllData()),

    retrySave() {
      phone.storage.setWritesFailing(false);
      phone.stores.lifecycle.getState().retrySave();
      return advanceTime();
    },

    getActiveCallId: () => getCalls().activeCallId,
    getNotices: () => getSync().notices,

    readRecords: () => getStoredRecords(phone.storage),

    /** Returns the labels of the stored events, in one array for each call. */
    readLabels: () => phone.readRecords().map(({ events }) => events.map(({ label }) => label)),
  };
  return phone;
}

function createWatch(watchLink) {
  const generateId = createFakeIdGenerator(1);
  const clock = createFakeClock();
  let endpoint = null;

  const watch = {
    clock,
    storage: createFakeStorage(),

    launch() {
      endpoint?.getState().stop();
      endpoint = createWatchEndpoint({ watchLink, storage: watch.storage, clock, generateId });
      return runAction(endpoint.getState().start);
    },

    reinstall() {
      watch.storage = createFakeStorage();
      return watch.launch();
    },

    refresh: () => runAction(endpoint.getState().refresh),
    startCall: () => runAction(() => endpoint.getState().startCall(clock.getNowMs())),
    logCpr: (action, rhythm) =>
      runAction(() => endpoint.getState().logCpr(action, clock.getNowMs(), rhythm)),
    undoLastTap: () => runAction(() => endpoint.getState().undoLastTap()),

    logButton(label) {
      const button = watch.getDisplay().buttons.find((candidate) => candidate.label === label);
      return runAction(() => endpoint.getState().logButton(button, clock.getNowMs()));
    },

    getDisplay: () => endpoint.getState().display,
    getButtonTitles: () => watch.getDisplay().buttons.map(({ title }) => title),
  };
  return watch;
}
