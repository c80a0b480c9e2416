import { summarizeCall } from '../../../domain/review/summary';
import {
  DAY_MS,
  formatClockTime,
  formatShortTime,
  formatWithPattern,
  getElapsedMs,
} from '../../../domain/time';
import { MESSAGES } from '../../../i18n';
import {
  createArrestRows,
  createGroupRow,
  createInfusionRow,
  createTotalRows,
} from './summaryRows';

const TEXT = MESSAGES.review.summary;

const SECTION_NAMES_BY_CATEGORY = {
  medication: 'medications',
  procedure: 'procedures',
  intervention: 'procedures',
  event: 'otherEvents',
  cpr: 'otherEvents',
};

/**
 * Returns the text of the summary, for both the Summary tab and the PDF: the non-empty sections
 * `{ name, title, rows }`, where a row is `{ label, details, value }` and details a list of lines.
 */
export function createSummarySections(record, { nowMs, settings }) {
  const { epinephrineDrugId, use24h } = settings;
  const summary = summarizeCall(record, { nowMs, epinephrineDrugId });
  const context = createRowContext(record, use24h);

  function createSection(name, rows = []) {
    const groups = summary.eventGroups.filter((group) => getSectionName(group) === name);
    const groupRows = groups.map((group) => createGroupRow(group, context));
    return { name, title: TEXT[name], rows: [...rows, ...groupRows] };
  }

  const infusionRows = summary.infusions.map((infusion) => createInfusionRow(infusion, context));
  return [
    createSection('infusions', infusionRows),
    createSection('medications', createTotalRows(summary.doseTotals, 'given', context)),
    ...summary.arrests.map((arrest) => createArrestSection(arrest, context)),
    createSection('procedures'),
    createSection('priorToCare', createTotalRows(summary.doseTotals, 'priorToCare', context)),
    createSection('otherEvents'),
  ].filter((section) => section.rows.length > 0);
}

// The only grouped event of type 'medication' is a stop whose infusion was deleted.
function getSectionName({ type, category, isPriorToCare }) {
  if (isPriorToCare) return 'priorToCare';
  return type === 'medication' ? 'infusions' : SECTION_NAMES_BY_CATEGORY[category];
}

function createArrestSection(arrest, context) {
  const { startedAt, endedAt } = arrest;
  const { formatMinute } = context;
  const title = TEXT.formatArrestTitle(formatMinute(startedAt), endedAt && formatMinute(endedAt));
  return { name: 'arrest', title, rows: createArrestRows(arrest, context) };
}

function createRowContext({ call, events }, use24h) {
  const timeFormat = { utcOffsetMinutes: call.utcOffsetMinutes, use24h };

  // Within the first 24 h of a call, a clock time is unambiguous without its date.
  const getDatePrefix = (time) =>
    getElapsedMs(call.startedAt, time) < DAY_MS ? '' : formatWithPattern(time, 'MMM D, ', call);

  return {
    callEvents: events,
    isActive: call.status === 'active',
    formatMinute: (time) => getDatePrefix(time) + formatShortTime(time, timeFormat),
    formatSecond: (time) => getDatePrefix(time) + formatClockTime(time, timeFormat),
  };
}
