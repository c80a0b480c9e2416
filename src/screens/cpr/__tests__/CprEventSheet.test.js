import { screen } from '@testing-library/react-native';

import { pressButtons, pressControl } from '../../../../dev/testing/controls';
import { advanceTime } from '../../../../dev/testing/renderApp';
import { renderRunningCpr } from './renderCpr';

/** Opens the timeline of a call with a start, a shock and one cycleEnd, 40 s into 30 s cycles. */
async function renderTimeline() {
  const panel = await renderRunningCpr({ settings: { cycleSeconds: 30 } });
  await pressControl('Shock');
  await panel.advanceToSecond(40);
  await pressControl('Timeline');
  await advanceTime(1000);
  const readEvent = async (action) =>
    (await panel.readStoredEvents()).find((event) => event.action === action);
  return { ...panel, readEvent };
}

async function renderAddSheet() {
  const timeline = await renderTimeline();
  await pressButtons('Add event', 'CPR event');
  return timeline;
}

test('typed joules are saved on a shock', async () => {
  const { user, readEvent } = await renderTimeline();
  await pressControl(/^Edit Shock/);

  await user.type(screen.getByLabelText('Joules'), '70 J');
  await pressControl('Save');

  expect(await readEvent('shock')).toMatchObject({ joules: 70, cycleNumber: 1 });
});

test('invalid joules are rejected and stay in the input', async () => {
  const { user } = await renderTimeline();
  await pressControl(/^Edit Shock/);

  await user.type(screen.getByLabelText('Joules'), '2.5');
  await pressControl('Save');

  expect(screen.getByText('Enter a whole number from 1 to 999.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Joules')).toHaveDisplayValue('2.5');
});

test('a cycleEnd has no time input', async () => {
  await renderTimeline();

  await pressControl(/^Edit Cycle ended/);

  expect(screen.getByText(/This time follows the CPR timer/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Time')).not.toBeOnTheScreen();
});

test('a note on a cycleEnd keeps it documented', async () => {
  const { user, readEvent } = await renderTimeline();
  await pressControl(/^Documented: Cycle ended/, 'checkbox');
  await pressControl(/^Edit Cycle ended/);

  await user.type(screen.getByLabelText('Note'), 'LUCAS');
  await pressControl('Save');

  expect(await readEvent('cycleEnd')).toMatchObject({ note: 'LUCAS', documented: true });
});

test('a ROSC added before a cycleEnd removes that cycleEnd', async () => {
  const { readStoredActions } = await renderAddSheet();
  await pressControl('ROSC', 'radio');

  await pressButtons('−10 s', '−10 s', 'Save');

  expect(await readStoredActions()).toEqual(['start', 'shock', 'rosc']);
});

test('an added event needs an action', async () => {
  await renderAddSheet();

  await pressControl('Save');

  expect(screen.getByText('Choose what happened.')).toBeOnTheScreen();
});

test('an added rhythm needs a value', async () => {
  await renderAddSheet();
  await pressControl('Rhythm', 'radio');

  await pressControl('Save');

  expect(screen.getByText('Choose a rhythm.')).toBeOnTheScreen();
});
