import { screen } from '@testing-library/react-native';

import { renderCall, seedDose } from './helpers';

async function openPicker(options) {
  const app = await renderCall(options);
  await app.pressControl('Log medication');
  return app;
}

function getTileNames() {
  return screen
    .getAllByText(/^(Fentanyl|Ketamine|Norepinephrine|Propofol)$/)
    .map((name) => name.props.children);
}

test('the drugs of this call precede the alphabetical list', async () => {
  await openPicker({ seeds: [seedDose('Propofol', 20, 'mg')] });

  expect(getTileNames()).toEqual(['Propofol', 'Fentanyl', 'Ketamine', 'Norepinephrine']);
});

test('search filters the tiles', async () => {
  const app = await openPicker();

  await app.pasteText('Search medications', 'KET');

  expect(getTileNames()).toEqual(['Ketamine']);
});

test('with an empty list, one tap adds and selects a common drug', async () => {
  const app = await openPicker({ drugs: [] });

  await app.pressControl(/^Fentanyl/);
  await app.pressKeys('50');

  expect(screen.getByRole('button', { name: 'Log Fentanyl 50 mcg' })).toBeVisible();
});

test('a drug added during a call is logged at the time of the first tap', async () => {
  const app = await openPicker();
  await app.advanceTime(15_000);

  await app.pasteText('Search medications', 'Kcentra');
  await app.pressControl('Add Kcentra');
  await app.pressControl('More… units');
  await app.pressControl('units', 'radio');
  await app.pressControl('Add medication');
  await app.pressKeys('2000');
  await app.pressAndWait('Log Kcentra 2,000 units');

  expect(await app.readStoredEvents()).toMatchObject([
    { label: 'Kcentra', amount: 2000, occurredAt: expect.stringContaining('T14:03:00') },
  ]);
});

test('a double tap on a tile does not save the prefilled dose', async () => {
  const app = await openPicker({ seeds: [seedDose('Propofol', 20, 'mg')] });

  await app.pressControl(/^Propofol/);
  await app.pressControl('Log Propofol 20 mg');

  expect(await app.readStoredEvents()).toHaveLength(1);
});

test('a full list rejects a common drug with a message', async () => {
  const app = await openPicker({
    drugs: Array.from({ length: 200 }, (_, index) => ({ name: `Drug ${index}` })),
  });

  await app.pasteText('Search medications', 'fent');
  await app.pressControl(/^Fentanyl/);

  expect(screen.getByRole('alert')).toHaveTextContent(/can hold 200 medications/);
});
