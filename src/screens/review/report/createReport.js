import { getCallDurationMs } from '../../../domain/calls';
import { getProgress } from '../../../domain/events';
import { createReportFileName } from '../../../domain/review/fileName';
import { formatClockTime, formatUtcOffset, formatWithPattern } from '../../../domain/time';
import { MESSAGES } from '../../../i18n';
import { joinDetails } from '../../../i18n/grammar';
import { createSummarySections } from '../summary/createSummarySections';
import { renderText } from './renderText';
import { renderTimeline } from './renderTimeline';
import { REPORT_STYLES } from './reportStyles';

const TEXT = MESSAGES.review.report;

/** Returns `{ html, fileName }` for the printer service: the summary, then the full timeline. */
export function createReport(record, { nowMs, settings }) {
  const timeFormat = { utcOffsetMinutes: record.call.utcOffsetMinutes, use24h: settings.use24h };
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  ${renderText('title', record.call.label)}
  <style>${REPORT_STYLES}</style>
</head>
<body>
  ${renderHeader(record, nowMs, timeFormat)}
  ${createSummarySections(record, { nowMs, settings }).map(renderSummarySection).join('')}
  ${renderTimeline(record, timeFormat)}
</body>
</html>`;
  return { html, fileName: createReportFileName(record.call) };
}

function renderHeader({ call, events }, nowMs, timeFormat) {
  const formatDateTime = (time) =>
    `${formatWithPattern(time, 'MMM D, YYYY', timeFormat)} ${formatClockTime(time, timeFormat)}`;
  const { documentedCount, eventCount } = getProgress(events);
  const endText = call.endedAt ? formatDateTime(call.endedAt) : MESSAGES.common.callInProgress;

  return `
<header>
  <div class="split">
    ${renderText('b', joinDetails(MESSAGES.common.appName, TEXT.documentType))}
    ${renderText('small', TEXT.formatCreated(formatDateTime(nowMs)))}
  </div>
  ${renderText('h1', call.label)}
  <dl class="split">
    ${renderField(TEXT.started, formatDateTime(call.startedAt))}
    ${renderField(TEXT.ended, endText)}
    ${renderField(TEXT.duration, MESSAGES.common.formatTimeSpan(getCallDurationMs(call, nowMs)))}
    ${renderField(TEXT.timeZone, formatUtcOffset(call.utcOffsetMinutes))}
    ${renderField(TEXT.documented, `${documentedCount}/${eventCount}`)}
  </dl>
  ${renderText('small', TEXT.disclaimer)}
</header>`;
}

function renderField(name, value) {
  return `<div>${renderText('dt', name)}${renderText('dd', value)}</div>`;
}

// The title shares a block with the first row, so that no page ends on a title.
function renderSummarySection({ title, rows }) {
  const [firstRow, ...otherRows] = rows.map(renderSummaryRow);
  return `
<section class="summary">
  <div class="summary-start">${renderText('h2', title)}${firstRow}</div>
  ${otherRows.join('')}
</section>`;
}

function renderSummaryRow({ label, value, details }) {
  return `
<div class="summary-row"><div>
  ${renderText('span', label)}${renderText('b', value)}${renderText('span', joinDetails(...details))}
</div></div>`;
}
