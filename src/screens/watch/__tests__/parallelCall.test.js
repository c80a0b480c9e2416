import { screen } from '@testing-library/react-native';

import { getButton, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { UNDO_TIMEOUT_MS } from '../../../domain/limits';
import { renderAppWithWatch } from './renderAppWithWatch';

const NOTICE_TITLE = 'The watch is in a separate call';

/** Starts a call on each device while they are unreachable. Resolves on Active Call, reconnected. */
async function renderParallelCalls({ isWatchFirst = false } = {}) {
  const app = await renderAppWithWatch();
  await app.setReachable(false);
  if (isWatchFirst) await app.startWatchCall();
  await pressButtons(/^Start call/);
  if (!isWatchFirst) await app.startWatchCall();
  await app.tapWatchButton();
  await app.setReachable(true);

  async function readActiveCall() {
    return (await app.readStoredRecords()).find(({ call }) => call.status === 'active')?.call;
  }
  return { ...app, readActiveCall };
}

test('the notice does not block logging', async () => {
  const { readStoredRecords } = await renderParallelCalls();

  await pressButtons(/^Intubation/);

  expect((await readStoredRecords())[0].events).toMatchObject([{ source: 'phone' }]);
});

test('the notice is available on the Events tab during CPR', async () => {
  const { advanceTime } = await renderParallelCalls();
  await pressControl('CPR', 'tab');
  await pressButtons('Start CPR');

  await pressControl('Events', 'tab');
  await advanceTime(UNDO_TIMEOUT_MS);

  expect(getButton(NOTICE_TITLE)).toBeOnTheScreen();
});

test('Same patient moves the events of the watch into the call of the phone', async () => {
  const { readStoredRecords } = await renderParallelCalls();

  await pressButtons(NOTICE_TITLE, 'Same patient: merge', 'Merge');

  expect(await readStoredRecords()).toMatchObject([
    { call: { status: 'active' }, events: [{ source: 'watch' }] },
    { events: [] },
  ]);
});

test('the sheet and the notice close once the notice is answered', async () => {
  await renderParallelCalls();

  await pressButtons(NOTICE_TITLE, 'New patient: end the earlier call', 'End call');

  expect(screen.getByText(/^Hold a button/)).toBeOnTheScreen();
});

test.each([
  ['watch', { isWatchFirst: false }],
  ['phone', { isWatchFirst: true }],
])(
  'New patient continues the later call, from the %s, on both devices',
  async (createdOn, options) => {
    const { readActiveCall, getWatchCallId } = await renderParallelCalls(options);

    await pressButtons(NOTICE_TITLE, 'New patient: end the earlier call', 'End call');

    expect(await readActiveCall()).toMatchObject({ createdOn, id: getWatchCallId() });
  },
);

test('the call of the watch can be continued after that of the phone has ended', async () => {
  const { readActiveCall } = await renderParallelCalls();
  await pressButtons('End call', 'End call', 'Back');

  await pressButtons('New patient: continue the watch call');

  expect(await readActiveCall()).toMatchObject({ createdOn: 'watch' });
});

test('the call of the watch can be ended after that of the phone', async () => {
  const { getWatchCallId } = await renderParallelCalls();
  await pressButtons('End call', 'End call', 'Back');

  await pressButtons('End the watch call', 'End call');

  expect(getWatchCallId()).toBeNull();
});

describe('a merge while the review of the watch call is open under Active Call', () => {
  async function mergeAboveReview() {
    const app = await renderParallelCalls();
    await pressButtons('Back', /^Watch ·/, /^Call in progress/);
    await pressButtons(NOTICE_TITLE, 'Same patient: merge', 'Merge');
    return app;
  }

  test('stays on Active Call', async () => {
    await mergeAboveReview();

    expect(getButton('End call')).toBeOnTheScreen();
  });

  test('makes Back skip the emptied call', async () => {
    await mergeAboveReview();

    await pressButtons('Back');

    expect(getButton(/^Start call/)).toBeOnTheScreen();
  });
});
