import * as fc from 'fast-check';

import { selectItem } from '../../../../dev/testing/selectItem';
import { CPR_ACTIONS, createCprDraft } from '../../../domain/cpr/drafts';
import { createButtonDraft } from '../../../domain/events';
import { createMedicationDraft, MEDICATION_KINDS } from '../../../domain/medications/drafts';
import { projectEvent, projectRecord } from './createModel';
import { defineCommand, repeatArbitrary, userText } from './defineCommand';

const BUTTON = { id: 'button', label: 'Intubation', category: 'procedure', color: '#1565C0' };
const DRUG = { id: 'drug', name: 'Norepinephrine' };
const QUANTITIES = { amount: 0.025, unit: 'mg', rate: 4, rateUnit: 'mcg/min', route: 'IV' };
const CPR_VALUES = { joules: 200, rhythm: 'VF', cycleSeconds: 120 };

const draft = fc.oneof(
  fc.constant(createButtonDraft(BUTTON)),
  userText.map((label) => ({ type: 'freeText', category: 'event', label })),
  fc
    .constantFrom(...MEDICATION_KINDS)
    .map((kind) => createMedicationDraft(DRUG, { kind, ...QUANTITIES })),
  fc
    .constantFrom(...CPR_ACTIONS.filter((action) => action !== 'cycleEnd'))
    .map((action) => createCprDraft(action, CPR_VALUES)),
);
const offsetMs = fc.nat({ max: 2000 });

/** For an action on the call that Review shows, or else on the active call. */
function defineCallCommand(name, argArbitraries, run) {
  return defineCommand(name, argArbitraries, (context, ...args) => {
    const callId = context.system.openCallId ?? context.app.calls.activeCallId;
    const call = context.model.getState().calls[callId];
    if (call) run({ ...context, call }, ...args);
  });
}

function defineEventCommand(name, argArbitraries, run) {
  return defineCallCommand(name, [fc.nat(), ...argArbitraries], (context, selector, ...args) => {
    const event = selectItem(context.call.events, selector);
    if (event) run({ ...context, event }, ...args);
  });
}

function startCall({ model, app }) {
  const callId = app.calls.startCall();
  if (!model.getState().calls[callId]) {
    model.updateCall(callId, projectRecord(app.calls.records[callId]));
  }
  return callId;
}

function closeReview({ system, app }) {
  app.calls.closeCall(system.openCallId);
  system.openCallId = null;
}

function appendToModel(model, { value: event }) {
  if (event) model.updateEvents(event.callId, (events) => [...events, projectEvent(event)]);
}

function removeFromModel(model, { callId, id }) {
  model.updateEvents(callId, (events) => events.filter((event) => event.id !== id));
}

function omitCall(model, callId) {
  return Object.fromEntries(Object.entries(model.getState().calls).filter(([id]) => id !== callId));
}

const logEvent = defineCommand('logEvent', [draft], ({ model, app }, eventDraft) => {
  startCall({ model, app });
  app.services.clock.shiftTime(1000);
  appendToModel(model, app.calls.logEvent(eventDraft, app.services.clock.getNowMs()));
});

const endCall = defineCommand('endCall', [], ({ model, app }) => {
  const { value: record } = app.calls.endCall();
  if (record) model.updateCall(record.call.id, { status: 'ended', endedAt: record.call.endedAt });
});

const openReview = defineCommand('openReview', [fc.nat()], async (context, selector) => {
  const call = selectItem(Object.values(context.model.getState().calls), selector);
  if (!call) return;
  closeReview(context);
  const { value: record } = await context.app.calls.openCall(call.id);
  expect(projectRecord(record)).toEqual(call);
  context.system.openCallId = call.id;
});

const mergeCalls = defineCommand('mergeCalls', [fc.nat()], async ({ model, app }, selector) => {
  const calls = Object.values(model.getState().calls);
  if (calls.length < 2) return;
  const source = selectItem(calls, selector);
  const target = selectItem(calls, selector + 1);
  const { value: record } = await app.sync.mergeCalls(source.id, target.id);
  if (!record) return;

  const mergedCall = projectRecord(record);
  const listIds = (events) => events.map((event) => event.id).sort();
  expect(listIds(mergedCall.events)).toEqual(listIds([...source.events, ...target.events]));
  model.setState({ calls: { ...omitCall(model, source.id), [target.id]: mergedCall } });
});

export const CALL_COMMANDS = [
  mergeCalls,
  ...repeatArbitrary(8, logEvent),
  ...repeatArbitrary(2, endCall),
  ...repeatArbitrary(2, openReview),
  defineCommand('startCall', [], startCall),
  defineCommand('closeReview', [], closeReview),

  defineCommand('undo', [], ({ model, app }) => {
    const { lastEntry } = app.calls;
    if (!app.calls.undoLastEvent().error) removeFromModel(model, lastEntry.event);
  }),

  defineCommand('deleteCall', [fc.nat()], ({ model, app }, selector) => {
    const entry = selectItem(app.history.entries, selector);
    if (!entry) return;
    expect(app.calls.deleteCall(entry.id).error).toBeUndefined();
    model.setState({ calls: omitCall(model, entry.id) });
  }),

  defineCallCommand('renameCall', [userText], ({ model, app, call }, text) => {
    const { value: record } = app.calls.renameCall(call.id, text);
    if (record) model.updateCall(call.id, { label: record.call.label });
  }),

  defineCallCommand('setCallTimes', [offsetMs], ({ model, app, call }, earlierMs) => {
    const { value: record } = app.calls.setCallTimes(call.id, {
      startedAtMs: Date.parse(call.startedAt) - earlierMs,
      endedAtMs: Date.parse(call.endedAt),
    });
    if (record) model.updateCall(call.id, record.call);
  }),

  defineCallCommand('addEvent', [draft, offsetMs], ({ model, app, call }, eventDraft, afterMs) => {
    const occurredAtMs = Date.parse(call.startedAt) + afterMs;
    appendToModel(model, app.calls.addEvent(call.id, eventDraft, occurredAtMs));
  }),

  defineEventCommand('editNote', [userText], ({ model, app, call, event }, note) => {
    expect(app.calls.editEvent(call.id, event.id, { note }).error).toBeUndefined();
    model.updateEvent(call.id, event.id, { note });
  }),

  defineEventCommand('editTime', [offsetMs], ({ model, app, call, event }, afterMs) => {
    const occurredAtMs = Date.parse(call.startedAt) + afterMs;
    const { value: record } = app.calls.editEvent(call.id, event.id, { occurredAtMs });
    const editedEvent = record?.events.find(({ id }) => id === event.id);
    if (editedEvent) model.updateEvent(call.id, event.id, projectEvent(editedEvent));
  }),

  defineEventCommand('setDocumented', [fc.boolean()], ({ model, app, call, event }, documented) => {
    app.calls.setDocumented(call.id, [event.id], documented);
    model.updateEvent(call.id, event.id, { documented });
  }),

  defineEventCommand('deleteEvent', [], ({ model, app, call, event }) => {
    app.calls.deleteEvent(call.id, event.id);
    removeFromModel(model, event);
  }),
];
