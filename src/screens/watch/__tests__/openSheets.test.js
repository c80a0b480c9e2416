import { screen } from '@testing-library/react-native';

import { renderAppWithWatch } from './renderAppWithWatch';

test('a watch event that arrives under an open sheet survives its Save', async () => {
  const app = await renderAppWithWatch({ hasActiveCall: true });
  await app.pressButtons('Free text');
  await app.user.paste(screen.getByLabelText('Event'), 'Diverted');
  await app.tapWatchButton();

  await app.pressButtons('Save');

  expect(await app.readStoredEvents()).toMatchObject([
    { label: 'Intubation' },
    { label: 'Diverted' },
  ]);
});

test('saving an event that the watch has undone reports its removal', async () => {
  const app = await renderAppWithWatch({ hasActiveCall: true });
  await app.pressButtons('Timeline');
  await app.tapWatchButton();
  await app.pressButtons('Edit Intubation');
  await app.undoWatchTap();

  await app.pressButtons('Save');

  expect(screen.getByText('This event has been removed from the call.')).toBeOnTheScreen();
});
