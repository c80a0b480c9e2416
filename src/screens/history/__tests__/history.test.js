import { screen } from '@testing-library/react-native';

import {
  getButton,
  getTexts,
  pressControl,
  runAccessibilityAction,
} from '../../../../dev/testing/controls';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createCallLabels, seedCalls } from '../../../../dev/testing/seedCalls';
import { DAY_MS } from '../../../domain/time';
import { getCallKey, METADATA_KEY } from '../../../storage/keys';

async function openHistory(app) {
  await pressControl('History');
  await app.advanceTime(1000);
  return app;
}

async function renderHistory(calls) {
  return openHistory(await renderApp({ arrange: seedCalls(calls) }));
}

function requestDeletion(name) {
  runAccessibilityAction(name, 'delete');
}

test('lists calls newest first under their months', async () => {
  await renderHistory(['Flight 1', { label: 'Flight 2', durationMs: 30 * DAY_MS }, 'Flight 3']);

  expect(getTexts(/^Flight|2027$/)).toEqual([
    'February 2027',
    'Flight 3',
    'January 2027',
    'Flight 2',
    'Flight 1',
  ]);
});

test('the header counts all calls and those with undocumented events', async () => {
  await renderHistory(['Empty', { label: 'Trauma', eventCount: 2, documentedCount: 1 }]);

  expect(screen.getByText('2 calls · 1 to chart')).toBeOnTheScreen();
});

describe('with 500 calls', () => {
  const labels = createCallLabels(500);

  test('the list is virtualized', async () => {
    await renderHistory(labels);

    expect(screen.getByText('500 calls')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Flight/).length).toBeLessThan(30);
  });

  test('opening History reads no call record', async () => {
    const app = await renderApp({ arrange: seedCalls(labels) });
    app.services.storage.readKeys.length = 0;

    await openHistory(app);

    expect(app.services.storage.readKeys).not.toContainEqual(expect.stringMatching(/^call:/));
  });

  test('search finds the oldest call', async () => {
    const { user } = await renderHistory(['Burn transfer', ...labels]);

    await user.type(screen.getByLabelText('Search by label'), 'BURN');

    expect(getTexts(/^Burn|^Flight/)).toEqual(['Burn transfer']);
  });

  test('Retry loads the older calls after a read failure', async () => {
    const app = await renderApp({ arrange: seedCalls(labels) });
    app.services.storage.setReadsFailing(true);
    await openHistory(app);
    app.services.storage.setReadsFailing(false);

    await pressControl('Retry');

    expect(await screen.findByText('500 calls')).toBeOnTheScreen();
  });
});

describe('a search without a match', () => {
  async function searchForPattern() {
    const app = await renderHistory(['Trauma']);
    await app.user.type(screen.getByLabelText('Search by label'), '.*');
    return app;
  }

  test('names the query', async () => {
    await searchForPattern();

    expect(screen.getByText('No call has “.*” in its label.')).toBeOnTheScreen();
  });

  test('is cleared by "Show all calls"', async () => {
    await searchForPattern();

    await pressControl('Show all calls');

    expect(getButton(/^Trauma/)).toBeOnTheScreen();
  });
});

describe('the delete action', () => {
  test('removes only the confirmed call', async () => {
    const { readStoredRecords } = await renderHistory(['Flight 1', 'Flight 2']);
    requestDeletion(/^Flight 1/);

    await pressControl('Delete call');

    expect(getTexts(/^Flight/)).toEqual(['Flight 2']);
    expect(await readStoredRecords()).toMatchObject([{ call: { label: 'Flight 2' } }]);
  });

  test('keeps the call on Cancel', async () => {
    const { readStoredRecords } = await renderHistory(['Trauma']);
    requestDeletion(/^Trauma/);

    await pressControl('Cancel');

    expect(await readStoredRecords()).toHaveLength(1);
  });

  test('warns about undocumented events', async () => {
    await renderHistory([{ label: 'Trauma', eventCount: 4, documentedCount: 1 }]);

    requestDeletion(/^Trauma/);

    expect(screen.getByText('3 events are not marked documented yet.')).toBeOnTheScreen();
  });

  test('is not offered for the active call', async () => {
    const app = await renderApp({ hasActiveCall: true });
    await pressControl('Back');

    await openHistory(app);

    expect(getButton(/^Call 14:02.*Active$/)).not.toHaveProp('accessibilityActions');
  });
});

describe('an unreadable call', () => {
  async function renderWithCorruptCall() {
    const app = await renderApp({ arrange: seedCalls(['Flight 1', 'Flight 2']) });
    const [{ call }] = await app.readStoredRecords();
    app.services.storage.values.set(getCallKey(call.id), '{').set(METADATA_KEY, '{');
    await app.restartApp();
    return openHistory(app);
  }

  test('is listed above the readable calls', async () => {
    await renderWithCorruptCall();

    expect(getTexts(/^Flight|^Unreadable/)).toEqual(['Unreadable call', 'Flight 2']);
  });

  test('has a generic title in its delete confirmation', async () => {
    await renderWithCorruptCall();

    requestDeletion(/^Unreadable call/);

    expect(screen.getByRole('heading', { name: 'Delete this call?' })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const { readStoredRecords } = await renderWithCorruptCall();
    requestDeletion(/^Unreadable call/);

    await pressControl('Delete call');

    expect(await readStoredRecords()).toMatchObject([{ call: { label: 'Flight 2' } }]);
  });
});
