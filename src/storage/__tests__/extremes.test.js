import { flushPromises } from '../../../dev/testing/flushPromises';
import { createCprDraft } from '../../domain/cpr/drafts';
import { LIMITS } from '../../domain/limits';
import { accept } from '../../domain/result';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { installFakeTimers, launchApp, logText } from './launchApp';

beforeEach(installFakeTimers);

function logCpr(app, action) {
  const draft = createCprDraft(action, { cycleSeconds: 120 });
  return app.calls.logEvent(draft, app.services.clock.getNowMs());
}

describe('a call at the event limit, with the longest text in three-byte characters', () => {
  async function launchWithFullCall() {
    const app = await launchApp();
    const callId = app.calls.startCall();
    const { value: event } = logText(app, '気'.repeat(LIMITS.eventLabelLength));
    const events = Array.from({ length: LIMITS.eventsPerCall }, () => ({
      ...event,
      id: app.services.generateId(),
      note: '気'.repeat(LIMITS.noteLength),
    }));
    app.calls.updateRecord(callId, (record) => accept({ ...record, events }));
    await flushPromises();
    return { app, callId };
  }

  test('stays under the 2 MB that Android can read', async () => {
    const { app, callId } = await launchWithFullCall();

    const nextApp = await app.restart();

    expect(nextApp.calls.records[callId].events).toHaveLength(LIMITS.eventsPerCall);
  });

  test('rejects another tap without a write', async () => {
    const { app } = await launchWithFullCall();
    app.storage.writtenKeys.length = 0;

    const { error } = logText(app, 'Intubation');
    await flushPromises();

    expect(error.code).toBe('eventLimitReached');
    expect(app.storage.writtenKeys).toEqual([]);
  });

  test('can be ended', async () => {
    const { app } = await launchWithFullCall();

    app.calls.endCall();
    await flushPromises();

    expect((await app.restart()).history.entries).toMatchObject([{ eventCount: 1500 }]);
  });
});

describe.each([
  { change: 'back an hour', shiftMs: -HOUR_MS, cycleEndCount: 0 },
  { change: 'forward a year', shiftMs: 365 * DAY_MS, cycleEndCount: 120 },
])('the clock set $change during CPR', ({ shiftMs, cycleEndCount }) => {
  async function restartAfterShift() {
    const app = await launchApp();
    const callId = app.calls.startCall();
    logCpr(app, 'start');
    await flushPromises();
    app.services.clock.shiftTime(shiftMs);
    return { app: await app.restart(), callId };
  }

  test(`gives ${cycleEndCount} cycle ends at the next launch`, async () => {
    const { app, callId } = await restartAfterShift();

    const { events } = app.calls.records[callId];
    expect(events.filter(({ action }) => action === 'cycleEnd')).toHaveLength(cycleEndCount);
  });

  test('still stores a call that ends in ROSC', async () => {
    const { app, callId } = await restartAfterShift();

    logCpr(app, 'rosc');
    app.calls.endCall();
    await flushPromises();

    const { value: record } = await (await app.restart()).calls.openCall(callId);
    expect(record.cprSession.state).toBe('rosc');
  });
});
