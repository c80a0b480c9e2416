import { screen } from '@testing-library/react-native';

import { getButton, pasteText, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { renderActiveCall, TEST_START_TIME } from '../../../../dev/testing/renderApp';

const EARLY_TIME = '2027-01-08T13:48:00.000Z';
const LATE_TIME = '2027-01-08T14:02:20.000Z';

/** Tries to save a tourniquet at timeText, in a call that started at 14:02. */
async function renderRejectedTime(timeText) {
  const app = await renderActiveCall({ buttons: ['Tourniquet'] });
  await app.user.longPress(getButton('Tourniquet'));
  await pasteText('Note', 'Left thigh');
  await pasteText('Time', timeText);
  await pressControl('Save');
  return app;
}

test('a time before the call can be kept in the note of an event from before our care', async () => {
  const { readStoredEvents } = await renderRejectedTime('1348');

  await pressControl('Put time in note');
  await pressControl('Save');

  expect(await readStoredEvents()).toMatchObject([
    { occurredAt: TEST_START_TIME, note: 'At 13:48 · Left thigh', isPriorToCare: true },
  ]);
});

test('a call that was started late can be extended to an earlier event', async () => {
  const { readStoredRecords } = await renderRejectedTime('1348');

  await pressControl('Move call start');
  await pressControl('Save');

  expect(await readStoredRecords()).toMatchObject([
    { call: { startedAt: EARLY_TIME }, events: [{ occurredAt: EARLY_TIME }] },
  ]);
});

test('a call that was ended early can be extended to a later event', async () => {
  const { advanceTime, readStoredRecords } = await renderActiveCall({ buttons: ['Landed'] });
  await pressButtons('End call', 'End call', 'Add event', 'Landed');
  await advanceTime(30_000);
  await pasteText('Time', '14:02:20');
  await pressControl('Save');

  await pressControl('Move call end');
  await pressControl('Save');

  expect(await readStoredRecords()).toMatchObject([
    {
      call: { startedAt: TEST_START_TIME, endedAt: LATE_TIME },
      events: [{ occurredAt: LATE_TIME }],
    },
  ]);
});

test('a time in the future does not offer to extend the call', async () => {
  await renderRejectedTime('1410');

  expect(screen.queryByText(/^Move call/)).not.toBeOnTheScreen();
});
