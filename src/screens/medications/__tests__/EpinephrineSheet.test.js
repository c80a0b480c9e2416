import { screen } from '@testing-library/react-native';

import { renderCall, seedCpr } from './helpers';

async function openEpinephrine(drugNames) {
  const app = await renderCall({
    tab: /^CPR/,
    drugs: drugNames.map((name) => ({ name })),
    seeds: [seedCpr('start')],
  });
  await app.pressControl(/^Epinephrine/);
  return app;
}

test('a drug named Adrenaline is selected', async () => {
  await openEpinephrine(['Norepinephrine', 'Adrenaline']);

  expect(screen.getByRole('button', { name: 'Adrenaline, change medication' })).toBeVisible();
});

test('with only Norepinephrine in the list, Epinephrine is added and logged', async () => {
  const app = await openEpinephrine(['Norepinephrine']);

  await app.pressControl('Add Epinephrine');
  await app.pressKeys('1');
  await app.pressAndWait('Log Epinephrine 1 mg');

  expect((await app.readStoredEvents()).at(-1)).toMatchObject({ label: 'Epinephrine', amount: 1 });
});

test('a drug saved from the picker is selected the next time', async () => {
  const app = await openEpinephrine(['Cardiac epi']);
  await app.pressControl(/^Cardiac epi/);
  await app.pressKeys('1');
  await app.pressAndWait('Log Cardiac epi 1 mg');

  await app.pressControl(/^Epinephrine/);

  expect(screen.getByRole('button', { name: 'Cardiac epi, change medication' })).toBeVisible();
});

test('a choice that was not saved is not stored', async () => {
  const app = await openEpinephrine(['Norepinephrine']);
  await app.pressControl(/^Norepinephrine/);
  await app.pressAndWait('Close');

  await app.pressControl(/^Epinephrine/);

  expect(screen.getByRole('button', { name: 'Add Epinephrine' })).toBeVisible();
});

test('logging another drug from the sheet does not replace the matched one', async () => {
  const app = await openEpinephrine(['Epinephrine', 'Amiodarone']);
  await app.pressControl('Epinephrine, change medication');
  await app.pressControl(/^Amiodarone/);
  await app.pressKeys('300');
  await app.pressAndWait('Log Amiodarone 300 mg');

  await app.pressControl(/^Epinephrine/);

  expect(screen.getByRole('button', { name: 'Epinephrine, change medication' })).toBeVisible();
});

test('an empty list does not report a failed search', async () => {
  await openEpinephrine([]);

  expect(screen.queryByText(/^No medication matches/)).toBeNull();
});
