import { filterTimeline } from '../filters';
import { createButtonEntry, createCprEntry, createDoseEntry, createRecord } from './fixtures';

const record = createRecord([
  createButtonEntry(10, 'IO access', { documented: true }),
  createDoseEntry(20, 'Ketamine', 150),
  createButtonEntry(30, 'Oxygen', { category: 'medication' }),
  createButtonEntry(40, 'Pads on', { category: 'cpr' }),
  createCprEntry(50, 'start'),
  createDoseEntry(60, 'Epinephrine', 1),
  createButtonEntry(70, 'Intubation'),
  createCprEntry(80, 'rosc'),
  createDoseEntry(90, 'Fentanyl', 50, { deleted: true }),
]);

function getLabels(filterName, retainedIds) {
  return filterTimeline(record, filterName, retainedIds).map((event) => event.label);
}

test('all has every event that is not deleted', () => {
  expect(filterTimeline(record, 'all')).toEqual(record.events.slice(0, -1));
});

test('undocumented omits documented events', () => {
  expect(getLabels('undocumented')).toEqual(getLabels('all').slice(1));
});

test('an event in retainedIds stays although it no longer matches', () => {
  expect(getLabels('undocumented', ['event-0'])).toContain('IO access');
});

test('meds has medication events and medication shortcuts', () => {
  expect(getLabels('meds')).toEqual(['Ketamine', 'Oxygen', 'Epinephrine']);
});

test('cpr has CPR events, CPR buttons and the medications of an arrest', () => {
  expect(getLabels('cpr')).toEqual(['Pads on', 'CPR started', 'Epinephrine', 'ROSC']);
});
