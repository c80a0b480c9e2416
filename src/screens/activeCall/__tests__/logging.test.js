import { fireEvent, screen, within } from '@testing-library/react-native';

import { getButton, pressControl } from '../../../../dev/testing/controls';
import { renderActiveCall, renderApp } from '../../../../dev/testing/renderApp';
import { createTestEvent } from '../../../domain/__tests__/recordFixtures';
import { LIMITS } from '../../../domain/limits';
import { accept } from '../../../domain/result';

const buttons = ['Intubation', 'IO access'];
const getRecentRows = () => within(screen.getByLabelText('Last events')).queryAllByRole('button');

test('acceptance check 2: a tap appears in the timeline at its tap time', async () => {
  const { advanceTime } = await renderApp({ buttons });
  await pressControl(/^Start call/);
  await advanceTime(3000);

  await pressControl('Intubation');
  await pressControl('Timeline');

  expect(getButton('Edit Intubation')).toHaveTextContent(/14:02:03.*\+00:03/);
});

test('a tap makes one storage write', async () => {
  const { services } = await renderActiveCall({ buttons });
  services.storage.writtenKeys.length = 0;

  await pressControl('Intubation');

  expect(services.storage.writtenKeys).toEqual([expect.stringMatching(/^call:/)]);
});

test('an event has the time of touch-down, not of release', async () => {
  const { user, readStoredEvents } = await renderActiveCall({ buttons });

  await user.longPress(getButton('Intubation'), { duration: 400 });

  expect(await readStoredEvents()).toMatchObject([
    { occurredAt: '2027-01-08T14:02:00.000Z', loggedAt: '2027-01-08T14:02:00.400Z' },
  ]);
});

test('a screen reader press without a touch-down has the current time', async () => {
  const { advanceTime, readStoredEvents } = await renderActiveCall({ buttons });
  await advanceTime(7000);

  fireEvent.press(getButton('Intubation'));

  expect(await readStoredEvents()).toMatchObject([{ occurredAt: '2027-01-08T14:02:07.000Z' }]);
});

test('a double tap logs two events', async () => {
  const { user, readStoredEvents } = await renderActiveCall({ buttons });
  const button = getButton('Intubation');

  await user.press(button);
  await user.press(button);

  expect(await readStoredEvents()).toHaveLength(2);
});

test('a button shows its count and last time', async () => {
  const { user, advanceTime } = await renderActiveCall({ buttons });
  const button = getButton('Intubation');
  await user.press(button);
  await advanceTime(60000);

  await user.press(button);

  expect(button).toHaveTextContent(/×2 · 14:03/);
});

test('a tap vibrates', async () => {
  const { services } = await renderActiveCall({ buttons });

  await pressControl('Intubation');

  expect(services.haptics.tapCount).toBe(1);
});

test('the recent list holds the last five events, newest first', async () => {
  const labels = ['A', 'B', 'C', 'D', 'E', 'F'];
  await renderActiveCall({ buttons: labels });

  for (const label of labels) await pressControl(label);

  const rowLabels = getRecentRows().map((row) => within(row).getByText(/^[A-F]$/).props.children);
  expect(rowLabels).toEqual(['F', 'E', 'D', 'C', 'B']);
});

test('a recent event shows how long ago it occurred', async () => {
  const { advanceTime } = await renderActiveCall({ buttons });
  await pressControl('Intubation');

  await advanceTime(125000);

  expect(getRecentRows()[0]).toHaveTextContent(/2 min ago/);
});

test('a blank layout shows the empty state', async () => {
  await renderActiveCall();

  expect(screen.getByText('Add your first button in Layouts.')).toBeVisible();
});

test('the grid follows a layout that is activated during the call', async () => {
  function arrange({ config }) {
    const { addLayout, addButtons, activateLayout } = config.getState();
    const layoutId = addLayout('Transfer').value.id;
    addButtons(layoutId, [{ label: 'Vent change' }]);
    activateLayout(layoutId);
  }

  await renderActiveCall({ buttons, arrange });

  expect(getButton('Vent change')).toBeOnTheScreen();
});

test('a button of the CPR category does not start the timer', async () => {
  const cprButton = { label: 'Mechanical CPR', category: 'cpr' };
  const { readStoredRecords } = await renderActiveCall({ buttons: [cprButton] });

  await pressControl('Mechanical CPR');

  expect(await readStoredRecords()).toMatchObject([
    { events: [{ type: 'button', category: 'cpr' }], cprSession: { state: 'idle' } },
  ]);
});

test('a tap in a full call names the event limit', async () => {
  function arrange({ calls }) {
    const { activeCallId, updateRecord } = calls.getState();
    const events = Array.from({ length: LIMITS.eventsPerCall }, (_, index) =>
      createTestEvent(`event-${index}`, 0),
    );
    updateRecord(activeCallId, (record) => accept({ ...record, events }));
  }
  await renderActiveCall({ buttons, arrange });

  await pressControl('Intubation');

  expect(screen.getByText(/^Not logged: a call holds at most 1,500 events/)).toBeOnTheScreen();
});
