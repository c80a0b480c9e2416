import { createFakeServices } from '../../../../dev/fakes';
import { pressControl } from '../../../../dev/testing/controls';
import { advanceTime, renderActiveCall } from '../../../../dev/testing/renderApp';

const OPTIONAL_SERVICES = [
  'audio',
  'haptics',
  'keepAwake',
  'notifications',
  'printer',
  'watchLink',
];
// These return no promise, so they can fail only by throwing.
const SYNCHRONOUS_METHODS = ['isPaired', 'isReachable', 'onMessage', 'onStatusChange'];

function throwError() {
  throw new Error('Simulated service failure');
}

/** Replaces every method of every optional service, except keptMethods, with `fail`. */
function createFailingServices(fail, keptMethods) {
  const services = createFakeServices();
  for (const service of OPTIONAL_SERVICES.map((name) => services[name])) {
    for (const [name, member] of Object.entries(service)) {
      if (typeof member === 'function' && !keptMethods.includes(name)) service[name] = fail;
    }
  }
  return services;
}

test.each([
  ['throws', throwError, []],
  ['rejects', async () => throwError(), SYNCHRONOUS_METHODS],
  ['never settles', () => new Promise(() => {}), SYNCHRONOUS_METHODS],
])('events and CPR are logged while every optional service %s', async (_, fail, keptMethods) => {
  const services = createFailingServices(fail, keptMethods);
  const settings = { cycleSeconds: 30, metronomeOn: true };
  const { setAppActive, readStoredEvents } = await renderActiveCall({
    services,
    settings,
    buttons: ['Intubation'],
  });

  await pressControl(/^Intubation/);
  await pressControl(/^CPR/, 'tab');
  await pressControl(/^Start CPR/);
  await setAppActive(false);
  await setAppActive(true);
  await advanceTime(31_000);
  await pressControl(/^ROSC/);

  const labels = (await readStoredEvents()).map((event) => event.label);
  expect(labels).toEqual(['Intubation', 'CPR started', 'Cycle ended', 'ROSC']);
});
