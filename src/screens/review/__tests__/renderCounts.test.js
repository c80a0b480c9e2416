import { screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/controls';
import Checkbox from '../../../components/Checkbox';
import {
  createButtonEntry,
  createCprEntry,
  createInfusionEntry,
} from '../../../domain/review/__tests__/fixtures';
import { getRowLabels, renderReview } from './renderReview';

// Each render of a row renders its Checkbox once.
jest.mock('../../../components/Checkbox', () => jest.fn(() => null));

const ENTRIES = [
  createInfusionEntry(60, 'infusionStart', 4, { label: 'Levophed' }),
  createInfusionEntry(120, 'titrate', 8),
  createCprEntry(180, 'start'),
  createCprEntry(330, 'rosc'),
];

test.each([
  ['Levophed', /^All/],
  ['CPR started', /^All/],
  ['ROSC', /^Undocumented/],
])('marking %s under the filter %s re-renders no other row', async (label, filterName) => {
  await renderReview(ENTRIES);
  await pressControl(filterName, 'radio');
  Checkbox.mockClear();

  await pressControl(`Documented: ${label}`, 'checkbox');

  expect(Checkbox).toHaveBeenCalledTimes(1);
});

test('a timeline of 600 events renders only its first rows', async () => {
  await renderReview(Array.from({ length: 600 }, (_, index) => createButtonEntry(index, 'Vitals')));

  expect(getRowLabels()).toHaveLength(10);
});

test('a summary of 100 different events renders only its first rows', async () => {
  await renderReview(
    Array.from({ length: 100 }, (_, index) => createButtonEntry(index, `Task ${index}`)),
  );

  await pressControl('Summary', 'tab');

  expect(screen.getAllByText(/^Task \d+$/).length).toBeLessThan(30);
});
