import { formatCount, formatList } from '../grammar';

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
