import { summarizeCall } from '../summary';
import {
  createButtonEntry,
  createCprEntry,
  createDoseEntry,
  createInfusionEntry,
  createRecord,
} from './fixtures';

function summarizeEntries(entries) {
  const record = createRecord(entries);
  return summarizeCall(record, { nowMs: Date.parse(record.call.endedAt), epinephrineDrugId: null });
}

function getGroupSizes(entries) {
  return summarizeEntries(entries).eventGroups.map(({ label, events }) => [label, events.length]);
}

test('the first epinephrine of an arrest is not a dose from before it', () => {
  const { arrests } = summarizeEntries([
    createDoseEntry(10, 'Epinephrine', 20, { unit: 'mcg' }),
    createCprEntry(20, 'start'),
    createDoseEntry(30, 'Epinephrine', 1),
  ]);

  expect(arrests[0].firstEpinephrineDose).toMatchObject({ amount: 1, unit: 'mg' });
});

test('norepinephrine is not the first epinephrine', () => {
  const entries = [createCprEntry(20, 'start'), createDoseEntry(30, 'Norepinephrine', 1)];

  expect(summarizeEntries(entries).arrests[0].firstEpinephrineDose).toBeNull();
});

test('events with the same label form one group', () => {
  const labels = ['Vitals', 'Intubation', 'Vitals'];

  const groupSizes = getGroupSizes(labels.map((label, index) => createButtonEntry(index, label)));

  expect(groupSizes).toEqual([
    ['Vitals', 2],
    ['Intubation', 1],
  ]);
});

test('a shock outside every arrest is in eventGroups', () => {
  const groupSizes = getGroupSizes([
    createCprEntry(10, 'shock'),
    createCprEntry(600, 'start'),
    createCprEntry(620, 'shock'),
  ]);

  expect(groupSizes).toEqual([['Shock', 1]]);
});

test('a stop whose start was deleted is in eventGroups', () => {
  const groupSizes = getGroupSizes([
    createInfusionEntry(10, 'infusionStart', 4, { deleted: true }),
    createInfusionEntry(20, 'infusionStop'),
  ]);

  expect(groupSizes).toEqual([['Norepinephrine', 1]]);
});

test('a cycle end at the instant of ROSC is not in eventGroups', () => {
  expect(getGroupSizes([createCprEntry(0, 'start'), createCprEntry(120, 'rosc')])).toEqual([]);
});
