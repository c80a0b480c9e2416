import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { createButtonEntry, createDoseEntry } from '../../../domain/review/__tests__/fixtures';
import { getRowLabels, renderReview } from './renderReview';

const ENTRIES = [
  createButtonEntry(60, 'Patient contact'),
  createButtonEntry(120, 'IO access'),
  createDoseEntry(180, 'Ketamine', 150),
  createButtonEntry(240, 'Intubation'),
];

function pressCheckbox(label) {
  return pressControl(`Documented: ${label}`, 'checkbox');
}

test('acceptance check 8: the header shows 2/4 after two of four events are marked', async () => {
  await renderReview(ENTRIES);

  await pressCheckbox('Patient contact');
  await pressCheckbox('Ketamine');

  expect(screen.getByText('2/4 documented')).toBeOnTheScreen();
});

test('acceptance check 8: the undocumented filter shows the other two events', async () => {
  await renderReview(ENTRIES);
  await pressCheckbox('Patient contact');
  await pressCheckbox('Ketamine');

  await pressControl('Undocumented, 2', 'radio');

  expect(getRowLabels()).toEqual(['IO access', 'Intubation']);
});

test('a mark persists across a restart', async () => {
  const { restartApp } = await renderReview(ENTRIES);
  await pressCheckbox('Ketamine');

  await restartApp();
  await pressButtons(/^Scene trauma/);

  expect(screen.getByRole('checkbox', { name: 'Documented: Ketamine' })).toBeChecked();
});

test('pressing a marked checkbox clears the mark', async () => {
  await renderReview([createButtonEntry(60, 'IO access', { documented: true })]);

  await pressCheckbox('IO access');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a double tap leaves the row marked', async () => {
  await renderReview([createButtonEntry(60, 'IO access')]);

  fireEvent.press(screen.getByRole('checkbox'));
  await pressCheckbox('IO access');

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('progress ignores the filter', async () => {
  await renderReview(ENTRIES);

  await pressControl('Meds', 'radio');

  expect(screen.getByText('0/4 documented')).toBeOnTheScreen();
});

describe('under the undocumented filter', () => {
  async function markFirstRow(entries = ENTRIES) {
    const app = await renderReview(entries);
    await pressControl(/^Undocumented/, 'radio');
    fireEvent.press(screen.getAllByRole('checkbox')[0]);
    return app;
  }

  test.each([
    [999, 4],
    [1000, 3],
  ])('%i ms after a row is marked, %i rows are shown', async (elapsedMs, expectedRowCount) => {
    const { advanceTime } = await markFirstRow();

    await advanceTime(elapsedMs);

    expect(getRowLabels()).toHaveLength(expectedRowCount);
  });

  test('no row moves during a series of marks', async () => {
    const { advanceTime } = await markFirstRow();
    await advanceTime(900);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Documented: IO access' }));
    await advanceTime(900);

    expect(getRowLabels()).toHaveLength(4);
  });

  test('marking the last row shows that everything is documented', async () => {
    const { advanceTime } = await markFirstRow(ENTRIES.slice(0, 1));

    await advanceTime(1000);

    expect(screen.getByText('Everything is documented')).toBeOnTheScreen();
  });
});

describe('Mark all shown', () => {
  test('marks only the events of the filter', async () => {
    const { readStoredEvents } = await renderReview(ENTRIES);
    await pressControl('Meds', 'radio');

    await pressButtons('Mark all shown', 'Mark all');

    const documentedEvents = (await readStoredEvents()).filter((event) => event.documented);
    expect(documentedEvents).toMatchObject([{ label: 'Ketamine' }]);
  });

  test('marks nothing when canceled', async () => {
    await renderReview(ENTRIES);

    await pressButtons('Mark all shown', 'Cancel');

    expect(screen.getByText('0/4 documented')).toBeOnTheScreen();
  });

  test('is disabled when every shown event is documented', async () => {
    await renderReview([createButtonEntry(60, 'IO access', { documented: true })]);

    expect(getButton('Mark all shown')).toBeDisabled();
  });
});
