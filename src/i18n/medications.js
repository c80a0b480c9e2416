import { isDoseKind } from '../domain/medications/drafts';
import {
  formatAmounts,
  formatDose,
  formatQuantity,
  formatRate,
  formatRateChange,
} from '../domain/medications/format';
import eventEntry from './eventEntry';
import { formatCount, formatRepeatCount, joinDetails } from './grammar';

const AMOUNT_NOT_ENTERED = 'Amount not entered';
const ALREADY_RUNNING = 'Already running';

const KIND_LABELS = {
  dose: 'Dose',
  bolus: 'Bolus',
  infusionStart: 'Start infusion',
  titrate: 'Titrate',
  infusionStop: 'Stop',
};

const EVENT_TITLES = {
  ...KIND_LABELS,
  infusionStart: 'Infusion started',
  infusionStop: 'Infusion stopped',
};

const SAVE_VERBS = { log: 'Log', add: 'Add', edit: 'Save' };
const KIND_QUALIFIERS = { bolus: 'bolus', infusionStart: 'infusion', infusionStop: 'stopped' };
const FIELD_NAMES = { unit: 'unit', rateUnit: 'rate unit', route: 'route' };

/** Returns the dose or rate of event, or null for a stop. */
function describeValues(event, previousRateEvent) {
  if (event.kind === 'infusionStop') return null;
  if (isDoseKind(event.kind)) return event.amount === null ? AMOUNT_NOT_ENTERED : formatDose(event);
  if (event.kind === 'titrate' && previousRateEvent)
    return formatRateChange(previousRateEvent, event);
  return [formatRate(event), event.route].filter(Boolean).join(' ');
}

function isAlreadyRunning(event) {
  return event.kind === 'infusionStart' && event.isPriorToCare;
}

/** Returns the text that precedes the relative time of the last rate event. */
function describeLastChange({ rateEvents, lastRateEvent }) {
  const previous = rateEvents.at(-2);
  if (previous?.rateUnit === lastRateEvent.rateUnit) {
    return `${formatQuantity(previous.rate)} → ${formatQuantity(lastRateEvent.rate)} ·`;
  }
  if (previous) return `${formatRateChange(previous, lastRateEvent)} ·`;
  if (lastRateEvent.kind === 'titrate') return 'Titrated';
  return lastRateEvent.isPriorToCare ? `${ALREADY_RUNNING} ·` : 'Started';
}

export default {
  kinds: KIND_LABELS,
  fields: { amount: 'Amount', rate: 'Rate', unit: 'Unit', rateUnit: 'Rate unit', route: 'Route' },
  amountNotEntered: AMOUNT_NOT_ENTERED,
  alreadyRunning: ALREADY_RUNNING,
  epinephrine: 'Epinephrine',
  getPriorToCareLabel: (kind) =>
    kind === 'infusionStart' ? ALREADY_RUNNING : eventEntry.priorToCare,
  formatDrugCount: (count) => (count === 0 ? 'None yet' : formatCount(count, 'medication')),

  describeEvent(event, previousRateEvent) {
    const title = isAlreadyRunning(event) ? ALREADY_RUNNING : EVENT_TITLES[event.kind];
    return joinDetails(title, describeValues(event, previousRateEvent));
  },

  describeEventBriefly(event, previousRateEvent) {
    if (event.kind === 'infusionStop') return 'stopped';
    const values = describeValues(event, previousRateEvent);
    if (event.kind !== 'infusionStart') return values;
    return `${isAlreadyRunning(event) ? 'running' : 'started'} ${values}`;
  },

  describeLastChange,

  describeTotal({ amounts, missingAmountCount }) {
    if (amounts.length === 0) return AMOUNT_NOT_ENTERED;
    const total = formatAmounts(amounts);
    return missingAmountCount > 0 ? `${total} + ${missingAmountCount} without amount` : total;
  },

  tab: {
    runningInfusions: 'Running infusions',
    stoppedInfusions: 'Stopped infusions',
    givenThisCall: 'Given this call',
    logMedication: 'Log medication',
    emptyTitle: 'No medications logged',
    emptyMessage: 'Doses and running infusions appear here, ready to repeat, titrate or stop.',
    restart: 'Restart',
    repeat: 'Repeat',
    logDose: 'Log dose',
    enterAmount: 'Enter amount',
    formatRepeatedTotal: (doseCount, total, isComplete) =>
      joinDetails(formatRepeatCount(doseCount), isComplete ? `${total} total` : total),
    formatLastRate: (rate) => `Was ${rate}`,
    formatPriorTotal: (total) => `${eventEntry.priorToCare}: ${total}`,
  },

  sheet: {
    kind: 'Kind of entry',
    timeAndNote: 'Time and note',
    next: 'Next',
    stopTitle: 'Stop this infusion',
    fromEarlierCall: 'From an earlier call',
    fromPreset: 'This button’s one-tap dose',
    notRunning: 'Not running at this time',
    formatDrugControl: (name) => `${name}, change medication`,
    formatTimeControl: (time) => `${time}, time and note`,
    formatLastGiven: (time) => `Last given ${time}`,
    formatLastRate: (time) => `Last rate, set ${time}`,
    formatRunning: (rate, time) => `Running at ${rate} since ${time}`,
    formatStep: (delta) => `${delta < 0 ? '−' : '+'}${formatQuantity(Math.abs(delta))}`,
    formatAtTime: (time) => `At ${time}`,

    /** values is undefined while the entry is incomplete. */
    formatSaveLabel({ mode, drugName, values, previousRateEvent }) {
      const details = values
        ? [KIND_QUALIFIERS[values.kind], describeValues(values, previousRateEvent)]
        : [];
      return [SAVE_VERBS[mode], drugName, ...details].filter(Boolean).join(' ');
    },
  },

  choices: {
    more: 'More…',
    none: 'None',
    use: 'Use',
    formatMore: (field) => `More… ${FIELD_NAMES[field]}s`,
    formatOther: (field) => `Other ${FIELD_NAMES[field]}`,
    formatUse: (choice) => `Use ${choice}`,
  },

  picker: {
    title: 'Choose medication',
    search: 'Search medications',
    thisCall: 'This call',
    yourList: 'Your list',
    common: 'Add from common medications',
    deleted: 'No longer in your list',
    formatNoMatch: (query) => `No medication matches “${query}”.`,
    formatAdd: (name) => `Add ${name}`,
    formatSuggestion: (name) =>
      `${name} is not in your list. Add it, or choose it if it has another name. Your choice is kept for next time.`,
  },

  preset: { confirm: 'Use this dose', remove: 'Remove' },

  list: {
    title: 'Medication list',
    add: 'Add medication',
    pickCommon: 'Pick from common medications',
    emptyTitle: 'No medications yet',
    emptyMessage: 'Add the medications you carry, so a dose takes only a few taps on a call.',
    commonTitle: 'Common medications',
    commonSubtitle: 'Names and units only. You can edit both.',
    formatAddCount: (count) =>
      count === 0 ? 'Add medications' : `Add ${formatCount(count, 'medication')}`,
  },

  editor: {
    newTitle: 'New medication',
    editTitle: 'Edit medication',
    name: 'Name',
    defaultUnit: 'Default unit',
    defaultRateUnit: 'Default rate unit',
    optional: 'Optional',
    isEpinephrine: 'Use for Epinephrine in CPR',
    delete: 'Delete medication',
    formatDeleteTitle: (name) => `Delete ${name}?`,
    deleteMessage:
      'Logged entries are kept, and a running infusion can still be titrated and stopped.',
    formatShortcutNotice: (count) =>
      `${formatCount(count, 'shortcut button')} will log a plain event, without a dose.`,
  },

  errors: {
    quantityRequired: ({ field }) => `Enter the ${field}.`,
    quantityNegative: ({ field }) => `The ${field} cannot be negative.`,
    quantityZero: ({ field }) =>
      field === 'rate'
        ? 'A rate cannot be 0. To end an infusion, use Stop.'
        : 'The amount must be more than 0.',
    quantityTooLarge: ({ field, max }) =>
      `The ${field} cannot be more than ${formatQuantity(max)}.`,
    quantityTooPrecise: ({ maxDecimalPlaces }) => `Use at most ${maxDecimalPlaces} decimal places.`,
    quantityAmbiguous: ({ input, candidates }) =>
      `“${input}” could mean ${candidates[0]} or ${candidates[1]}. Enter it without the comma.`,
    quantityExtraSeparator: () => 'Use only one decimal point.',
    quantityNotNumeric: () => 'Use only digits and a decimal point. Choose the unit below.',
    choiceRequired: ({ field }) => `Choose a ${FIELD_NAMES[field]}.`,
    choiceTooLong: ({ field, maxLength }) =>
      `A ${FIELD_NAMES[field]} can have at most ${maxLength} characters.`,
    unitStartsWithNumber: () => 'Enter the unit alone, without a number.',
    infusionNotRunning: ({ drugName, kind }) =>
      `That would put a ${kind === 'titrate' ? 'titration' : 'stop'} at a time when ${drugName} is not running.`,
    infusionAlreadyRunning: ({ drugName }) =>
      `${drugName} is already running at that time. Use Titrate to change its rate.`,
    drugNameTaken: ({ name }) => `${name} is already in your list.`,
    drugNotFound: () => 'This medication is no longer in your list.',
    drugLimitReached: ({ maxCount }) =>
      `Your list can hold ${maxCount} medications. Delete one to add another.`,
  },
};
