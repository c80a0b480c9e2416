import { createFakeServices } from '../../../dev/fakes';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { flushPromises } from '../../../dev/testing/flushPromises';
import { MINUTE_MS } from '../../domain/time';
import { createStores } from '../../store/createStores';

export const START_TIME_MS = Date.parse('2026-03-14T14:00:00.000Z');

/** Freezes the clock at START_TIME_MS. setImmediate stays real for flushPromises. */
export function installFakeTimers() {
  jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['setImmediate'] });
}

/** Launches the real stores over fakes. Each store's name is a getter of its current state. */
export async function launchApp(overrides = {}) {
  const services = createFakeServices(overrides);
  const stores = createStores(services);
  const { clock, generateId, printer, storage } = services;
  const app = {
    services,
    storage,

    /** Abandons this process, and launches another. `prepare(storage)` can inject faults. */
    restart(prepare = () => {}) {
      storage.killAfterWrites(0);
      const nextStorage = createFakeStorage({ values: storage.values });
      prepare(nextStorage);
      return launchApp({ clock, generateId, printer, storage: nextStorage });
    },
  };
  for (const [name, store] of Object.entries(stores)) {
    Object.defineProperty(app, name, { get: store.getState });
  }

  app.lifecycle.launch();
  await flushPromises();
  return app;
}

export function logText(app, label) {
  const draft = { type: 'freeText', category: 'event', label };
  return app.calls.logEvent(draft, app.services.clock.getNowMs());
}

/** Logs callCount ended calls of one minute and one event. Resolves to their ids, oldest first. */
export async function logEndedCalls(app, callCount, eventLabel = 'Intubation') {
  const callIds = Array.from({ length: callCount }, () => {
    const callId = app.calls.startCall();
    logText(app, eventLabel);
    app.services.clock.shiftTime(MINUTE_MS);
    app.calls.endCall();
    return callId;
  });
  await flushPromises();
  return callIds;
}

export function getActiveLabels({ calls }) {
  return calls.records[calls.activeCallId].events.map((event) => event.label);
}

/** Resolves to the id of every call in History, oldest first. */
export async function loadHistoryIds(app) {
  await app.history.loadAllEntries();
  return app.history.entries.map((entry) => entry.id).reverse();
}

export function getStoredText({ storage }) {
  return [...storage.values.values()].join('\n');
}
