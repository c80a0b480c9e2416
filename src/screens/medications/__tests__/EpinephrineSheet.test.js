import { screen } from '@testing-library/react-native';
import { getButton, pressButtons, pressControl } from '../../../../dev/testing/controls';
import { seedCpr } from '../../../../dev/testing/seeds';
import { pressKeys, renderCall } from './renderCall';

async function openEpinephrine(drugNames) {
  const app = await renderCall({
    tab: /^CPR/,
    drugs: drugNames.map((name) => ({ name })),
    seeds: [seedCpr('start')],
  });
  await pressControl(/^Epinephrine/);
  return app;
}

test('a drug named Adrenaline is selected', async () => {
  await openEpinephrine(['Norepinephrine', 'Adrenaline']);

  expect(getButton('Adrenaline, change medication')).toBeVisible();
});

test('with only Norepinephrine in the list, Epinephrine is added and logged', async () => {
  const app = await openEpinephrine(['Norepinephrine']);

  await pressControl('Add Epinephrine');
  await pressKeys('1');
  await pressButtons('Log Epinephrine 1 mg');

  expect((await app.readStoredEvents()).at(-1)).toMatchObject({ label: 'Epinephrine', amount: 1 });
});

test('a drug saved from the picker is selected the next time', async () => {
  await openEpinephrine(['Cardiac epi']);
  await pressControl(/^Cardiac epi/);
  await pressKeys('1');
  await pressButtons('Log Cardiac epi 1 mg');

  await pressControl(/^Epinephrine/);

  expect(getButton('Cardiac epi, change medication')).toBeVisible();
});

test('a choice that was not saved is not stored', async () => {
  await openEpinephrine(['Norepinephrine']);
  await pressControl(/^Norepinephrine/);
  await pressButtons('Close');

  await pressControl(/^Epinephrine/);

  expect(getButton('Add Epinephrine')).toBeVisible();
});

test('logging another drug from the sheet does not replace the matched one', async () => {
  await openEpinephrine(['Epinephrine', 'Amiodarone']);
  await pressControl('Epinephrine, change medication');
  await pressControl(/^Amiodarone/);
  await pressKeys('300');
  await pressButtons('Log Amiodarone 300 mg');

  await pressControl(/^Epinephrine/);

  expect(getButton('Epinephrine, change medication')).toBeVisible();
});

test('an empty list does not report a failed search', async () => {
  await openEpinephrine([]);

  expect(screen.queryByText(/^No medication matches/)).toBeNull();
});
