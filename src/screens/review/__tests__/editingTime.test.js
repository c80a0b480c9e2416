import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes';
import { createFakeClock } from '../../../../dev/fakes/clock';
import { pasteText, pressButtons } from '../../../../dev/testing/controls';
import { renderActiveCall } from '../../../../dev/testing/renderApp';
import { createButtonEntry } from '../../../domain/review/__tests__/fixtures';
import { MINUTE_MS } from '../../../domain/time';
import { getRow, getRowLabels, renderReview } from './renderReview';

// The default call runs from 09:00:00 to 10:00:00, so this event is at 09:05:00.
const INTUBATION = createButtonEntry(300, 'Intubation');

async function saveTime(text) {
  await pressButtons('Edit Intubation');
  await pasteText('Time', text);
  await pressButtons('Save');
}

function expectRowText(text) {
  expect(getRow('Intubation')).toHaveTextContent(text, { exact: false });
}

test('acceptance check 9: a time before the call start is rejected with a message', async () => {
  await renderReview([INTUBATION]);

  await saveTime('08:59:59');

  expect(screen.getByText(/within the call, between 09:00:00 and 10:00:00/)).toBeOnTheScreen();
});

test('acceptance check 9: a rejected time leaves the stored event unchanged', async () => {
  const { readStoredEvents } = await renderReview([INTUBATION]);
  const expectedEvents = await readStoredEvents();

  await saveTime('08:59:59');

  expect(await readStoredEvents()).toEqual(expectedEvents);
});

test('a time one second after the call end is rejected', async () => {
  await renderReview([INTUBATION]);

  await saveTime('10:00:01');

  expect(screen.getByText(/must be within the call/)).toBeOnTheScreen();
});

test.each([
  ['start', '09:00:00', '+00:00'],
  ['end', '10:00:00', '+1:00:00'],
])('the call %s itself is accepted', async (_bound, text, expectedOffset) => {
  await renderReview([INTUBATION]);

  await saveTime(text);

  expectRowText(`${text}${expectedOffset}`);
});

test('an edited time is marked', async () => {
  await renderReview([INTUBATION]);

  await saveTime('0910');

  expectRowText('Time edited');
});

test('an edited time moves the row', async () => {
  await renderReview([INTUBATION, createButtonEntry(400, 'IO access')]);

  await saveTime('0910');

  expect(getRowLabels()).toEqual(['IO access', 'Intubation']);
});

test('editing the time of a documented row clears its checkbox', async () => {
  await renderReview([{ ...INTUBATION, documented: true }]);

  await saveTime('0910');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('editing the time of a documented row reports that it is undocumented', async () => {
  await renderReview([{ ...INTUBATION, documented: true }]);

  await saveTime('0910');

  expect(screen.getByText(/marked undocumented again/)).toBeOnTheScreen();
});

describe('a call from 23:30 to 00:30', () => {
  const options = { callOptions: { startedAt: '2026-01-08T23:30:00-06:00' } };

  test('a time after midnight resolves to the second date', async () => {
    await renderReview([INTUBATION], options);

    await saveTime('0010');

    expectRowText('00:10:00+40:00');
  });

  test('an event after midnight follows a date divider', async () => {
    await renderReview([createButtonEntry(2400, 'Landing')], options);

    expect(screen.getByRole('heading', { name: 'Friday, Jan 9' })).toBeOnTheScreen();
  });

  test('a time before the start is rejected', async () => {
    await renderReview([INTUBATION], options);

    await saveTime('2329');

    expect(screen.getByText(/between 23:30:00 and 00:30:00/)).toBeOnTheScreen();
  });
});

describe('12-hour time in a call from 2 PM to 3 PM', () => {
  const options = {
    settings: { use24h: false },
    callOptions: { startedAt: '2026-01-08T14:00:00-06:00' },
  };

  test.each(['232', '2:32 pm', '1432'])('%s is 2:32:00 PM', async (text) => {
    await renderReview([INTUBATION], options);

    await saveTime(text);

    expectRowText('2:32:00 PM');
  });

  test('2:32 am is rejected with the range in 12-hour time', async () => {
    await renderReview([INTUBATION], options);

    await saveTime('2:32 am');

    expect(screen.getByText(/between 2:00:00 PM and 3:00:00 PM/)).toBeOnTheScreen();
  });
});

// Each call starts at 01:50 local time. The event is logged 20 min later, at the new offset.
describe.each([
  ['the start of daylight saving', '2026-03-08T01:50:00-06:00', -360, -300, 'UTC−6'],
  ['the end of daylight saving', '2026-11-01T01:50:00-05:00', -300, -360, 'UTC−5'],
  ['a zone change', '2026-06-01T01:50:00+09:30', 570, 480, 'UTC+9:30'],
])('a call across %s', (_change, startTime, startOffsetMinutes, laterOffsetMinutes, offsetName) => {
  async function logAfterOffsetChange() {
    const clock = createFakeClock({ utcOffsetMinutes: startOffsetMinutes });
    const services = createFakeServices({ clock });
    await renderActiveCall({ startTime, services, buttons: ['Intubation'] });
    clock.shiftTime(20 * MINUTE_MS);
    clock.setUtcOffsetMinutes(laterOffsetMinutes);
    await pressButtons('Intubation', 'Timeline');
  }

  test('shows times in the offset of its start', async () => {
    await logAfterOffsetChange();

    expectRowText('02:10:00+20:00');
  });

  test('names that offset', async () => {
    await logAfterOffsetChange();

    expect(screen.getByText(offsetName, { exact: false })).toBeOnTheScreen();
  });

  test('reads a typed time in that offset', async () => {
    await logAfterOffsetChange();

    await saveTime('0205');

    expectRowText('02:05:00+15:00');
  });
});
