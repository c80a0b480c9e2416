import * as fc from 'fast-check';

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

const selectItem = (items, seed) => items[seed % items.length];

/** The model records what the users did; it knows nothing of the protocol. */
export function createModel() {
  return { taps: [], merges: [], isPhoneStorageFaulty: false, labelCount: 0 };
}

function recordWatchTap({ model }, { value: operation }, details) {
  if (!operation) return;
  const { eventId, occurredAt } = operation;
  model.taps.push({ eventId, occurredAt, source: 'watch', ...details });
}

async function tapWatchButton(run, seed) {
  const { buttons, call } = run.watch.getDisplay();
  if (!call || buttons.length === 0) return run.watch.startCall();
  const { label } = selectItem(buttons, seed);
  const occurredAt = new Date(run.watch.clock.getNowMs()).toISOString();
  recordWatchTap(run, await run.watch.logButton(label), { callId: call.id, occurredAt });
}

async function tapWatchCpr(run, seed) {
  const { call, cprSession } = run.watch.getDisplay();
  if (!call) return run.watch.startCall();
  const primaryAction = getPrimaryAction(cprSession.state);
  const action = selectItem([primaryAction, primaryAction, 'pulseCheck', 'shock', 'rosc'], seed);
  recordWatchTap(run, await run.watch.logCpr(action), { callId: call.id });
}

async function undoWatchTap({ watch, model }) {
  const { error } = await watch.undoLastTap();
  if (!error) model.taps.findLast((tap) => tap.source === 'watch').isUndone = true;
}

async function tapPhone({ phone, model }, seed) {
  const action = selectItem([null, null, 'start', 'pause'], seed);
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

async function startCallsApart({ phone, watch, link }, seed) {
  await phone.endCall();
  link.setReachable(false);
  for (const device of seed % 2 === 0 ? [phone, watch] : [watch, phone]) {
    await device.startCall();
    await advanceTime(1000);
  }
}

async function deleteCall({ phone, model }, seed) {
  const entry = selectItem(phone.stores.history.getState().entries, seed);
  if (!entry) return;
  const { value: record } = await phone.stores.history.getState().readRecord(entry.id);
  for (const tap of model.taps) {
    tap.isOptional ||= record.events.some((event) => event.id === tap.eventId);
  }
  await phone.deleteCall(entry.id);
}

async function answerNotice({ phone, model }, seed) {
  const [notice] = phone.getNotices();
  if (!notice) return;
  if (notice.type === 'lateEvents' || seed % 5 === 0) return phone.dismissNotice(notice);
  if (notice.type === 'parallelCall' && seed % 2 === 0) {
    await phone.endCall();
    return phone.activateWatchCall();
  }

  const endedIds = phone.stores.history.getState().entries.map((entry) => entry.id);
  const otherIds = [phone.getActiveCallId(), ...endedIds].filter(
    (id) => id && id !== notice.callId,
  );
  const targetId = notice.phoneCallId ?? selectItem(otherIds, seed);
  if (!targetId) return;
  model.merges.push({ sourceId: notice.callId, targetId });
  await phone.mergeCalls(notice.callId, targetId);
}

function editLayout({ phone, model }, seed) {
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
    selectItem(edits, seed)();
  });
}

function toggleReachability({ link }) {
  link.setReachable(!link.phone.isReachable());
}

function changeLinkFaults({ link }, seed) {
  link.setFaults(selectItem(LINK_FAULTS, seed));
  if (seed % 3 > 0) link.releaseHeldMessages((deliveries) => deliveries.reverse());
}

function failPhoneWrites({ phone, model }, seed) {
  model.isPhoneStorageFaulty = true;
  if (seed % 3 === 0) phone.storage.setWritesFailing(true);
  else phone.storage.killAfterWrites(seed % 7);
}

function restartPhone({ phone, model }) {
  model.isPhoneStorageFaulty = false;
  return phone.launch();
}

function restartWatch({ watch }, seed) {
  const canReinstall = watch.getDisplay().pendingCount === 0;
  return canReinstall && seed % 3 === 0 ? watch.reinstall() : watch.launch();
}

function shiftClock({ phone, watch }, seed) {
  const { clock } = seed % 3 === 0 ? watch : phone;
  clock.shiftTime(selectItem(CLOCK_SHIFTS_MS, seed));
}

const reconnect = ({ link }) => link.setReachable(true);
const retryPhoneSave = ({ phone }) => phone.retrySave();
const toggleWatchWrites = ({ watch }, seed) => watch.storage.setWritesFailing(seed % 3 === 0);
const passTime = (run, seed) => advanceTime(selectItem([300, 1000, 4000, 20_000, 130_000], seed));

const WEIGHTED_COMMANDS = [
  [8, tapWatchButton],
  [4, tapWatchCpr],
  [3, undoWatchTap],
  [2, tapPhone],
  [3, togglePhoneCall],
  [2, startCallsApart],
  [1, deleteCall],
  [4, answerNotice],
  [2, editLayout],
  [2, toggleReachability],
  [3, reconnect],
  [3, changeLinkFaults],
  [1, failPhoneWrites],
  [1, retryPhoneSave],
  [1, toggleWatchWrites],
  [2, restartPhone],
  [2, restartWatch],
  [1, shiftClock],
  [5, passTime],
];

const stepArbitrary = fc.record({
  command: fc.oneof(
    ...WEIGHTED_COMMANDS.map(([weight, command]) => ({
      weight,
      arbitrary: fc.constant(command.name),
    })),
  ),
  seed: fc.nat(1000),
});

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });

export async function runStep(run, { command, seed }) {
  const [, runCommand] = WEIGHTED_COMMANDS.find(([, { name }]) => name === command);
  await runCommand(run, seed);
  await advanceTime(100);
}
