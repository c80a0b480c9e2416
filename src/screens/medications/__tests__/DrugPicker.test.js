import { screen } from '@testing-library/react-native';
import {
  getButton,
  getTexts,
  pasteText,
  pressButtons,
  pressControl,
} from '../../../../dev/testing/controls';
import { seedDose } from '../../../../dev/testing/seeds';
import { pressKeys, renderCall } from './renderCall';

async function openPicker(options) {
  const app = await renderCall(options);
  await pressControl('Log medication');
  return app;
}

function getTileNames() {
  return getTexts(/^(Fentanyl|Ketamine|Norepinephrine|Propofol)$/);
}

test('the drugs of this call precede the alphabetical list', async () => {
  await openPicker({ seeds: [seedDose('Propofol', 20, 'mg')] });

  expect(getTileNames()).toEqual(['Propofol', 'Fentanyl', 'Ketamine', 'Norepinephrine']);
});

test('search filters the tiles', async () => {
  await openPicker();

  await pasteText('Search medications', 'KET');

  expect(getTileNames()).toEqual(['Ketamine']);
});

test('with an empty list, one tap adds and selects a common drug', async () => {
  await openPicker({ drugs: [] });

  await pressControl(/^Fentanyl/);
  await pressKeys('50');

  expect(getButton('Log Fentanyl 50 mcg')).toBeVisible();
});

test('a drug added during a call is logged at the time of the first tap', async () => {
  const app = await openPicker();
  await app.advanceTime(15_000);

  await pasteText('Search medications', 'Kcentra');
  await pressControl('Add Kcentra');
  await pressControl('More… units');
  await pressControl('units', 'radio');
  await pressControl('Add medication');
  await pressKeys('2000');
  await pressButtons('Log Kcentra 2,000 units');

  expect(await app.readStoredEvents()).toMatchObject([
    { label: 'Kcentra', amount: 2000, occurredAt: expect.stringContaining('T14:03:00') },
  ]);
});

test('a double tap on a tile does not save the prefilled dose', async () => {
  const app = await openPicker({ seeds: [seedDose('Propofol', 20, 'mg')] });

  await pressControl(/^Propofol/);
  await pressControl('Log Propofol 20 mg');

  expect(await app.readStoredEvents()).toHaveLength(1);
});

test('a full list rejects a common drug with a message', async () => {
  await openPicker({
    drugs: Array.from({ length: 200 }, (_, index) => ({ name: `Drug ${index}` })),
  });

  await pasteText('Search medications', 'fent');
  await pressControl(/^Fentanyl/);

  expect(screen.getByRole('alert')).toHaveTextContent(/can hold 200 medications/);
});
