import { fireEvent, screen } from '@testing-library/react-native';

import { createButtonEntry, createDoseEntry } from '../../../domain/review/__tests__/fixtures';
import { getRowLabels, pressButtons, pressControl, renderReview } from './renderReview';

const ENTRIES = [
  createButtonEntry(60, 'Patient contact'),
  createButtonEntry(120, 'IO access'),
  createDoseEntry(180, 'Ketamine', 150),
  createButtonEntry(240, 'Intubation'),
];

function pressCheckbox(label) {
  return pressControl('checkbox', `Documented: ${label}`);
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

  await pressControl('radio', 'Undocumented, 2');

  expect(getRowLabels()).toEqual(['IO access', 'Intubation']);
});

test('a mark survives a restart', async () => {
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

  await pressControl('radio', 'Meds');

  expect(screen.getByText('0/4 documented')).toBeOnTheScreen();
});

describe('under the undocumented filter', () => {
  async function markFirstRow(entries = ENTRIES) {
    const app = await renderReview(entries);
    await pressControl('radio', /^Undocumented/);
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

    await pressCheckbox('IO access');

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
    await pressControl('radio', 'Meds');

    await pressButtons('Mark all shown', 'Mark all');

    const documentedEvents = (await readStoredEvents()).filter((event) => event.documented);
    expect(documentedEvents).toMatchObject([{ label: 'Ketamine' }]);
  });

  test('marks nothing when cancelled', async () => {
    await renderReview(ENTRIES);

    await pressButtons('Mark all shown', 'Cancel');

    expect(screen.getByText('0/4 documented')).toBeOnTheScreen();
  });

  test('is disabled when every shown event is documented', async () => {
    await renderReview([createButtonEntry(60, 'IO access', { documented: true })]);

    expect(screen.getByRole('button', { name: 'Mark all shown' })).toBeDisabled();
  });
});
