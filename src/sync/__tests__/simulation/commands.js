import * as fc from 'fast-check';

import { selectItem } from '../../../../dev/testing/selectItem';
import { getActiveLayout } from '../../../domain/config';
import { getPrimaryAction } from '../../../domain/cpr/actions';
import { advanceTime } from '../createDevicePair';

// A command receives the run `{ phone, watch, link, model }` and a random non-negative integer.

const LINK_FAULTS = [
  {},
  {},
  { isRefusing: true },
  { isDropping: true },
  { isDuplicating: true },
  { delayMs: 2500 },
  { isHolding: true, isDuplicating: true },
];
const CLOCK_SHIFTS_MS = [-3_600_000, -5000, 5000, 600_000];

/** The model records user actions and is independent of the protocol. */
export function createModel() {
  return { taps: [], merges: [], isPhoneStorageFaulty: false, labelCount: 0 };
}

function recordWatchTap({ model }, { value: operation }, details) {
  if (!operation) return;
  const { eventId, occurredAt } = operation;
  model.taps.push({ eventId, occurredAt, source: 'watch', ...details });
}

async function tapWatchButton(run, selector) {
  const { buttons, call } = run.watch.getDisplay();
  if (!call || buttons.length === 0) return run.watch.startCall();
  const { label } = selectItem(buttons, selector);
  const occurredAt = new Date(run.watch.clock.getNowMs()).toISOString();
  recordWatchTap(run, await run.watch.logButton(label), { callId: call.id, occurredAt });
}

async function tapWatchCpr(run, selector) {
  const { call, cprSession } = run.watch.getDisplay();
  if (!call) return run.watch.startCall();
  const primaryAction = getPrimaryAction(cprSession.state);
  const action = selectItem(
    [primaryAction, primaryAction, 'pulseCheck', 'shock', 'rosc'],
    selector,
  );
  recordWatchTap(run, await run.watch.logCpr(action), { callId: call.id });
}

async function undoWatchTap({ watch, model }) {
  const { error } = await watch.undoLastTap();
  if (!error) model.taps.findLast((tap) => tap.source === 'watch').isUndone = true;
}

async function tapPhone({ phone, model }, selector) {
  const action = selectItem([null, null, 'start', 'pause'], selector);
  const { value: event } = await (action ? phone.logCpr(action) : phone.logText('Lift off'));
  if (!event) return;
  const { id: eventId, callId, occurredAt } = event;
  // The phone shows its blocking error for such a tap, and a kill then loses it.
  const isOptional = model.isPhoneStorageFaulty;
  model.taps.push({ eventId, callId, occurredAt, source: 'phone', isOptional });
}

function togglePhoneCall({ phone }) {
  return phone.getActiveCallId() ? phone.endCall() : phone.startCall();
}

async function startParallelCalls({ phone, watch, link }, selector) {
  await phone.endCall();
  link.setReachable(false);
  for (const device of selector % 2 === 0 ? [phone, watch] : [watch, phone]) {
    await device.startCall();
    await advanceTime(1000);
  }
}

async function deleteCall({ phone, model }, selector) {
  const entry = selectItem(phone.stores.history.getState().entries, selector);
  if (!entry) return;
  const { value: record } = await phone.stores.history.getState().readRecord(entry.id);
  for (const tap of model.taps) {
    tap.isOptional ||= record.events.some((event) => event.id === tap.eventId);
  }
  await phone.deleteCall(entry.id);
}

async function resolveNotice({ phone, model }, selector) {
  const [notice] = phone.getNotices();
  if (!notice) return;
  if (notice.type === 'lateEvents' || selector % 5 === 0) return phone.dismissNotice(notice);
  if (notice.type === 'parallelCall' && selector % 2 === 0) {
    await phone.endCall();
    return phone.activateWatchCall();
  }

  const endedIds = phone.stores.history.getState().entries.map((entry) => entry.id);
  const otherIds = [phone.getActiveCallId(), ...endedIds].filter(
    (id) => id && id !== notice.callId,
  );
  const targetId = notice.phoneCallId ?? selectItem(otherIds, selector);
  if (!targetId) return;
  model.merges.push({ sourceId: notice.callId, targetId });
  await phone.mergeCalls(notice.callId, targetId);
}

function editLayout({ phone, model }, selector) {
  model.labelCount += 1;
  const label = `Button ${model.labelCount}`;
  return phone.changeConfig((config) => {
    const { id, showOnWatch } = selectItem(config.buttons, model.labelCount);
    const edits = [
      () => config.addButtons(getActiveLayout(config).id, [{ label }]),
      () => config.updateButton(id, { label }),
      () => config.updateButton(id, { showOnWatch: !showOnWatch }),
      () => config.moveButton(id, 0),
      () => config.removeButton(id),
    ];
    selectItem(edits, selector)();
  });
}

function toggleReachability({ link }) {
  link.setReachable(!link.phone.isReachable());
}

function changeLinkFaults({ link }, selector) {
  link.setFaults(selectItem(LINK_FAULTS, selector));
  if (selector % 3 > 0) link.releaseHeldMessages((deliveries) => deliveries.reverse());
}

function failPhoneWrites({ phone, model }, selector) {
  model.isPhoneStorageFaulty = true;
  if (selector % 3 === 0) phone.storage.setWritesFailing(true);
  else phone.storage.killAfterWrites(selector % 7);
}

function restartPhone({ phone, model }) {
  model.isPhoneStorageFaulty = false;
  return phone.launch();
}

function restartWatch({ watch }, selector) {
  const canReinstall = watch.getDisplay().pendingCount === 0;
  return canReinstall && selector % 3 === 0 ? watch.reinstall() : watch.launch();
}

function shiftClock({ phone, watch }, selector) {
  const { clock } = selector % 3 === 0 ? watch : phone;
  clock.shiftTime(selectItem(CLOCK_SHIFTS_MS, selector));
}

const reconnectLink = ({ link }) => link.setReachable(true);
const retryPhoneSave = ({ phone }) => phone.retrySave();
const toggleWatchWrites = ({ watch }, selector) =>
  watch.storage.setWritesFailing(selector % 3 === 0);
const advanceClock = (run, selector) =>
  advanceTime(selectItem([300, 1000, 4000, 20_000, 130_000], selector));

const WEIGHTED_COMMANDS = [
  [8, tapWatchButton],
  [4, tapWatchCpr],
  [3, undoWatchTap],
  [2, tapPhone],
  [3, togglePhoneCall],
  [2, startParallelCalls],
  [1, deleteCall],
  [4, resolveNotice],
  [2, editLayout],
  [2, toggleReachability],
  [3, reconnectLink],
  [3, changeLinkFaults],
  [1, failPhoneWrites],
  [1, retryPhoneSave],
  [1, toggleWatchWrites],
  [2, restartPhone],
  [2, restartWatch],
  [1, shiftClock],
  [5, advanceClock],
];

const stepArbitrary = fc.record({
  command: fc.oneof(
    ...WEIGHTED_COMMANDS.map(([weight, command]) => ({
      weight,
      arbitrary: fc.constant(command.name),
    })),
  ),
  selector: fc.nat(1000),
});

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });

export async function runStep(run, { command, selector }) {
  const [, runCommand] = WEIGHTED_COMMANDS.find(([, { name }]) => name === command);
  await runCommand(run, selector);
  await advanceTime(100);
}
