import { formatShortTime, formatWithPattern } from '../domain/time';
import { formatCount, joinDetails } from './grammar';

// From this age, a month and day alone could be mistaken for another year's.
const YEAR_THRESHOLD_DAYS = 300;

const formatToChart = (count) => `${count} to chart`;

/** Returns "Today 09:14", "Jan 7, 22:40" or "Jan 7, 2025, 22:40". */
function formatCallStart(startedAt, ageInDays, timeFormat) {
  const time = formatShortTime(startedAt, timeFormat);
  if (ageInDays === 0) return `Today ${time}`;
  const pattern = ageInDays < YEAR_THRESHOLD_DAYS ? 'MMM D' : 'MMM D, YYYY';
  return `${formatWithPattern(startedAt, pattern, timeFormat)}, ${time}`;
}

export default {
  title: 'History',
  search: 'Search by label',
  sectionTitles: { active: 'In progress', unreadable: 'Needs attention' },
  formatMonth: (entry) => formatWithPattern(entry.startedAt, 'MMMM YYYY', entry),
  formatCallStart,
  formatEventCount: (count) => formatCount(count, 'event'),
  formatProgress: ({ documentedCount, eventCount }) => `${documentedCount}/${eventCount}`,
  formatSpokenProgress: ({ documentedCount, eventCount }) =>
    `${documentedCount} of ${eventCount} documented`,
  formatToChart,
  formatTotals: (callCount, undocumentedCount) =>
    joinDetails(
      formatCount(callCount, 'call'),
      undocumentedCount > 0 && formatToChart(undocumentedCount),
    ),
  active: 'Active',
  loading: 'Loading older calls…',
  retry: 'Retry',
  emptyTitle: 'No calls yet',
  emptyMessage: 'Start a call from Home and it is listed here.',
  noMatchTitle: 'No matching calls',
  formatNoMatch: (query) => `No call has “${query}” in its label.`,
  showAllCalls: 'Show all calls',
  deleteCall: 'Delete call',
  formatDeleteTitle: (label) => `Delete “${label}”?`,
  deleteMessage: 'The call and its events are removed from this device. This cannot be undone.',
  formatUndocumentedWarning: (count) =>
    `${formatCount(count, 'event is', 'events are')} not marked documented yet.`,
};
