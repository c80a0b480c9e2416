import { screen } from '@testing-library/react-native';

import { pasteText, pressButtons } from '../../../../dev/testing/controls';
import { renderAppWithWatch } from './renderAppWithWatch';

test('a watch event that arrives under an open sheet is kept after its Save', async () => {
  const app = await renderAppWithWatch({ hasActiveCall: true });
  await pressButtons('Free text');
  await pasteText('Event', 'Diverted');
  await app.tapWatchButton();

  await pressButtons('Save');

  expect(await app.readStoredEvents()).toMatchObject([
    { label: 'Intubation' },
    { label: 'Diverted' },
  ]);
});

test('saving an event that the watch has undone reports its removal', async () => {
  const app = await renderAppWithWatch({ hasActiveCall: true });
  await pressButtons('Timeline');
  await app.tapWatchButton();
  await pressButtons('Edit Intubation');
  await app.undoWatchTap();

  await pressButtons('Save');

  expect(screen.getByText('This event has been removed from the call.')).toBeOnTheScreen();
});
