import common from '../common';
import { formatCount, formatList } from '../grammar';

test.each([
  [9999, 'just now'],
  [38000, '38 s ago'],
  [119000, '1 min ago'],
  [3600000, '1 h ago'],
  [26 * 3600000 + 360000, '26 h 6 min ago'],
])('formatRelativeTime(%d) returns "%s"', (elapsedMs, expected) => {
  expect(common.formatRelativeTime(elapsedMs)).toBe(expected);
});

test.each([
  [1, '1 event'],
  [1500, '1,500 events'],
])('formatCount(%d) returns "%s"', (count, expected) => {
  expect(formatCount(count, 'event')).toBe(expected);
});

test.each([
  [['CPR'], 'CPR'],
  [['CPR', 'Propofol', 'Heparin'], 'CPR, Propofol and Heparin'],
])('formatList(%j) returns "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
