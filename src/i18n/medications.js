import { isDoseKind } from '../domain/medications/drafts';
import {
  formatAmounts,
  formatDose,
  formatQuantity,
  formatRate,
  formatRateChange,
} from '../domain/medications/format';
import { formatCount } from './grammar';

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

export default {
  kinds: KIND_LABELS,
  drugCount: (count) => formatCount(count, 'medication'),

  describeEvent(event, previousRateEvent) {
    const title = isAlreadyRunning(event) ? ALREADY_RUNNING : EVENT_TITLES[event.kind];
    return [title, describeValues(event, previousRateEvent)].filter(Boolean).join(' · ');
  },

  describeEventBriefly(event, previousRateEvent) {
    if (event.kind === 'infusionStop') return 'Stopped';
    const values = describeValues(event, previousRateEvent);
    if (event.kind !== 'infusionStart') return values;
    return `${isAlreadyRunning(event) ? ALREADY_RUNNING : 'Started'} ${values}`;
  },

  describeTotal({ amounts, missingAmountCount }) {
    if (amounts.length === 0) return AMOUNT_NOT_ENTERED;
    const total = formatAmounts(amounts);
    return missingAmountCount > 0 ? `${total} + ${missingAmountCount} without amount` : total;
  },

  errors: {
    quantityRequired: ({ field }) => `Enter the ${field}.`,
    quantityNegative: ({ field }) => `The ${field} cannot be negative.`,
    quantityZero: ({ field }) =>
      field === 'rate'
        ? 'The rate must be more than 0. To end an infusion, use Stop.'
        : 'The amount must be more than 0.',
    quantityTooLarge: ({ field, max }) =>
      `The ${field} cannot be more than ${formatQuantity(max)}.`,
    quantityTooPrecise: ({ maxDecimalPlaces }) => `Use at most ${maxDecimalPlaces} decimal places.`,
    quantityAmbiguous: ({ input, readings }) =>
      `“${input}” could mean ${readings[0]} or ${readings[1]}. Enter it without the comma.`,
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
    drugLimitReached: ({ limit }) =>
      `Your list can hold ${limit} medications. Delete one to add another.`,
  },
};
