import { groupEntries, searchEntries } from '../callSections';

const createEntry = (startedAt, fields) => ({
  startedAt,
  status: 'ended',
  utcOffsetMinutes: 0,
  ...fields,
});

const getSectionSizes = (entries) =>
  groupEntries(entries).map(({ key, data }) => [key, data.length]);

test.each([
  ['  TRAUMA ', ['Scene trauma']],
  ['montreal', ['Montréal (2)']],
  ['scène', ['Scene trauma']],
  ['(2', ['Montréal (2)']],
  ['.*', []],
  [' ', ['Scene trauma', 'Montréal (2)']],
])('searchEntries matches the query %p with %j', (query, expectedLabels) => {
  const entries = [{ label: 'Scene trauma' }, { label: 'Montréal (2)' }];

  expect(searchEntries(entries, query).map((entry) => entry.label)).toEqual(expectedLabels);
});

describe('groupEntries', () => {
  test('separates the same month of different years', () => {
    const entries = [createEntry('2027-01-09T10:00Z'), createEntry('2026-01-09T10:00Z')];

    expect(getSectionSizes(entries)).toEqual([
      ['2027-1', 1],
      ['2026-1', 1],
    ]);
  });

  test('keeps one section a month when UTC offsets interleave two months', () => {
    const entries = [
      createEntry('2027-02-01T03:00Z', { utcOffsetMinutes: -360 }),
      createEntry('2027-02-01T01:00Z'),
      createEntry('2027-01-31T20:00Z'),
    ];

    expect(getSectionSizes(entries)).toEqual([
      ['2027-1', 2],
      ['2027-2', 1],
    ]);
  });

  test('gives active and unreadable calls their own sections', () => {
    const entries = [
      createEntry('2027-01-09T10:00Z', { status: 'active' }),
      createEntry(null, { isUnreadable: true }),
    ];

    expect(getSectionSizes(entries)).toEqual([
      ['active', 1],
      ['unreadable', 1],
    ]);
  });
});
