import { fireEvent, screen } from '@testing-library/react-native';

import { renderActiveCall, TEST_START_TIME } from '../../../../dev/testing/renderApp';

const EARLY_TIME = '2027-01-08T13:48:00.000Z';
const LATE_TIME = '2027-01-08T14:02:20.000Z';

const getButton = (name) => screen.getByRole('button', { name });

/** Tries to save a tourniquet at timeText, in a call that started at 14:02. */
async function renderRejectedTime(timeText) {
  const app = await renderActiveCall({ buttons: ['Tourniquet'] });
  await app.user.longPress(getButton('Tourniquet'));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Left thigh');
  fireEvent.changeText(screen.getByLabelText('Time'), timeText);
  await app.user.press(getButton('Save'));
  return app;
}

test('a time before the call can be kept in the note of an event from before our care', async () => {
  const { user, readStoredEvents } = await renderRejectedTime('1348');

  await user.press(getButton('Put time in note'));
  await user.press(getButton('Save'));

  expect(await readStoredEvents()).toMatchObject([
    { occurredAt: TEST_START_TIME, note: 'At 13:48 · Left thigh', isPriorToCare: true },
  ]);
});

test('a call that was started late can be extended to an earlier event', async () => {
  const { user, readStoredRecords } = await renderRejectedTime('1348');

  await user.press(getButton('Move call start'));
  await user.press(getButton('Save'));

  expect(await readStoredRecords()).toMatchObject([
    { call: { startedAt: EARLY_TIME }, events: [{ occurredAt: EARLY_TIME }] },
  ]);
});

test('a call that was ended early can be extended to a later event', async () => {
  const { user, advanceTime, readStoredRecords } = await renderActiveCall({ buttons: ['Landed'] });
  for (const name of ['End call', 'End call', 'Add event', 'Landed'])
    await user.press(getButton(name));
  await advanceTime(30_000);
  fireEvent.changeText(screen.getByLabelText('Time'), '14:02:20');
  await user.press(getButton('Save'));

  await user.press(getButton('Move call end'));
  await user.press(getButton('Save'));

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
