import { DEFAULT_SETTINGS } from '../../../domain/config';
import {
  createButtonEntry,
  createCprEntry,
  createDoseEntry,
  createInfusionEntry,
  createRecord,
} from '../../../domain/review/__tests__/fixtures';
import { MINUTE_MS } from '../../../domain/time';
import { createSummarySections } from '../summary/createSummarySections';

/** Returns each section's rows as `[label, value, ...details]`, by title, 10 min into the call. */
function getRowsByTitle(entries, { use24h = true, ...options } = {}) {
  const record = createRecord(entries, options);
  const sections = createSummarySections(record, {
    nowMs: Date.parse(record.call.startedAt) + 10 * MINUTE_MS,
    settings: { ...DEFAULT_SETTINGS, use24h },
  });
  const flattenRow = ({ label, value, details }) => [label, value, ...details];
  return Object.fromEntries(sections.map(({ title, rows }) => [title, rows.map(flattenRow)]));
}

test.each([
  ['dose total', (seconds) => createDoseEntry(seconds, 'Morphine', 2)],
  ['shock count', (seconds) => createCprEntry(seconds, 'shock')],
])('a %s that includes a double tap is marked as a possible duplicate', (_, createEntry) => {
  const entries = [createCprEntry(0, 'start'), createEntry(60), createEntry(61)];

  expect(Object.values(getRowsByTitle(entries)).flat(2)).toContain('Includes a possible duplicate');
});

describe('infusions', () => {
  const titratedInfusion = [
    createInfusionEntry(60, 'infusionStart', 4),
    createInfusionEntry(120, 'titrate', 12),
    createInfusionEntry(180, 'titrate', 8),
  ];

  test('an infusion has its start time and its starting, highest and last rate', () => {
    expect(getRowsByTitle(titratedInfusion).Infusions[0]).toEqual([
      'Norepinephrine',
      '8 mcg/min',
      'Started 09:01 at 4 mcg/min',
      'Highest 12 mcg/min',
      'Running at call end',
    ]);
  });

  test('a stopped infusion has no rate as its value', () => {
    const entries = [...titratedInfusion, createInfusionEntry(240, 'infusionStop')];

    const [, value, ...details] = getRowsByTitle(entries).Infusions[0];

    expect(value).toBe('Stopped');
    expect(details).toContain('Stopped 09:04 at 8 mcg/min');
  });

  test('an infusion of the active call reads "Running"', () => {
    const rows = getRowsByTitle(titratedInfusion, { durationSeconds: null }).Infusions;

    expect(rows[0]).toContain('Running');
  });

  test('an infusion from before our care reads "Already running"', () => {
    const entries = [createInfusionEntry(60, 'infusionStart', 4, { isPriorToCare: true })];

    expect(getRowsByTitle(entries).Infusions[0]).toContain(
      'Already running at 4 mcg/min, noted 09:01',
    );
  });

  test('a titration without a start is not reported as the start', () => {
    const entries = [createInfusionEntry(60, 'titrate', 6)];

    expect(getRowsByTitle(entries).Infusions[0]).toContain('First logged 09:01 at 6 mcg/min');
  });
});

describe('medications', () => {
  test('repeated doses have their total, count and last time', () => {
    const entries = [createDoseEntry(60, 'Epinephrine', 1), createDoseEntry(300, 'Epinephrine', 1)];

    expect(getRowsByTitle(entries)).toEqual({
      'Medications given': [['Epinephrine', '2 mg', 'Total of 2 doses · last 09:05']],
    });
  });

  test('a dose from before our care is totalled apart', () => {
    const entries = [
      createDoseEntry(0, 'Morphine', 4, { isPriorToCare: true }),
      createDoseEntry(60, 'Morphine', 2),
    ];

    expect(getRowsByTitle(entries)).toEqual({
      'Medications given': [['Morphine', '2 mg', '09:01']],
      'Before our care': [['Morphine', '4 mg', 'noted 09:00']],
    });
  });

  test('a dose from before our care shows its note', () => {
    const entries = [createDoseEntry(0, 'Morphine', 4, { isPriorToCare: true, note: 'At 08:20' })];

    expect(getRowsByTitle(entries)['Before our care'][0]).toContain('At 08:20');
  });

  test('an edited time from before our care is shown as the time of the dose', () => {
    const entries = [
      createDoseEntry(0, 'Morphine', 4, { isPriorToCare: true, isTimeEdited: true }),
    ];

    expect(getRowsByTitle(entries)['Before our care']).toEqual([['Morphine', '4 mg', '09:00']]);
  });

  test('a medication shortcut without a drug is listed with the medications', () => {
    const entries = [createButtonEntry(60, 'Oxygen', { category: 'medication' })];

    expect(getRowsByTitle(entries)).toEqual({ 'Medications given': [['Oxygen', '09:01']] });
  });
});

describe('arrests', () => {
  test('an arrest has its first rhythm, shocks, first epinephrine, CPR time and outcome', () => {
    const rowsByTitle = getRowsByTitle([
      createCprEntry(60, 'start'),
      createCprEntry(70, 'rhythm', { rhythm: 'VF' }),
      createCprEntry(80, 'shock', { joules: 150 }),
      createDoseEntry(150, 'Epinephrine', 1),
      createCprEntry(200, 'shock', { joules: 200 }),
      createCprEntry(408, 'rosc'),
    ]);

    expect(rowsByTitle['CPR 09:01–09:06']).toEqual([
      ['First rhythm', 'VF'],
      ['Shocks', '2', 'First 09:01 · last 200 J'],
      ['First epinephrine', '09:02:30', '1 mg'],
      ['CPR time', '5 min 48 s'],
      ['ROSC', '09:06:48'],
    ]);
  });

  test.each([
    ['Includes 1 before our care', createCprEntry(10, 'shock')],
    ['1 mg · Before our care', createDoseEntry(10, 'Epinephrine', 1)],
  ])('a treatment from before our care reads "%s"', (expectedDetail, entry) => {
    const entries = [createCprEntry(0, 'start'), { ...entry, isPriorToCare: true }];

    expect(getRowsByTitle(entries)['CPR from 09:00'].flat()).toContain(expectedDetail);
  });

  test('each arrest has its own section', () => {
    const entries = [createCprEntry(0, 'start'), createCprEntry(60, 'rosc')];

    const rowsByTitle = getRowsByTitle([...entries, createCprEntry(300, 'resume')]);

    expect(Object.keys(rowsByTitle)).toEqual(['CPR 09:00–09:01', 'CPR from 09:05']);
  });

  test.each([
    [3600, 'Running at call end'],
    [null, 'In progress'],
  ])('unfinished CPR in a call with durationSeconds %s reads "%s"', (durationSeconds, expected) => {
    const rowsByTitle = getRowsByTitle([createCprEntry(0, 'start')], { durationSeconds });

    expect(rowsByTitle['CPR from 09:00']).toContainEqual(['Outcome', expected]);
  });
});

describe('other events', () => {
  test('a repeated event lists each time with its note', () => {
    const rowsByTitle = getRowsByTitle([
      createButtonEntry(60, 'IV access', { note: 'Left AC' }),
      createButtonEntry(120, 'IV access'),
    ]);

    expect(rowsByTitle).toEqual({
      'Procedures and interventions': [['IV access', '×2', '09:01 (Left AC), 09:02']],
    });
  });

  test('an event repeated nine times lists only its first and last time', () => {
    const entries = Array.from({ length: 9 }, (_, index) =>
      createButtonEntry(index * 60, 'Suction'),
    );

    expect(getRowsByTitle(entries)).toEqual({
      'Procedures and interventions': [['Suction', '×9', 'First 09:00 · last 09:08']],
    });
  });

  test('times follow the 12-hour setting', () => {
    const entries = [createButtonEntry(60, 'Liftoff', { category: 'event' })];

    expect(getRowsByTitle(entries, { use24h: false })).toEqual({
      'Other events': [['Liftoff', '9:01 AM']],
    });
  });

  test('a time 24 h or more into the call has its date', () => {
    const entries = [createButtonEntry(25 * 3600, 'Landing', { category: 'event' })];

    expect(getRowsByTitle(entries)).toEqual({ 'Other events': [['Landing', 'Jan 9, 10:00']] });
  });
});
