import { accept, reject } from '../result';
import { countCharacters, normalizeText } from '../text';

export const MAX_UNIT_LENGTH = 20;

/** The built-in values of each MedicationEvent field that also accepts the user's own text. */
export const STANDARD_CHOICES = {
  unit: ['mcg', 'mg', 'g', 'mL', 'units', 'mEq', 'mmol', 'L', 'mcg/kg', 'mg/kg', 'mL/kg', 'puffs'],
  rateUnit: [
    'mcg/min',
    'mcg/kg/min',
    'mL/hr',
    'mcg/hr',
    'mcg/kg/hr',
    'mg/min',
    'mg/hr',
    'mg/kg/hr',
    'g/hr',
    'units/min',
    'units/hr',
    'units/kg/hr',
    'milliunits/min',
    'mEq/hr',
  ],
  route: [
    'IV',
    'IO',
    'IM',
    'Intranasal',
    'Oral',
    'Sublingual',
    'Subcut',
    'Nebulized',
    'Inhaled',
    'Endotracheal',
    'Rectal',
    'Topical',
  ],
};

// Keys are lowercase. They cover the abbreviations that ISMP lists as error-prone.
const UNIT_SPELLINGS = createSpellingMap({
  mcg: ['ug', '\u00b5g', '\u03bcg'],
  mg: [],
  g: ['gm'],
  kg: [],
  mL: ['cc'],
  L: [],
  units: ['u', 'iu', 'unit'],
  mEq: [],
  mmol: [],
  min: [],
  hr: ['h'],
});

const ROUTE_SPELLINGS = createSpellingMap({
  ...Object.fromEntries(STANDARD_CHOICES.route.map((route) => [route, []])),
  Intranasal: ['in'],
  Subcut: ['sc', 'sq', 'subq', 'sub q'],
});

/**
 * Parses a typed value of field ('unit', 'rateUnit' or 'route'). A known abbreviation gets its
 * standard spelling, so that "cc" and "mL" share one total. Other text is kept as typed.
 */
export function parseChoice(text, field) {
  const input = normalizeText(text);
  if (input === '') return reject('choiceRequired', { field });
  // A unit follows the number, so "50" with the unit "5 mg" would read as another dose.
  if (field !== 'route' && /^[\d.,]/.test(input)) return reject('unitStartsWithNumber');

  const choice =
    field === 'route' ? normalizeSpelling(input, ROUTE_SPELLINGS) : normalizeUnit(input);
  if (countCharacters(choice) > MAX_UNIT_LENGTH) {
    return reject('choiceTooLong', { field, maxLength: MAX_UNIT_LENGTH });
  }
  return accept(choice);
}

function normalizeUnit(unit) {
  return unit
    .split('/')
    .map((term) => normalizeSpelling(term.trim(), UNIT_SPELLINGS))
    .join('/');
}

function normalizeSpelling(text, spellings) {
  return spellings.get(text.toLowerCase()) ?? text;
}

function createSpellingMap(variantsBySpelling) {
  return new Map(
    Object.entries(variantsBySpelling).flatMap(([spelling, variants]) =>
      [spelling.toLowerCase(), ...variants].map((variant) => [variant, spelling]),
    ),
  );
}
