import { screen } from '@testing-library/react-native';

import { pressButtons, pressControl } from '../../../../dev/testing/controls';
import { renderActiveCall, renderApp } from '../../../../dev/testing/renderApp';
import { seedCpr } from '../../../../dev/testing/seeds';
import {
  createButtonEntry,
  createCprEntry,
  createDoseEntry,
  createRecord,
} from '../../../domain/review/__tests__/fixtures';
import { getRow, getRowLabels, renderReview } from './renderReview';

test.each(['09:10:58', '+10:58', 'Dose · 150 mg', 'For induction'])(
  'a row shows %s',
  async (text) => {
    await renderReview([createDoseEntry(658, 'Ketamine', 150, { note: 'For induction' })]);

    expect(getRow('Ketamine')).toHaveTextContent(text, { exact: false });
  },
);

test.each([
  ['Before our care', { isPriorToCare: true }],
  ['From watch', { source: 'watch' }],
])('a row has the mark "%s"', async (mark, fields) => {
  await renderReview([createButtonEntry(60, 'IO access', fields)]);

  expect(getRow('IO access')).toHaveTextContent(mark, { exact: false });
});

test('the CPR filter includes a medication given during the arrest', async () => {
  await renderReview([
    createDoseEntry(10, 'Ketamine', 150),
    createCprEntry(20, 'start'),
    createDoseEntry(30, 'Epinephrine', 1),
    createCprEntry(40, 'rosc'),
  ]);

  await pressControl('CPR', 'radio');

  expect(getRowLabels()).toEqual(['CPR started', 'Epinephrine', 'ROSC']);
});

describe('empty states', () => {
  test.each([
    ['Meds', 'No medications'],
    ['CPR', 'No CPR'],
  ])('the %s filter without a match reads "%s"', async (filterName, expectedText) => {
    await renderReview([createButtonEntry(60, 'IO access')]);

    await pressControl(filterName, 'radio');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Timeline', 'No events in this call'],
    ['Summary', 'Nothing to summarize'],
  ])('the %s tab of a call with no events reads "%s"', async (tabName, expectedText) => {
    await renderReview([]);

    await pressControl(tabName, 'tab');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the active call', () => {
  async function openDuringCpr() {
    const app = await renderActiveCall({ arrange: seedCpr('start') });
    await pressButtons('Timeline');
    return app;
  }

  test('a new event appears in the open timeline', async () => {
    const { advanceTime } = await openDuringCpr();

    await advanceTime(120_000);

    expect(getRowLabels()).toEqual(['CPR started', 'Cycle ended']);
  });

  test('the CPR time of the summary keeps running', async () => {
    const { advanceTime } = await openDuringCpr();
    await pressControl('Summary', 'tab');

    await advanceTime(30_000);

    expect(screen.getByText('0 min 30 s')).toBeOnTheScreen();
  });
});

test('a spinner shows until the call has been read', async () => {
  const record = createRecord([]);
  const app = await renderApp({ arrange: ({ calls }) => calls.getState().insertRecord(record) });
  app.services.storage.readValue = () => new Promise(() => {});

  await pressButtons(/^Scene trauma/);

  expect(screen.getByLabelText('Opening the call')).toBeOnTheScreen();
});
