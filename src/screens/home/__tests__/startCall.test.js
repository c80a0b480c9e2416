import { act, fireEvent, screen } from '@testing-library/react-native';

import { getButton, pressControl } from '../../../../dev/testing/controls';
import { renderActiveCall, renderApp, TEST_START_TIME } from '../../../../dev/testing/renderApp';

async function renderHomeDuringCall() {
  const app = await renderActiveCall({ buttons: ['Intubation'] });
  await pressControl('Intubation');
  await pressControl('Back');
  await app.advanceTime(1000);
  return app;
}

function pressTwice(button) {
  return act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

test('Start call stores a call that starts at touch-down', async () => {
  const { readStoredRecords } = await renderApp();

  await pressControl(/^Start call/);

  expect(await readStoredRecords()).toMatchObject([
    { call: { status: 'active', startedAt: TEST_START_TIME } },
  ]);
});

test('Start call names the active layout and its button count', async () => {
  await renderApp({ buttons: ['Intubation', 'IO access'] });

  expect(getButton('Start call, My layout · 2 buttons')).toBeOnTheScreen();
});

test('a double tap on Start call does not ask to end the new call', async () => {
  await renderApp();

  await pressTwice(getButton(/^Start call/));

  expect(screen.queryByText('End current call?')).toBeNull();
});

describe('Cardiac arrest', () => {
  test('starts a call and CPR at touch-down, with the configured cycle length', async () => {
    const { readStoredRecords } = await renderApp({ settings: { cycleSeconds: 90 } });

    await pressControl(/^Cardiac arrest/);

    expect(await readStoredRecords()).toMatchObject([
      {
        call: { startedAt: TEST_START_TIME },
        events: [{ action: 'start', occurredAt: TEST_START_TIME, cycleSeconds: 90 }],
        cprSession: { state: 'running' },
      },
    ]);
  });

  test('opens the CPR tab', async () => {
    await renderApp();

    await pressControl(/^Cardiac arrest/);

    expect(screen.getByRole('tab', { name: 'CPR' })).toBeSelected();
  });

  test('logs one event on a double tap', async () => {
    const { readStoredEvents } = await renderApp();

    await pressTwice(getButton(/^Cardiac arrest/));

    expect(await readStoredEvents()).toHaveLength(1);
  });
});

describe('during a call', () => {
  test('the banner shows the running time and the event count', async () => {
    const { advanceTime } = await renderHomeDuringCall();

    await advanceTime(60000);

    expect(getButton(/^Call in progress/)).toHaveTextContent(/01:01.*Call 14:02 · 1 event/);
  });

  test('the banner returns to the call', async () => {
    await renderHomeDuringCall();

    await pressControl(/^Call in progress/);

    expect(getButton('End call')).toBeOnTheScreen();
  });

  test.each(['Cardiac arrest', 'Before your shift'])('Home omits "%s"', async (text) => {
    await renderHomeDuringCall();

    expect(screen.queryByText(text)).toBeNull();
  });

  test('Start call asks "End current call?"', async () => {
    await renderHomeDuringCall();

    await pressControl(/^Start call/);

    expect(screen.getByText('End current call?')).toBeOnTheScreen();
  });

  test('Cancel keeps the current call active', async () => {
    const { readStoredRecords } = await renderHomeDuringCall();
    await pressControl(/^Start call/);

    await pressControl('Cancel');

    expect(await readStoredRecords()).toMatchObject([{ call: { status: 'active' } }]);
  });

  test('confirming starts the new call when the current one ends', async () => {
    const { advanceTime, readStoredRecords } = await renderHomeDuringCall();
    await pressControl(/^Start call/);
    await advanceTime(4000);

    await pressControl('End and start');

    const [ended, started] = await readStoredRecords();
    expect(started.call).toMatchObject({ status: 'active', startedAt: ended.call.endedAt });
  });

  test('confirming opens the new call', async () => {
    await renderHomeDuringCall();
    await pressControl(/^Start call/);

    await pressControl('End and start');

    expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected();
  });
});
