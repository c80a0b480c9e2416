import { screen } from '@testing-library/react-native';

import { renderActiveCall, renderApp } from '../../../../dev/testing/renderApp';
import {
  createButtonEntry,
  createCprEntry,
  createDoseEntry,
  createRecord,
} from '../../../domain/review/__tests__/fixtures';
import { createCprDraft } from '../../../domain/cpr/drafts';
import { getCallKey } from '../../../storage/keys';
import { getRow, getRowLabels, pressButtons, pressControl, renderReview } from './renderReview';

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

  await pressControl('radio', 'CPR');

  expect(getRowLabels()).toEqual(['CPR started', 'Epinephrine', 'ROSC']);
});

describe('empty states', () => {
  test.each([
    ['Meds', 'No medications'],
    ['CPR', 'No CPR'],
  ])('the %s filter without a match reads "%s"', async (filterName, expectedText) => {
    await renderReview([createButtonEntry(60, 'IO access')]);

    await pressControl('radio', filterName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Timeline', 'No events in this call'],
    ['Summary', 'Nothing to summarize'],
  ])('the %s tab of a call with no events reads "%s"', async (tabName, expectedText) => {
    await renderReview([]);

    await pressControl('tab', tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the active call', () => {
  async function openDuringCpr() {
    const draft = createCprDraft('start', { cycleSeconds: 120 });
    const app = await renderActiveCall({
      arrange: ({ calls }, { clock }) => calls.getState().logEvent(draft, clock.getNowMs()),
    });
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
    await pressControl('tab', 'Summary');

    await advanceTime(30_000);

    expect(screen.root).toHaveTextContent(/CPR time00:30/);
  });
});

test('a spinner shows until the call has been read', async () => {
  const record = createRecord([]);
  const app = await renderApp({ arrange: ({ calls }) => calls.getState().insertRecord(record) });
  app.services.storage.readValue = () => new Promise(() => {});

  await pressButtons(/^Scene trauma/);

  expect(screen.getByLabelText('Opening the call')).toBeOnTheScreen();
});

describe('a call that cannot be read', () => {
  async function openUnreadableCall() {
    const record = createRecord([createButtonEntry(60, 'IO access')]);
    const app = await renderApp({ arrange: ({ calls }) => calls.getState().insertRecord(record) });
    app.services.storage.unreadableKeys.add(getCallKey(record.call.id));
    await pressButtons(/^Scene trauma/);
    return app;
  }

  test('is not shown as a call with no events', async () => {
    await openUnreadableCall();

    expect(screen.queryByText('No events in this call')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('opens on Retry once storage can be read', async () => {
    const { services } = await openUnreadableCall();
    services.storage.unreadableKeys.clear();

    await pressButtons('Retry');

    expect(getRowLabels()).toEqual(['IO access']);
  });
});
