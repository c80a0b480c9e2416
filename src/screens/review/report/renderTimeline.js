import { getTimeline } from '../../../domain/events';
import { createTimelineRows, getEventMarks } from '../../../domain/review/timelineRows';
import { formatClockTime, formatUtcOffset, formatWithPattern } from '../../../domain/time';
import { MESSAGES } from '../../../i18n';
import { joinDetails } from '../../../i18n/grammar';
import { describeEventValues, formatDividerDate, formatEventOffset } from '../reviewText';
import { paginateRows } from './paginateRows';
import { renderText } from './renderText';

const TEXT = MESSAGES.review.report;

/** Returns the HTML of the full timeline. Each page names its call, in case the pages separate. */
export function renderTimeline(record, timeFormat) {
  const timelineRows = createTimelineRows(record.call, getTimeline(record.events));
  if (timelineRows.length === 0) return `<section>${renderText('p', TEXT.noEvents)}</section>`;

  const pages = paginateRows(timelineRows.map((row) => formatRow(row, record, timeFormat)));
  const callName = joinDetails(
    record.call.label,
    TEXT.formatStartDate(formatWithPattern(record.call.startedAt, 'MMM D, YYYY', timeFormat)),
    formatUtcOffset(timeFormat.utcOffsetMinutes),
  );
  return pages
    .map((rows, index) =>
      renderPage(TEXT.formatTimelineTitle(index + 1, pages.length), callName, rows),
    )
    .join('');
}

function formatRow({ event, hasDateDivider }, { call, events }, timeFormat) {
  const marks = getEventMarks(events, event).map((mark) => `[${MESSAGES.review.marks[mark]}]`);
  return {
    dividerDate: hasDateDivider ? formatDividerDate(event, timeFormat) : null,
    time: formatClockTime(event.occurredAt, timeFormat),
    offset: formatEventOffset(call, event),
    label: event.label,
    details: joinDetails(describeEventValues(events, event), event.note),
    marks: marks.join(' '),
    isDocumented: event.documented,
  };
}

function renderPage(title, callName, rows) {
  return `
<section class="timeline">
  <div class="split">${renderText('h2', title)}${renderText('small', callName)}</div>
  <table>
    <thead><tr>${TEXT.columns.map((column) => renderText('th', column)).join('')}</tr></thead>
    <tbody>${rows.map(renderRow).join('')}</tbody>
  </table>
  <footer>${renderText('small', TEXT.disclaimer)}</footer>
</section>`;
}

function renderRow({ dividerDate, time, offset, label, details, marks, isDocumented }) {
  return `${dividerDate ? renderDateDivider(dividerDate) : ''}
<tr>
  ${renderText('td', time)}
  ${renderText('td', offset)}
  <td>${renderText('b', label)}</td>
  <td>${renderText('span', details)} ${renderText('i', marks)}</td>
  ${isDocumented ? renderText('td', TEXT.yes) : '<td><div class="checkbox"></div></td>'}
</tr>`;
}

function renderDateDivider(date) {
  return `<tr class="date-divider"><td colspan="5">${renderText('b', date)}</td></tr>`;
}
