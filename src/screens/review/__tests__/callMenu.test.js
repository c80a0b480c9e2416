import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, pasteText, pressButtons } from '../../../../dev/testing/controls';
import { renderActiveCall } from '../../../../dev/testing/renderApp';
import { createButtonEntry } from '../../../domain/review/__tests__/fixtures';
import { getRow, renderReview } from './renderReview';

// The call runs from 09:00:00 to 10:00:00, with this event at 09:05:00.
const ENTRIES = [createButtonEntry(300, 'Intubation')];

async function saveLabel(text) {
  await pressButtons('More actions', 'Rename call');
  await pasteText('Label', text);
  await pressButtons('Save');
}

async function saveCallTime(inputLabel, text) {
  await pressButtons('More actions', 'Edit call times');
  await pasteText(inputLabel, text);
  await pressButtons('Save');
}

describe('Rename call', () => {
  test.each([
    ['  STEMI transfer ', 'STEMI transfer'],
    ['', 'Call 09:00'],
  ])('the text "%s" gives the label "%s"', async (text, expectedLabel) => {
    await renderReview(ENTRIES);

    await saveLabel(text);

    expect(screen.getByRole('heading', { name: expectedLabel })).toBeOnTheScreen();
  });

  test('an over-long label is rejected and stays in the input', async () => {
    await renderReview(ENTRIES);

    await saveLabel('x'.repeat(41));

    expect(screen.getByText(/1 character too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('x'.repeat(41));
  });
});

describe('Edit call times', () => {
  test('an earlier start changes the offsets and not the clock times', async () => {
    await renderReview(ENTRIES);

    await saveCallTime('Start', '0850');

    expect(getRow('Intubation')).toHaveTextContent('09:05:00+15:00', { exact: false });
  });

  test.each([
    ['Start', '0906', 'The start cannot be after the first event, at 09:05:00.'],
    ['End', '0904', 'The end cannot be before the last event, at 09:05:00.'],
    ['End', '0859', 'The end cannot be before the start.'],
    ['End', '1100', 'The end cannot be in the future.'],
    ['End', '2575', /That is not a time/],
  ])('%s %s is rejected: %s', async (inputLabel, text, expectedMessage) => {
    await renderReview(ENTRIES, { startTime: '2026-01-08T10:30:00-06:00' });

    await saveCallTime(inputLabel, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([true, false])(
    'a call left running for days ends on the date of its last event, with use24h %s',
    async (use24h) => {
      const options = { settings: { use24h }, callOptions: { durationSeconds: 4 * 24 * 3600 } };
      const { readStoredRecords } = await renderReview(ENTRIES, options);

      await saveCallTime('End', '1020');

      const [{ call }] = await readStoredRecords();
      expect(Date.parse(call.endedAt)).toBe(Date.parse('2026-01-08T10:20:00-06:00'));
    },
  );

  test('a rejection disappears when the time is changed', async () => {
    await renderReview(ENTRIES);
    await saveCallTime('End', '0904');

    fireEvent.press(screen.getAllByRole('button', { name: '+1 min' }).at(-1));

    expect(screen.queryByText(/The end cannot/)).not.toBeOnTheScreen();
  });

  test('the active call stays active after its start is edited', async () => {
    const { readStoredRecords } = await renderActiveCall({ startTime: '2026-01-08T14:02:00Z' });
    await pressButtons('Timeline');

    await saveCallTime('Start', '1355');

    const [{ call }] = await readStoredRecords();
    expect(call).toMatchObject({ startedAt: '2026-01-08T13:55:00.000Z', endedAt: null });
  });
});

describe('Delete call', () => {
  test('confirming removes the call from storage', async () => {
    const { readStoredRecords } = await renderReview(ENTRIES);

    await pressButtons('More actions', 'Delete call', 'Delete call');

    expect(await readStoredRecords()).toEqual([]);
  });

  test('confirming returns to Home', async () => {
    await renderReview(ENTRIES);

    await pressButtons('More actions', 'Delete call', 'Delete call');

    expect(getButton(/^Start call/)).toBeOnTheScreen();
  });

  test('canceling keeps the call', async () => {
    const { readStoredRecords } = await renderReview(ENTRIES);

    await pressButtons('More actions', 'Delete call', 'Cancel');

    expect(await readStoredRecords()).toHaveLength(1);
  });

  test('the active call cannot be deleted', async () => {
    await renderActiveCall();

    await pressButtons('Timeline', 'More actions', 'Delete call');

    expect(screen.getByText('End the call first')).toBeOnTheScreen();
  });
});
