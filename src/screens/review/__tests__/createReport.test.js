import { DEFAULT_SETTINGS } from '../../../domain/config';
import {
  createButtonEntry,
  createDoseEntry,
  createInfusionEntry,
  createRecord,
} from '../../../domain/review/__tests__/fixtures';
import { createReport } from '../report/createReport';

const MARKUP = '<img src=x>';

function renderHtml(entries, options) {
  const record = createRecord(entries, options);
  const nowMs = Date.parse(record.call.startedAt);
  return createReport(record, { nowMs, settings: DEFAULT_SETTINGS }).html;
}

function renderTimelinePages(eventCount, fields) {
  const entries = Array.from({ length: eventCount }, (_, index) =>
    createButtonEntry(index, `Event ${index}`, fields),
  );
  return renderHtml(entries).split('<section class="timeline">').slice(1);
}

test.each([
  ['call label', [], { label: MARKUP }],
  ['event label', [createButtonEntry(0, MARKUP)], {}],
  ['note', [createButtonEntry(0, 'Vitals', { note: MARKUP })], {}],
  ['drug name', [createDoseEntry(0, MARKUP, 1)], {}],
  ['unit', [createDoseEntry(0, 'Ketamine', 1, { unit: MARKUP })], {}],
  ['route', [createDoseEntry(0, 'Ketamine', 1, { route: MARKUP })], {}],
  ['rate unit', [createInfusionEntry(0, 'infusionStart', 1, { rateUnit: MARKUP })], {}],
])('markup in the %s is escaped', (_field, entries, options) => {
  const html = renderHtml(entries, options);

  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain(MARKUP);
});

test('a call with no events has an empty-timeline message', () => {
  expect(renderHtml([])).toContain('No events were logged in this call.');
});

test('the active call is named as in progress', () => {
  expect(renderHtml([], { durationSeconds: null })).toContain('Call in progress');
});

test('the UTC offset of the call is named', () => {
  expect(renderHtml([], { utcOffsetMinutes: 330 })).toContain('UTC+5:30');
});

test('a deleted event is omitted', () => {
  const html = renderHtml([createButtonEntry(0, 'Intubation', { deleted: true })]);

  expect(html).not.toContain('Intubation');
});

test('the marks of an event are printed', () => {
  const html = renderHtml([createButtonEntry(0, 'IO', { isTimeEdited: true, source: 'watch' })]);

  expect(html).toContain('[Time edited] [From watch]');
});

test('a call across midnight has a date divider', () => {
  const html = renderHtml([createButtonEntry(120, 'IO')], { startedAt: '2026-01-08T23:59-06:00' });

  expect(html).toContain('Friday, Jan 9');
});

test('the timeline pages hold each of 600 events once, in order', () => {
  const labels = renderTimelinePages(600).flatMap((page) => page.match(/Event \d+/g));

  expect(labels).toEqual(Array.from({ length: 600 }, (_, index) => `Event ${index}`));
});

test.each([
  ['the table header', '<th>Time</th>'],
  ['the call label', 'Scene trauma'],
  ['the disclaimer', 'does not replace official patient care documentation'],
])('every timeline page has %s', (_part, expectedText) => {
  const pages = renderTimelinePages(90);

  expect(pages.map((page) => page.includes(expectedText))).toEqual([true, true, true]);
});

test('rows with long notes take more pages', () => {
  const pageCount = renderTimelinePages(100, { note: 'word '.repeat(40) }).length;

  expect(pageCount).toBeGreaterThan(renderTimelinePages(100).length);
});
