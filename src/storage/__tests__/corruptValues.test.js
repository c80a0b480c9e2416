import { CONFIG_KEY, getCallKey } from '../keys';
import { installFakeTimers, launchApp, logEndedCalls } from './launchApp';
import { editStoredValue, launchWithCalls, TRUNCATED_JSON } from './recoveryFixtures';

beforeEach(installFakeTimers);

describe('a corrupt active call', () => {
  async function restartWithDamagedCall() {
    const { app, endedIds, activeId } = await launchWithCalls();
    app.storage.values.set(getCallKey(activeId), TRUNCATED_JSON);
    return { app: await app.restart(), endedIds, activeId };
  }

  test('is listed first, as unreadable', async () => {
    const { app, activeId } = await restartWithDamagedCall();

    expect(app.history.entries[0]).toMatchObject({ id: activeId, isUnreadable: true });
  });

  test('leaves the other calls usable', async () => {
    const { app, endedIds } = await restartWithDamagedCall();

    expect((await app.calls.openCall(endedIds[0])).value.events).toHaveLength(1);
  });

  test('keeps its stored value through later use', async () => {
    const { app, activeId } = await restartWithDamagedCall();

    await app.calls.openCall(activeId);
    await logEndedCalls(app, 1);

    expect(app.storage.values.get(getCallKey(activeId))).toBe(TRUNCATED_JSON);
  });
});

test('a listed call whose value is absent is unreadable, not deleted', async () => {
  const { app, endedIds } = await launchWithCalls();

  app.storage.values.delete(getCallKey(endedIds[0]));

  expect((await app.calls.openCall(endedIds[0])).error.code).toBe('callUnreadable');
});

test.each([
  ['an over-long label', { label: 'x'.repeat(500) }],
  ['a blank label', { label: '' }],
  ['an unknown color', { color: 'rebeccapurple' }],
  ['an unknown field', { crewRole: 'nurse' }],
])('an event with %s opens unchanged', async (_, fields) => {
  const { app, activeId } = await launchWithCalls();
  editStoredValue(app, getCallKey(activeId), ({ events }) => Object.assign(events[0], fields));

  const nextApp = await app.restart();

  expect(nextApp.calls.records[activeId].events).toMatchObject([fields]);
});

test.each([
  ['no active layout', { isActive: false }],
  ['a layout that lists a missing button', { buttonIds: ['missing'] }],
])('a config with %s counts as corrupt', async (_, fields) => {
  const app = await launchApp();
  editStoredValue(app, CONFIG_KEY, ({ layouts }) => Object.assign(layouts[0], fields));

  const nextApp = await app.restart();

  expect(nextApp.lifecycle).toMatchObject({ status: 'readFailed', unreadableKey: CONFIG_KEY });
});
