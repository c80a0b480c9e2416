import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderActiveCall, renderApp, TEST_START_TIME } from '../../../../dev/testing/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

async function renderHomeDuringCall() {
  const app = await renderActiveCall({ buttons: ['Intubation'] });
  await app.user.press(getButton('Intubation'));
  await app.user.press(getButton('Back'));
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
  const { user, readStoredRecords } = await renderApp();

  await user.press(getButton(/^Start call/));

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
    const { user, readStoredRecords } = await renderApp({ settings: { cycleSeconds: 90 } });

    await user.press(getButton(/^Cardiac arrest/));

    expect(await readStoredRecords()).toMatchObject([
      {
        call: { startedAt: TEST_START_TIME },
        events: [{ action: 'start', occurredAt: TEST_START_TIME, cycleSeconds: 90 }],
        cprSession: { state: 'running' },
      },
    ]);
  });

  test('opens the CPR tab', async () => {
    const { user } = await renderApp();

    await user.press(getButton(/^Cardiac arrest/));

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
    const { user } = await renderHomeDuringCall();

    await user.press(getButton(/^Call in progress/));

    expect(getButton('End call')).toBeOnTheScreen();
  });

  test.each(['Cardiac arrest', 'Before your shift'])('Home omits "%s"', async (text) => {
    await renderHomeDuringCall();

    expect(screen.queryByText(text)).toBeNull();
  });

  test('Start call asks "End current call?"', async () => {
    const { user } = await renderHomeDuringCall();

    await user.press(getButton(/^Start call/));

    expect(screen.getByText('End current call?')).toBeOnTheScreen();
  });

  test('Cancel keeps the current call active', async () => {
    const { user, readStoredRecords } = await renderHomeDuringCall();
    await user.press(getButton(/^Start call/));

    await user.press(getButton('Cancel'));

    expect(await readStoredRecords()).toMatchObject([{ call: { status: 'active' } }]);
  });

  test('confirming starts the new call when the current one ends', async () => {
    const { user, advanceTime, readStoredRecords } = await renderHomeDuringCall();
    await user.press(getButton(/^Start call/));
    await advanceTime(4000);

    await user.press(getButton('End and start'));

    const [ended, started] = await readStoredRecords();
    expect(started.call).toMatchObject({ status: 'active', startedAt: ended.call.endedAt });
  });

  test('confirming opens the new call', async () => {
    const { user } = await renderHomeDuringCall();
    await user.press(getButton(/^Start call/));

    await user.press(getButton('End and start'));

    expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected();
  });
});
