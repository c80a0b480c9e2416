import common from '../common';

test.each([
  [9999, 'just now'],
  [38000, '38 s ago'],
  [119000, '1 min ago'],
  [3600000, '1 h ago'],
  [26 * 3600000 + 360000, '26 h 6 min ago'],
])('formatRelativeTime(%d) returns "%s"', (elapsedMs, expected) => {
  expect(common.formatRelativeTime(elapsedMs)).toBe(expected);
});
