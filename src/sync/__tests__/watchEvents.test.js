import { LIMITS } from '../../domain/limits';
import { accept } from '../../domain/result';
import { advanceTime, createDevicePair, getTimestamp, reconnectLink } from './createDevicePair';

test('Undo on the watch removes the event from storage', async () => {
  const { phone, watch } = await createDevicePair();
  await watch.logButton('Intubation');

  await watch.undoLastTap();

  expect(phone.readLabels()).toEqual([[]]);
});

test('a watch event does not replace the lastEntry of the phone', async () => {
  const { phone, watch } = await createDevicePair();
  await phone.logText('Lift off');

  await watch.logButton('Intubation');

  expect(phone.stores.calls.getState().lastEntry.event.label).toBe('Lift off');
});

test.each([
  [
    { amount: 0.5, unit: 'mg', route: 'IV' },
    { amount: 0.5, unit: 'mg', route: 'IV' },
  ],
  [null, { amount: null, unit: null, route: null }],
])('a medication shortcut with the preset %j logs a dose', async (dosePreset, expectedDose) => {
  const { phone, watch } = await createDevicePair({
    drugs: [{ name: 'Atropine' }],
    buttons: [{ label: 'Atro', category: 'medication', drugName: 'Atropine', dosePreset }],
  });

  await watch.logButton('Atro');

  expect(phone.readRecords()[0].events).toMatchObject([
    { type: 'medication', kind: 'dose', label: 'Atropine', ...expectedDose },
  ]);
});

test('a call at the event limit still accepts a watch event', async () => {
  const { phone, watch } = await createDevicePair();
  const { value: event } = await phone.logText('Lift off');
  const events = Array.from({ length: LIMITS.eventsPerCall }, (_, index) => ({
    ...event,
    id: `${index}`,
  }));
  phone.stores.calls
    .getState()
    .updateRecord(event.callId, (record) => accept({ ...record, events }));

  await watch.logButton('Intubation');

  expect(phone.readLabels()[0].at(-1)).toBe('Intubation');
});

test('CPR started on both devices is timed from the earlier start', async () => {
  const { phone, watch, link } = await createDevicePair();
  link.setReachable(false);
  await watch.logCpr('start');
  await advanceTime(4000);
  await phone.logCpr('start');

  await reconnectLink(link);

  const [{ cprSession }] = phone.readRecords();
  expect(cprSession).toMatchObject({ state: 'running', cycleStartedAt: getTimestamp(0) });
  expect(watch.getDisplay().cprSession).toEqual(cprSession);
});
